import { describeSpot, type TradeStep } from '@rigseat/domain';

import type { TradeRow } from './queries';

export function stepTitle(step: TradeStep, { fromName, toName, returnSpot }: TradeRow): string {
  const titles: Record<TradeStep, string> = {
    offered: `${fromName} offered ${returnSpot ? 'a swap' : 'a shift'}`,
    pickedUp: 'Trade waiting for approval',
    completed: `${toName} ${returnSpot ? 'accepted the swap' : 'picked up the shift'}`,
    approved: 'Trade approved',
    declined: 'Trade declined',
    backedOut: `${toName} backed out`,
    turnedDown: `${toName} turned the offer down`,
    cancelled: `${fromName} cancelled the offer`,
    lapsed: 'Offer cancelled',
  };
  return titles[step];
}

/** "Thu, Jan 14, Night · Medic · Station 1, 18:00 – 06:00, from June Park to Amir Darzi" */
export function describeTrade(
  { spot, returnSpot, fromName, toName }: TradeRow,
  zone: string,
): string {
  const people = toName ? `from ${fromName} to ${toName}` : `from ${fromName}`;
  const inReturn = returnSpot ? `, in return for ${describeSpot(returnSpot, zone)}` : '';
  return `${describeSpot(spot, zone)}, ${people}${inReturn}`;
}
