import type { ReactNode } from 'react';

import { BottomSheet, SpotHeading, WriteButton } from '@/components/molecules';
import type { Partner } from '@/hooks/trades/useTradeLookups';
import { useOfferSpot } from '@/hooks/trades/useTradeWrites';

import type { StepProps } from '../types';
import { StillYoursNote } from './StillYoursNote';

type Props = StepProps & { partner: Partner };

export function OfferToOneSheet({ spot, partner, onBack, onDone }: Props): ReactNode {
  const offer = useOfferSpot();
  const body = { spotId: spot.id, start: spot.start, end: spot.end, toMemberId: partner.id };

  return (
    <BottomSheet
      footer={
        <WriteButton label="Send offer" onPress={() => offer.run(body, onDone)} write={offer} />
      }
      onClose={onBack}
      title="Offer to one person"
    >
      <SpotHeading spot={spot} />
      <StillYoursNote takerName={partner.displayName} />
    </BottomSheet>
  );
}
