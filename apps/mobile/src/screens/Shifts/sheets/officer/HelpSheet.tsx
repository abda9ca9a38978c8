import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { BottomSheet, IconLine, SpotHeading } from '@/components/molecules';
import { useShift } from '@/hooks/shifts/useShift';
import { followSpot, isFilled } from '@/utils/spots/shiftSpots';

import type { SheetProps } from '../types';
import { HelpRequestSheet } from './HelpRequestSheet';

/** An officer keeps this open while they make calls, so it follows the spot until it is filled. */
export function HelpSheet({ spot, ...controls }: SheetProps): ReactNode {
  const shift = useShift(spot.shiftId);
  const current =
    shift.isFetchedAfterMount && shift.isSuccess ? followSpot(spot, shift.data) : undefined;

  if (!current || !isFilled(current))
    return <HelpRequestSheet spot={current ?? spot} {...controls} />;

  return (
    <BottomSheet
      footer={<Button label="Done" onPress={controls.onClose} />}
      onClose={controls.onClose}
      title="Request help"
    >
      <SpotHeading spot={current} />
      <IconLine icon={CircleCheck} text="This spot is filled" tone="success" />
    </BottomSheet>
  );
}
