import { addTime, DAY, type Instant, localDate, toWallClock } from '@rigseat/domain';

import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transaction';
import { PRIORITY } from '../../jobs/queries';
import type { Work } from '../../jobs/sweep';
import { listOpenSpotsAmong } from '../alerts/openSpotQueries';
import { sendAlerts } from '../alerts/sendAlerts';
import { wordExpiries } from '../alerts/wordExpiries';
import { wordOpenSpots } from '../alerts/wordOpenSpots';
import { listSpotsDuring } from '../spots/queries';
import { claimMorningRound, listDepartmentsOwedRound, listZones } from './queries';

// After downtime the round goes late. From noon it is left to the next day's.
const MORNING = { from: '09:00', until: '12:00' };
const DIGEST_DAYS = 3;

export async function findMorningRounds(db: Db, now: Instant): Promise<Work[]> {
  // Not in SQL, where one zone that PostgreSQL does not know would stop every department's round.
  const clocks = (await listZones(db)).map((zone) => ({ zone, ...toWallClock(now, zone) }));
  const mornings = clocks.filter(({ time }) => MORNING.from <= time && time < MORNING.until);
  return listDepartmentsOwedRound(db, mornings);
}

/** The digest of open spots and the certification warnings, once a day. */
export async function sendMorningRound(tx: Tx): Promise<void> {
  const isFirstToday = await claimMorningRound(tx, localDate(tx.now, tx.department.timezone));
  if (!isFirstToday) return;

  const soon = await listSpotsDuring(tx, {
    start: tx.now,
    end: addTime(tx.now, DIGEST_DAYS * DAY),
  });
  const spots = await listOpenSpotsAmong(
    tx,
    soon.map(({ id }) => id),
  );
  const digests = (await wordOpenSpots(tx, spots)).map((alert) => ({
    ...alert,
    title: `${alert.title} in the next ${DIGEST_DAYS} days`,
  }));
  sendAlerts(tx, [...digests, ...(await wordExpiries(tx))], PRIORITY.bulk);
}
