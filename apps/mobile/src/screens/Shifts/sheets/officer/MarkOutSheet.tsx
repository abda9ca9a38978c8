import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { SpotHeading } from '@/components/molecules';
import { useMarkOut } from '@/hooks/staffing/useRelease';
import { useNow } from '@/hooks/time/useNow';
import { describeOpening, type FilledSpot, spotsOf } from '@/utils/spots/shiftSpots';
import type { MarkedOut } from '@rigseat/domain';

import type { SheetProps } from '../types';
import { ReasonSheet } from './ReasonSheet';

export function MarkOutSheet({ spot, onOpen, onClose }: SheetProps<FilledSpot>): ReactNode {
  const markOut = useMarkOut();
  const now = useNow();

  function goOn({ shift, openSpotId }: MarkedOut): void {
    const opened = spotsOf(shift).find(({ id }) => id === openSpotId);
    if (opened?.required) onOpen({ name: 'help', spot: opened });
    else onClose();
  }

  return (
    <ReasonSheet
      confirmLabel="Mark out"
      destructive
      onClose={onClose}
      onConfirm={(reason) =>
        markOut.run({ spotId: spot.id, memberId: spot.assigneeId, reason }, goOn)
      }
      title="Mark this member out?"
      write={markOut}
    >
      <SpotHeading spot={spot} />
      <AppText tone="quiet">{describeOpening(spot, now)} They won't be asked to fill it.</AppText>
    </ReasonSheet>
  );
}
