import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import { describeSpot, type Trade } from '@rigseat/domain';

import { IconLine } from '../IconLine';

type Props = { trade: Trade };

/** The other half of a swap. A plain giveaway has none. */
export function SwapLine({ trade }: Props): ReactNode {
  const { memberId } = useCurrentMember();
  const { timezone } = useDepartment();
  if (!trade.returnSpot) return null;

  const giverTakes = trade.fromMemberId === memberId ? 'you take' : `${trade.fromName} takes`;
  const text = `In return ${giverTakes} ${describeSpot(trade.returnSpot, timezone)}`;
  return <IconLine icon={Repeat} text={text} />;
}
