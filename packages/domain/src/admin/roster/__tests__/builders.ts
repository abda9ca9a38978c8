import { planImport, readEntry, settleLayout } from '..';

export const KNOWN = [
  { key: 'firefighter', name: 'Firefighter' },
  { key: 'emt', name: 'EMT' },
  { key: 'medic', name: 'Medic' },
  { key: 'engineer', name: 'Engineer' },
];

export function june(details = {}) {
  return {
    id: 'june',
    displayName: 'June Park',
    email: 'june@example.org',
    phone: null,
    role: 'member',
    active: true,
    qualifications: [],
    certifications: [],
    ...details,
  };
}

/** Each line is a row, with "|" between its cells. */
export function planOf(lines, { roster = [], known = KNOWN, ...corrections } = {}) {
  const rows = lines.map((line, index) => ({ number: index + 1, cells: line.split('|') }));
  const layout = settleLayout({ name: '', rows }, known, corrections);
  const entries = layout.rows.map((row) => readEntry(row, layout));
  return planImport(layout, entries, roster);
}

export function memberOf(lines, options?) {
  return planOf(lines, options).members[0];
}

export function problemOf(lines, options?) {
  return planOf(lines, options).problems[0]?.message;
}
