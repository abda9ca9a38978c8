import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useNow } from '@/hooks/time/useNow';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import { canGiveAway, findWayOut, type OpenSheet } from '@/utils/spots/spotActions';
import { nextDutyAction } from '@rigseat/domain';

import { DutyButton } from '../DutyButton';

type Props = { spot: FilledSpot; onOpen: OpenSheet };

export function OwnActions({ spot, onOpen }: Props): ReactNode {
  const department = useDepartment();
  const now = useNow();
  const isOffline = useIsOffline();

  return (
    <>
      {nextDutyAction(spot, department.clockInWindowMin, now) && <DutyButton assignment={spot} />}
      {canGiveAway(spot, now) && (
        <Button
          disabled={isOffline}
          label="Give away"
          onPress={() => onOpen({ name: 'giveAway', spot })}
          variant="outlined"
        />
      )}
      {findWayOut(spot, department, now) === 'undo' && (
        <Button
          disabled={isOffline}
          icon={Undo2}
          label="Undo sign-up"
          onPress={() => onOpen({ name: 'undo', spot })}
          variant="text"
        />
      )}
    </>
  );
}
