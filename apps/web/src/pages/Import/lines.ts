import type { Tone } from '@/assets/theme';
import { groupBy } from '@rigseat/domain';
import type { PlannedMember, RosterPreview } from '@rigseat/domain/admin';

/** One row of the file, as the preview's table shows it. A row with problems has no `member`. */
export type Line = {
  row: number;
  name: string;
  outcome: PlannedMember['outcome'] | 'problem';
  problems: string[];
  member?: PlannedMember;
};

export const OUTCOMES: Record<Line['outcome'], { label: string; tone: Tone }> = {
  problem: { label: 'Problem', tone: 'danger' },
  new: { label: 'New', tone: 'success' },
  changed: { label: 'Changed', tone: 'warning' },
  same: { label: 'Same', tone: 'quiet' },
};

export const VIEWS: { label: string; holds: (line: Line) => boolean }[] = [
  { label: 'All', holds: () => true },
  { label: 'Problems', holds: ({ outcome }) => outcome === 'problem' },
  { label: 'New', holds: ({ outcome }) => outcome === 'new' },
  { label: 'Changed', holds: ({ outcome }) => outcome === 'changed' },
  { label: 'Same', holds: ({ outcome }) => outcome === 'same' },
  { label: 'Worth a look', holds: ({ member }) => Boolean(member?.notes.length) },
];

/** Problems first, since nothing is imported until they are settled. */
export function linesOf({ members, problems }: RosterPreview): Line[] {
  const faulty = [...groupBy(problems, ({ row }) => row)].map(([row, ofRow]): Line => ({
    row,
    name: ofRow[0].displayName || 'No name',
    outcome: 'problem',
    problems: ofRow.map(({ message }) => message),
  }));
  const sound = members.map((member): Line => ({
    row: member.row,
    name: member.displayName,
    outcome: member.outcome,
    problems: [],
    member,
  }));
  return [...faulty, ...sound];
}
