import type { TradeState } from '../rules/tradeSteps';
import type { Reason } from './codes';
import { faultyField } from './general';

export function alreadyInTrade(): Reason {
  return { code: 'already_in_trade', message: 'This spot is already part of a trade' };
}

const whatBecameOfIt: Record<TradeState, string> = {
  offered: 'This trade is no longer waiting for a decision',
  pending: 'Someone else has picked this up, and it is waiting for an officer',
  completed: 'This trade is already complete',
  cancelled: 'This offer was cancelled',
};

export function tradeChanged(state: TradeState): Reason {
  return { code: 'trade_changed', message: whatBecameOfIt[state] };
}

export function tooLateToTrade(): Reason {
  return {
    code: 'too_late_to_trade',
    message: 'A shift cannot be traded after it starts or after clock-in',
  };
}

export function ownOffer(): Reason {
  return { code: 'own_offer', message: 'You cannot pick up your own offer' };
}

export function notYourOffer(): Reason {
  return { code: 'not_your_offer', message: 'This offer is not yours to change' };
}

export function offeredToAnother(): Reason {
  return { code: 'offered_to_another', message: 'This shift is offered to someone else' };
}

export function ownTrade(): Reason {
  return { code: 'own_trade', message: 'Another officer must decide a trade that you are part of' };
}

export function notTheirSpot(): Reason {
  return faultyField('returnSpotId', 'Choose a spot that the other member holds');
}
