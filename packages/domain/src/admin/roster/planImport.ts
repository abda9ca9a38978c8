import type { Member } from '../members';
import { columnsFor } from './columns';
import type { Layout } from './layout';
import { createMatcher } from './matchEntries';
import { planMember } from './planMember';
import { newQualificationKey } from './readCards';
import type { Entry } from './readEntry';
import type { RosterPreview } from './schemas';

type ImportPlan = Omit<RosterPreview, 'sheets' | 'sheet' | 'fingerprint'>;

function faultOfSheet({ columns, rows }: Layout): string | null {
  const has = (use: 'name' | 'firstName' | 'lastName'): boolean =>
    columnsFor(columns, use).length > 0;
  if (!has('name') && !(has('firstName') && has('lastName'))) {
    return 'No heading says “Name”, or “First name” and “Last name”. Choose the columns that hold the names.';
  }
  return rows.length === 0 ? 'There are no members under the headings.' : null;
}

function emptyPlan(layout: Layout): ImportPlan {
  const { headingRow, passedOverRows, columns, glossaries, dateOrder, dateExample } = layout;
  const qualifications = glossaries.qualifications.terms();
  return {
    members: [],
    problems: [],
    passedOverRows,
    headingRow,
    columns: columns.map(({ subject, ...column }) => column),
    qualifications,
    roles: glossaries.roles.terms(),
    statuses: glossaries.statuses.terms(),
    newQualifications: qualifications
      .filter(({ choice }) => choice === 'add')
      .map(({ text }) => ({ key: newQualificationKey(text), name: text })),
    dateOrder,
    dateExample,
  };
}

/** What importing these rows would do to the roster. */
export function planImport(layout: Layout, entries: Entry[], roster: Member[]): ImportPlan {
  const plan = emptyPlan(layout);
  const fault = faultOfSheet(layout);
  if (fault) return { ...plan, problems: [{ row: layout.headingRow || 1, message: fault }] };

  const matchOf = createMatcher(entries, roster);
  const qualifications = [...layout.known, ...plan.newQualifications];
  for (const entry of entries) {
    const match = matchOf(entry);
    const faults = match.fault ? [match.fault, ...entry.faults] : entry.faults;
    const { row, displayName } = entry;
    for (const message of faults) plan.problems.push({ row, message, displayName });
    if (faults.length === 0) plan.members.push(planMember(entry, match, qualifications));
  }
  return plan;
}
