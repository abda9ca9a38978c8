import { addTime, MINUTE } from '@rigseat/domain';

import type { Tx } from '../../src/db/transaction';

const NOTES = [
  'Quiet shift. Rig checked and fuelled.',
  '',
  'Lift assist on Alder Road, then a transfer.',
  'Alarm at the school; nothing found.',
  '',
];

/** Clock-ins and reports for the shifts that have started, with a few missed. */
export async function addPastDuty(tx: Tx, yetToClockInId: string): Promise<void> {
  const spots = await tx.db
    .selectFrom('scheduledSpots')
    .selectAll()
    .where('start', '<=', tx.now)
    .orderBy('start')
    .execute();

  for (const [index, spot] of spots.entries()) {
    const isUnderWay = tx.now < spot.end;
    const isMissed = isUnderWay ? spot.assigneeId === yetToClockInId : index % 61 === 0;
    if (!spot.assigneeId || spot.isHomeShift || isMissed) continue;

    const holder = { spotId: spot.id, memberId: spot.assigneeId };
    await tx.db
      .insertInto('clockIns')
      .values({ ...holder, at: addTime(spot.start, -(index % 19) * MINUTE) })
      .execute();
    if (isUnderWay) continue;

    const equipmentIssue = index % 47 === 0;
    const notes = equipmentIssue
      ? 'The suction unit will not hold a charge.'
      : (NOTES[index % NOTES.length] ?? '');
    const report = {
      endAt: spot.end,
      submittedAt: spot.end,
      callCount: index % 6,
      notes,
      equipmentIssue,
    };
    await tx.db
      .insertInto('shiftReports')
      .values({ ...holder, ...report })
      .execute();
  }
}
