import { type LucideIcon } from 'lucide-react';

type Entry = { label: string; to: string; icon: LucideIcon; adminOnly?: boolean };
type Section = { title: string; entries: Entry[] };

const shifts: Entry[] = [];

const people: Entry[] = [];

const setUp: Entry[] = [];

const sections: Section[] = [
  { title: 'Shifts', entries: shifts },
  { title: 'People', entries: people },
  { title: 'Set-up', entries: setUp },
];

export function menuFor(isAdmin: boolean): Section[] {
  return sections
    .map(({ title, entries }) => ({
      title,
      entries: entries.filter(({ adminOnly }) => isAdmin || !adminOnly),
    }))
    .filter(({ entries }) => entries.length > 0);
}
