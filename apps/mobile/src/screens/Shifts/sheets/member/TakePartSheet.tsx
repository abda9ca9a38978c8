import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { BottomSheet, SpotHeading, WriteButton } from '@/components/molecules';
import { PartHoursField } from '@/components/organisms';
import { usePartHours } from '@/hooks/shifts/usePartHours';
import { useSignUp } from '@/hooks/shifts/useSignUp';

import type { SheetProps } from '../types';

export function TakePartSheet({ spot, onClose }: SheetProps): ReactNode {
  const hours = usePartHours(spot);
  const signUp = useSignUp();

  return (
    <BottomSheet
      footer={
        <WriteButton
          disabled={hours.fault !== null}
          label={`Sign up for ${hours.length}`}
          onPress={() => signUp.run({ spotId: spot.id, ...hours.part }, onClose)}
          write={signUp}
        />
      }
      onClose={onClose}
      title="Take part of the hours"
    >
      <SpotHeading spot={spot} />
      <PartHoursField hours={hours} />
      <AppText tone="quiet">The rest stays open for someone else.</AppText>
    </BottomSheet>
  );
}
