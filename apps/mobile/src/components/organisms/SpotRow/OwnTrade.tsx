import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { SwapLine } from '@/components/molecules';
import { useCurrentMember } from '@/context/DepartmentContext';
import { useTrade } from '@/hooks/trades/useTradeLookups';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import type { OpenSheet } from '@/utils/spots/spotActions';
import type { SpotOffer } from '@rigseat/domain';

import { TradeButton } from './TradeButton';

type Props = { spot: FilledSpot; offer: SpotOffer; onOpen: OpenSheet };

function describeStanding({ state }: SpotOffer, isGiver: boolean, takerName: string): string {
  if (state === 'offered')
    return isGiver ? `Still yours until ${takerName} takes it.` : 'Offered to you.';
  return isGiver
    ? `Picked up by ${takerName}. Still yours until an officer approves.`
    : 'Yours once an officer approves.';
}

/** A live trade of this spot, in which the viewer gives or takes. */
export function OwnTrade({ spot, offer, onOpen }: Props): ReactNode {
  const isGiver = spot.assigneeId === useCurrentMember().memberId;
  const trade = useTrade(offer.tradeId).data;
  const returnSpot = trade?.returnSpot ?? null;

  const button = { trade: { id: offer.tradeId, spot, returnSpot }, onOpen };
  const isOffered = offer.state === 'offered';
  // Nobody accepts a swap before they can see what they would give for it.
  const knowsTerms = !offer.isSwap || returnSpot !== null;

  return (
    <>
      <AppText tone="quiet" variant="caption">
        {describeStanding(offer, isGiver, trade?.toName ?? 'someone')}
      </AppText>
      {trade && <SwapLine trade={trade} />}
      {isGiver && isOffered && <TradeButton action="cancel" {...button} />}
      {!isGiver && isOffered && knowsTerms && (
        <TradeButton action="pick-up" refusal={offer.refusal} {...button} />
      )}
      {!isGiver && <TradeButton action={isOffered ? 'turn-down' : 'back-out'} {...button} />}
    </>
  );
}
