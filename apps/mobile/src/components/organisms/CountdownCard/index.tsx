import type { ReactNode } from 'react';

import { AppText, Column } from '@/components/atoms';
import { ActionCard } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import { useNow } from '@/hooks/time/useNow';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { countdownOf } from '@/utils/duty/countdown';
import type { Duty } from '@/utils/duty/duties';
import { joinFacts } from '@/utils/joinFacts';
import { formatTime } from '@rigseat/domain';

import { DutyButton } from '../DutyButton';

type Props = { duty: Duty };

/** The next or current shift, at the head of My shifts. */
export function CountdownCard({ duty }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { timezone } = useDepartment();
  const { status, headline } = countdownOf(duty, useNow(), timezone);
  const clockIn = duty.clockedInAt && `clocked in ${formatTime(duty.clockedInAt, timezone)}`;

  return (
    <ActionCard
      actions={duty.action && <DutyButton assignment={duty} key={duty.id} />}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: duty.shiftId })}
    >
      <Column gap="xs">
        <AppText centered tone="quiet" variant="caption">
          {joinFacts(status, clockIn)}
        </AppText>
        <AppText centered tone="accent" variant="title">
          {headline}
        </AppText>
        <AppText centered variant="label">
          {joinFacts(duty.shiftName, duty.station)}
        </AppText>
      </Column>
    </ActionCard>
  );
}
