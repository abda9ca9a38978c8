import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { SpotHeading } from '@/components/molecules';
import { useRelease } from '@/hooks/staffing/useRelease';
import { useNow } from '@/hooks/time/useNow';
import { describeOpening, type FilledSpot } from '@/utils/spots/shiftSpots';

import type { SheetProps } from '../types';
import { ReasonSheet } from './ReasonSheet';

export function ReleaseSheet({ spot, onClose }: SheetProps<FilledSpot>): ReactNode {
  const release = useRelease();
  const now = useNow();

  return (
    <ReasonSheet
      confirmLabel="Release"
      destructive
      onClose={onClose}
      onConfirm={(reason) =>
        release.run({ spotId: spot.id, memberId: spot.assigneeId, reason }, onClose)
      }
      title="Release this member?"
      write={release}
    >
      <SpotHeading spot={spot} />
      <AppText tone="quiet">{describeOpening(spot, now)}</AppText>
    </ReasonSheet>
  );
}
