import type { ReactNode } from 'react';

import { InviteAllDialog } from '@/components/organisms';
import { zoneName } from '@/utils/zoneName';
import { countOf, type Department } from '@rigseat/domain';
import type { Checklist } from '@rigseat/domain/admin';

import { DisableDialog, EnableDialog } from './EnableDialog';

export type StepAction =
  { label: string; to: string } | { label: string; dialog: (close: () => void) => ReactNode };

export type Step = { title: string; detail: string; isDone: boolean; actions: StepAction[] };

function rulesStep({ timezone, qualifications, requiresTradeApproval }: Department): Step {
  const trades = requiresTradeApproval ? 'officers approve trades' : 'trades need no approval';
  return {
    title: 'Check the rules',
    detail: `${zoneName(timezone)}, ${countOf(qualifications.length, 'qualification')}, and ${trades}.`,
    // A department starts with rules that work.
    isDone: true,
    actions: [
      { label: 'Settings', to: '/settings' },
      { label: 'Qualifications', to: '/qualifications' },
    ],
  };
}

function stationsStep({ stations }: Checklist): Step {
  const isDone = stations > 0;
  return {
    title: 'Add your stations',
    detail: isDone ? `${countOf(stations, 'station')}.` : 'Every shift belongs to one.',
    isDone,
    actions: [{ label: isDone ? 'Stations' : 'Add stations', to: '/stations' }],
  };
}

function rosterStep({ members }: Checklist): Step {
  const isDone = members > 1;
  return {
    title: 'Bring in your roster',
    detail: isDone
      ? `${countOf(members, 'member')}.`
      : 'Upload the spreadsheet that you already keep.',
    isDone,
    actions: [
      { label: 'Import a file', to: '/import' },
      { label: isDone ? 'Roster' : 'Type it in', to: '/roster' },
    ],
  };
}

function scheduleStep({ upcomingShifts }: Checklist): Step {
  const isDone = upcomingShifts > 0;
  return {
    title: 'Publish the schedule',
    detail: isDone
      ? `${countOf(upcomingShifts, 'shift')} to come.`
      : 'Describe a shift and its spots, say how it repeats, and publish up to a year.',
    isDone,
    actions: [
      isDone ? { label: 'Schedule', to: '/schedule' } : { label: 'Plan shifts', to: '/templates' },
    ],
  };
}

function inviteStep({ members, uninvitedMembers, enabled }: Checklist): Step {
  const title = 'Invite the crew';
  if (uninvitedMembers > 0) {
    return {
      title,
      detail: `${countOf(uninvitedMembers, 'member')} not invited yet.`,
      isDone: false,
      actions: [{ label: 'Invite them', dialog: (close) => <InviteAllDialog onClose={close} /> }],
    };
  }
  const detail = enabled
    ? 'Everyone with an e-mail address is invited.'
    : 'Invitations are mailed when you enable the department.';
  return { title, detail, isDone: members > 1, actions: [] };
}

function enableStep({ enabled }: Checklist): Step {
  return {
    title: 'Enable the department',
    detail: enabled ? 'Members can sign in.' : 'Until then, only admins can sign in.',
    isDone: enabled,
    actions: [
      enabled
        ? { label: 'Disable', dialog: (close) => <DisableDialog onClose={close} /> }
        : { label: 'Enable', dialog: (close) => <EnableDialog onClose={close} /> },
    ],
  };
}

export function stepsOf(department: Department, counts: Checklist): Step[] {
  return [
    rulesStep(department),
    stationsStep(counts),
    rosterStep(counts),
    scheduleStep(counts),
    inviteStep(counts),
    enableStep(counts),
  ];
}
