import {
  BadgeCheck,
  CalendarDays,
  ChartColumn,
  FileUp,
  KeyRound,
  LayoutTemplate,
  ListChecks,
  type LucideIcon,
  Repeat,
  Send,
  Settings,
  Users,
  Warehouse,
} from 'lucide-react';

type Entry = { label: string; to: string; icon: LucideIcon; adminOnly?: boolean };
type Section = { title: string; entries: Entry[] };

const shifts: Entry[] = [
  { label: 'Schedule', to: '/schedule', icon: CalendarDays },
  { label: 'Templates', to: '/templates', icon: LayoutTemplate },
  { label: 'Patterns', to: '/patterns', icon: Repeat },
  { label: 'Publish', to: '/publish', icon: Send, adminOnly: true },
  { label: 'Reports', to: '/reports', icon: ChartColumn },
];

const people: Entry[] = [
  { label: 'Roster', to: '/roster', icon: Users },
  { label: 'Import', to: '/import', icon: FileUp, adminOnly: true },
];

const setUp: Entry[] = [
  { label: 'Checklist', to: '/checklist', icon: ListChecks, adminOnly: true },
  { label: 'Settings', to: '/settings', icon: Settings, adminOnly: true },
  { label: 'Stations', to: '/stations', icon: Warehouse, adminOnly: true },
  { label: 'Qualifications', to: '/qualifications', icon: BadgeCheck, adminOnly: true },
  { label: 'Tracker', to: '/tracker', icon: KeyRound, adminOnly: true },
];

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
