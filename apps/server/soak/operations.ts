import { addTime, HOUR, type Instant, type Spot } from '@rigseat/domain';

import type { Person } from '../bench/seed/signIn';

/** A spot as it was just read, and the people around it. */
export type Setting = {
  spot: Spot;
  /** Another of the same shift, or of the Home Shift beside it. */
  other: Spot;
  member: Person;
  officer: Person;
  /** Where the spot has no holder, or its offer no picker, these are `member`. */
  holder: Person;
  picker: Person;
  /** A text that no other operation uses. */
  reason: string;
  now: Instant;
};

export type Answer = { id: string; recipientIds?: string[] };

export type Operation = {
  name: string;
  by: Person;
  path: string;
  body?: object;
  /** What the database must hold once the server has said yes, as checks/writes.ts spells it. */
  leaves?(answer: Answer): string[];
};

export const KINDS_OF_OPERATION = 18;

function someHoursOf({ start, end }: Spot): object {
  return { start: addTime(start, 2 * HOUR), end: addTime(end, -2 * HOUR) };
}

// By seat, because somebody else may split it first.
function holding(person: Person, spot: Spot): string {
  return `${person.id} holds ${spot.seatId}`;
}

function onOpenSpot({ spot, other, member, officer, reason }: Setting): Operation[] {
  const path = `/spots/${spot.id}`;
  const signUp = { by: member, path: `${path}/assign`, leaves: () => [holding(member, spot)] };
  return [
    { ...signUp, name: 'sign up', body: {} },
    { ...signUp, name: 'sign up for part', body: someHoursOf(spot) },
    { ...signUp, name: 'assign', by: officer, body: { memberId: member.id } },
    {
      name: 'move',
      by: officer,
      path: `${path}/move`,
      body: { memberId: other.assigneeId ?? member.id, fromSpotId: other.id, reason },
      leaves: () => [reason],
    },
    {
      name: 'request help',
      by: officer,
      path: `${path}/help`,
      body: {},
      leaves: ({ id, recipientIds = [] }) => recipientIds.map((each) => `${each} is asked ${id}`),
    },
  ];
}

function onHeldSpot({ spot, other, holder, officer, reason, now }: Setting): Operation[] {
  const path = `/spots/${spot.id}`;
  const own = { by: holder, leaves: ({ id }: Answer) => [id] };
  const offer = { ...own, path: '/trades' };
  const release = {
    by: officer,
    path: `${path}/release`,
    body: { reason },
    leaves: () => [reason],
  };
  if (spot.start <= now) {
    return [
      { ...own, name: 'clock in', path: `${path}/clock-in`, body: {} },
      { ...own, name: 'report', path: `${path}/report`, body: { endAt: now, callCount: 1 } },
    ];
  }
  return [
    { ...offer, name: 'offer', body: { spotId: spot.id } },
    { ...offer, name: 'offer part', body: { spotId: spot.id, ...someHoursOf(spot) } },
    { ...offer, name: 'offer swap', body: { spotId: spot.id, returnSpotId: other.id } },
    { ...release, name: 'release' },
  ];
}

function onOffer(setting: Setting, { tradeId, state }: NonNullable<Spot['offer']>): Operation[] {
  const { holder, picker, officer, reason } = setting;
  function step(name: string, by: Person, event: string, body = {}): Operation {
    const leaves = () => [`${by.id} ${event} ${tradeId}`];
    return { name, by, path: `/trades/${tradeId}/${name}`, body, leaves };
  }

  const pickUp = step('pick-up', picker, 'pickedUp');
  if (state === 'offered') return [pickUp, pickUp, pickUp, step('cancel', holder, 'cancelled')];
  return [
    step('approve', officer, 'approved', { toMemberId: picker.id }),
    step('decline', officer, 'declined', { toMemberId: picker.id, reason }),
    step('back-out', picker, 'backedOut'),
  ];
}

/** What people could try next. The server may well refuse. */
export function writesIn(setting: Setting): Operation[] {
  const { offer, assigneeId } = setting.spot;
  if (offer) return onOffer(setting, offer);
  return assigneeId ? onHeldSpot(setting) : onOpenSpot(setting);
}

export function readsIn({ spot, member }: Setting): Operation[] {
  return [
    { name: 'read the month', by: member, path: `/months/${spot.start.slice(0, 7)}` },
    { name: 'read the inbox', by: member, path: '/alerts' },
  ];
}
