import type { Qualification } from '../../api/department';
import { formatDate } from '../../time/format';
import type { Member } from '../members';
import type { Match } from './matchEntries';
import { foldName } from './personName';
import type { Entry } from './readEntry';
import type { PlannedMember } from './schemas';

type Details = Pick<Member, 'displayName' | 'email' | 'phone' | 'role' | 'active'>;

function describeChange(label: string, from: string | null, to: string | null): string[] {
  return from === to ? [] : [`${label} from ${from ?? 'none'} to ${to ?? 'none'}`];
}

function spell(date: string | undefined): string | null {
  return date ? formatDate(date, 'withYear') : null;
}

/** What the row does not say stays as it is. */
function mergeDetails(entry: Entry, member: Member | undefined): Details {
  const keepsName = member && foldName(member.displayName) === foldName(entry.displayName);
  return {
    displayName: keepsName ? member.displayName : entry.displayName,
    email: entry.email ?? member?.email ?? null,
    phone: entry.phone ?? member?.phone ?? null,
    // No file takes the admin role away, so the department always keeps its admins.
    role: member?.role === 'admin' ? 'admin' : (entry.role ?? member?.role ?? 'member'),
    active: entry.active ?? member?.active ?? true,
  };
}

function describeDetails(before: Details, after: Details): string[] {
  const statusOf = ({ active }: Details): string => (active ? 'active' : 'inactive');
  return [
    ...describeChange('Name', before.displayName, after.displayName),
    ...describeChange('E-mail', before.email, after.email),
    ...describeChange('Phone', before.phone, after.phone),
    ...describeChange('Role', before.role, after.role),
    ...describeChange('Status', statusOf(before), statusOf(after)),
  ];
}

function noteDetails(entry: Entry, { member, namesake }: Match): string[] {
  const notes: string[] = [];
  if (member?.role === 'admin' && entry.role && entry.role !== 'admin') {
    notes.push('Stays an admin. Only the Roster page takes that role away.');
  }
  if (namesake) {
    notes.push(
      `The roster has this name with ${namesake.email}. If it is the same person, change the address there first.`,
    );
  }
  if (entry.isLoneCell && !member) notes.push('Only a name. Leave it out if it is not a person.');
  if (!entry.displayName.includes(' ')) notes.push('The name is a single word.');
  return notes;
}

function planQualification(
  plan: PlannedMember,
  { key, name }: Pick<Qualification, 'key' | 'name'>,
  entry: Entry,
  member: Member | undefined,
): void {
  const held = member?.qualifications.includes(key) ?? false;
  const holds = entry.holds.get(key) ?? (held && !entry.isWholeList);
  const onFile = member?.certifications.find(({ qualification }) => qualification === key);
  const inRow = entry.expiries.get(key);
  const expiresOn = onFile?.source === 'tracker' ? onFile.expiresOn : (inRow ?? onFile?.expiresOn);

  if (holds) plan.qualifications.push(key);
  if (expiresOn) plan.certifications.push({ qualification: key, expiresOn });
  if (held && !holds) plan.losesQualification = true;

  if (member) {
    if (holds !== held) plan.changes.push(`${holds ? 'Gains' : 'Loses'} ${name}`);
    plan.changes.push(
      ...describeChange(`${name} expiry`, spell(onFile?.expiresOn), spell(expiresOn)),
    );
  }

  if (inRow && inRow !== expiresOn) {
    plan.notes.push(`The tracker supplies the ${name} date, so ${spell(inRow)} is not used.`);
  }
  if (inRow && !holds) plan.notes.push(`Has a date for ${name}, but is not listed as holding it.`);
  if (inRow === null && holds && !expiresOn) plan.notes.push(`${name} has no expiry date.`);
}

export function planMember(
  entry: Entry,
  match: Match,
  qualifications: Pick<Qualification, 'key' | 'name'>[],
): PlannedMember {
  const { member } = match;
  const details = mergeDetails(entry, member);
  const plan: PlannedMember = {
    row: entry.row,
    memberId: member?.id ?? null,
    outcome: 'new',
    ...details,
    qualifications: [],
    certifications: [],
    changes: member ? describeDetails(member, details) : [],
    losesQualification: false,
    notes: noteDetails(entry, match),
  };
  for (const qualification of qualifications) planQualification(plan, qualification, entry, member);
  if (member) plan.outcome = plan.changes.length > 0 ? 'changed' : 'same';
  return plan;
}
