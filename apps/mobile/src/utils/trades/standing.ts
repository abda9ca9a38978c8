import { groupBy, type Trade, type TradeEvent, type TradeState } from '@rigseat/domain';

/** Where a trade stands for one member. After a decline it is on offer again, but not for its picker. */
export type Standing = TradeState | 'declined';

export type MyTrade = { trade: Trade; standing: Standing; note: string };

function describeDecline({ actorName, reason }: TradeEvent): string {
  return `${actorName} declined the trade: “${reason}”`;
}

function describeEnd({ history, fromName, toName }: Trade, isGiver: boolean): string {
  const last = history.at(-1);
  if (last?.step === 'cancelled') return `${isGiver ? 'You' : fromName} cancelled the offer.`;
  if (last?.step === 'turnedDown') return `${isGiver ? toName : 'You'} turned the offer down.`;
  const reason = last?.step === 'lapsed' && last.reason;
  return reason ? `${reason}.` : 'The shift started before the trade was made.';
}

function noteForGiver(trade: Trade): string {
  const { state, toName, history } = trade;
  if (state === 'pending') return `${toName} picked it up. Still yours until an officer approves.`;
  if (state === 'completed') return `${toName} took this shift.`;
  if (state === 'cancelled') return describeEnd(trade, true);

  const stillYours = `Still yours until ${toName ?? 'someone'} picks it up.`;
  const last = history.at(-1);
  return last?.step === 'declined' ? `${stillYours} ${describeDecline(last)}` : stillYours;
}

function noteForPicker(trade: Trade): string {
  const { state, fromName } = trade;
  if (state === 'offered') return `${fromName} offered this to you.`;
  if (state === 'pending') return `${fromName} keeps it until an officer approves.`;
  if (state === 'completed') return `${fromName} gave you this shift.`;
  return describeEnd(trade, false);
}

function asSeenBy(memberId: string, trade: Trade): MyTrade {
  if (trade.fromMemberId === memberId) {
    return { trade, standing: trade.state, note: noteForGiver(trade) };
  }

  const myLastStep = trade.history.filter((event) => event.pickerId === memberId).at(-1);
  if (myLastStep?.step === 'declined') {
    return { trade, standing: 'declined', note: describeDecline(myLastStep) };
  }
  if (myLastStep?.step === 'backedOut') {
    return { trade, standing: 'cancelled', note: 'You backed out.' };
  }
  return { trade, standing: trade.state, note: noteForPicker(trade) };
}

/** Takes trades soonest first. Live ones lead and keep that order; ended ones follow, latest first. */
export function sortByStanding(trades: Trade[], memberId: string): MyTrade[] {
  const mine = trades.map((trade) => asSeenBy(memberId, trade));
  const groups = groupBy(mine, ({ standing }) => standing);
  const live: Standing[] = ['pending', 'offered'];
  const ended: Standing[] = ['declined', 'completed', 'cancelled'];

  return [
    ...live.flatMap((standing) => groups.get(standing) ?? []),
    ...ended.flatMap((standing) => groups.get(standing)?.reverse() ?? []),
  ];
}
