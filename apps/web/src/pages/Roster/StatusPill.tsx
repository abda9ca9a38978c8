import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';
import { Pill } from '@/components/atoms';
import type { Member } from '@rigseat/domain/admin';

type Status = { label: string; tone: Tone };

const byInvitation: Record<Member['invitation'], Status> = {
  notInvited: { label: 'Not invited', tone: 'quiet' },
  waiting: { label: 'Invitation waiting', tone: 'warning' },
  invited: { label: 'Invited', tone: 'warning' },
  expired: { label: 'Invitation expired', tone: 'danger' },
  accepted: { label: 'Joined', tone: 'success' },
};

export function statusOf({ active, email, invitation }: Member): Status {
  if (!active) return { label: 'Inactive', tone: 'quiet' };
  if (!email && invitation !== 'accepted') return { label: 'No e-mail', tone: 'quiet' };
  return byInvitation[invitation];
}

export function StatusPill({ member }: { member: Member }): ReactNode {
  const { label, tone } = statusOf(member);
  return <Pill tone={tone}>{label}</Pill>;
}
