import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import { IconLine } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import { useNow } from '@/hooks/time/useNow';
import { joinFacts } from '@/utils/joinFacts';
import { clockInWindow, formatTime, type Spot } from '@rigseat/domain';

type Props = { spot: Spot };

export function ClockInStatus({ spot }: Props): ReactNode {
  const { timezone, clockInWindowMin } = useDepartment();
  const now = useNow();

  if (spot.clockedInAt) {
    const text = joinFacts(
      `Clocked in ${formatTime(spot.clockedInAt, timezone)}`,
      spot.endedAt && `ended ${formatTime(spot.endedAt, timezone)}`,
    );
    return <IconLine icon={CircleCheck} text={text} tone="success" />;
  }
  if (now < clockInWindow(spot, clockInWindowMin).start) return null;
  return (
    <IconLine
      icon={CircleDashed}
      text="Not clocked in"
      tone={now < spot.start ? 'quiet' : 'warning'}
    />
  );
}
