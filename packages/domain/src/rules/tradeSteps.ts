import type { Hours } from '../time/hours';
import type { Instant } from '../time/instant';

export type TradeState = 'offered' | 'pending' | 'completed' | 'cancelled';

export const TRADE_STEPS = [
  'offered',
  'pickedUp',
  'completed',
  'approved',
  'declined',
  'backedOut',
  'turnedDown',
  'cancelled',
  'lapsed',
] as const;
export type TradeStep = (typeof TRADE_STEPS)[number];

const changes: Record<TradeStep, { from: TradeState[]; to: TradeState }> = {
  offered: { from: [], to: 'offered' },
  // A pick-up waits where the department requires approval, and completes where it does not.
  pickedUp: { from: ['offered'], to: 'pending' },
  completed: { from: ['offered'], to: 'completed' },
  approved: { from: ['pending'], to: 'completed' },
  declined: { from: ['pending'], to: 'offered' },
  backedOut: { from: ['pending'], to: 'offered' },
  turnedDown: { from: ['offered'], to: 'cancelled' },
  cancelled: { from: ['offered'], to: 'cancelled' },
  // The shift started or was deleted, or the giver clocked in or left the spot.
  lapsed: { from: ['offered', 'pending'], to: 'cancelled' },
};

/** The state that the step leads to, or null when it cannot be taken from this state. */
export function stateAfter(state: TradeState, step: TradeStep): TradeState | null {
  const { from, to } = changes[step];
  return from.includes(state) ? to : null;
}

export function isLive(state: TradeState): state is 'offered' | 'pending' {
  return state === 'offered' || state === 'pending';
}

type TimedTrade = { state: TradeState; spot: Hours; returnSpot: Hours | null };

/** A live trade reads as cancelled once a shift in it starts, whether or not a job has said so yet. */
export function stateAt({ state, spot, returnSpot }: TimedTrade, now: Instant): TradeState {
  const hasStarted = spot.start <= now || (returnSpot !== null && returnSpot.start <= now);
  return isLive(state) && hasStarted ? 'cancelled' : state;
}
