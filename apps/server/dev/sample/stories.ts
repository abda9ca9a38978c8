// What is going on in the sample department this week. Members' steps go through the real actions.
import { addDays, addTime, DAY, HOUR, localDate, overlaps } from '@rigseat/domain';

import type { Tx } from '../../src/db/transaction';
import { reviewAssignments } from '../../src/features/flags/reviewAssignments';
import type { Caller } from '../../src/features/sessions/authenticate';
import { changeAssignees } from '../../src/features/spots/changeAssignees';
import { listSpotsDuring, listSpotsHeldBy, type SpotRow } from '../../src/features/spots/queries';
import { signUp } from '../../src/features/spots/signUp';
import { addTimeAway } from '../../src/features/timeAway/timeAway';
import { offerSpot } from '../../src/features/trades/offerSpot';
import { pickUp } from '../../src/features/trades/pickUp';

/** Puts a member, or nobody, on the Station 1 spot that is under way that many days from now. */
async function seat(
  tx: Tx,
  member: Caller | null,
  label: string,
  daysAhead: number,
): Promise<SpotRow> {
  const start = addTime(tx.now, daysAhead * DAY);
  const spots = await listSpotsDuring(tx, { start, end: addTime(start, 1) }, 'Station 1');
  const spot = spots.find((each) => each.label === label);
  if (!spot) throw new Error(`The sample has no ${label} spot at ${start}`);

  const held = member ? await listSpotsHeldBy(tx, [member.memberId]) : [];
  const clashes = held.filter((each) => overlaps(each, spot));
  await changeAssignees(
    tx,
    clashes.map((each) => ({ spot: each, memberId: null })),
  );
  await changeAssignees(tx, [{ spot, memberId: member?.memberId ?? null }]);
  return spot;
}

export async function addStories(
  tx: Tx,
  named: (firstName: string) => Promise<Caller>,
): Promise<void> {
  const [nell, june, theo] = [await named('nell'), await named('june'), await named('theo')];
  const [rosa, wes, dee, cal] = [
    await named('rosa'),
    await named('wes'),
    await named('dee'),
    await named('cal'),
  ];

  // Nell is due on duty.
  await seat(tx, nell, 'Firefighter + EMT', 0);

  // Tomorrow has no medic, and June, who is one, has the EMT's seat.
  await seat(tx, june, 'EMT', 1);
  await seat(tx, null, 'Medic', 1);

  // Two offers, a trade that waits for an officer, and a swap that waits for Nell.
  await offerSpot(tx, theo, { spotId: (await seat(tx, theo, 'Firefighter + EMT', 3)).id });
  await offerSpot(tx, rosa, { spotId: (await seat(tx, rosa, 'Engineer', 9)).id });
  const waiting = await offerSpot(tx, wes, { spotId: (await seatInPlaceOf(tx, wes, dee, 5)).id });
  await pickUp(tx, dee, waiting.id);
  await offerSpot(tx, theo, {
    returnSpotId: (await seatInPlaceOf(tx, nell, theo, 12)).id,
    spotId: (await seatInPlaceOf(tx, theo, nell, 8)).id,
  });

  // Wes covers only the first hours of a spot.
  const shared = await seatInPlaceOf(tx, null, wes, 2);
  await signUp(tx, wes, shared.id, { end: addTime(shared.start, 5 * HOUR) });

  // Cal's card turns out to expire before a shift that he holds.
  await seat(tx, cal, 'Medic', 11);
  await reviewAssignments(tx, [cal.memberId]);

  // Dee is out of town for a few days, and Nell has a class on Tuesday evenings.
  const today = localDate(tx.now, tx.department.timezone);
  await addTimeAway(tx, dee, { kind: 'dates', firstDay: today, lastDay: addDays(today, 3) });
  await addTimeAway(tx, nell, {
    kind: 'weekly',
    weekdays: [2],
    startTime: '18:00',
    endTime: '21:00',
  });
}

/** An EMT spot for `member`, at hours when `other` is free. */
async function seatInPlaceOf(
  tx: Tx,
  member: Caller | null,
  other: Caller,
  daysAhead: number,
): Promise<SpotRow> {
  await seat(tx, other, 'EMT', daysAhead);
  return seat(tx, member, 'EMT', daysAhead);
}
