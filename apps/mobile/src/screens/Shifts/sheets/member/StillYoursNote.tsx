import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';

type Props = { takerName?: string };

export function StillYoursNote({ takerName = 'someone' }: Props): ReactNode {
  const approval = useDepartment().requiresTradeApproval ? ' and an officer approves' : '';
  return (
    <AppText tone="quiet">{`The shift stays yours until ${takerName} takes it${approval}.`}</AppText>
  );
}
