import type { ReactNode } from 'react';

import { AppText, Button } from '@/components/atoms';
import { InlineRefusal } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import { useClockIn } from '@/hooks/duty/useClockIn';
import { useNow } from '@/hooks/time/useNow';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import { canGiveAway, findWayOut, type OpenSheet } from '@/utils/spots/spotActions';
import { nextDutyAction } from '@rigseat/domain';

type Props = { spot: FilledSpot; onOpen: OpenSheet };

export function OwnActions({ spot, onOpen }: Props): ReactNode {
  const navigation = useStackNavigation();
  const department = useDepartment();
  const now = useNow();
  const clockIn = useClockIn();
  const { clockedInAt } = spot;
  const duty = nextDutyAction(spot, department.clockInWindowMin, now);

  return (
    <>
      {findWayOut(spot, department, now) === 'undo' && (
        <AppText tone="quiet" variant="caption">
          A mistake? Tap your name within five minutes to undo it.
        </AppText>
      )}
      {duty === 'clockIn' && (
        <Button
          busy={clockIn.isBusy}
          disabled={clockIn.isOffline}
          label="Clock in"
          onPress={() => clockIn.run(spot.id)}
        />
      )}
      {!clockedInAt && <InlineRefusal error={clockIn.error} />}
      {duty === 'fileReport' && clockedInAt && (
        <Button
          label="File report"
          onPress={() => navigation.navigate('ReportForm', { spot, clockedInAt })}
        />
      )}
      {canGiveAway(spot, now) && (
        <Button
          disabled={clockIn.isOffline}
          label="Give away"
          onPress={() => onOpen({ name: 'giveAway', spot })}
          variant="outlined"
        />
      )}
    </>
  );
}
