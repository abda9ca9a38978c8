import type { ClockIn, Instant, ReportBody, ShiftReport } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';

type Holder = { spotId: string; memberId: string };

const clockInColumns = ['id', 'spotId', 'memberId', 'at'] as const;
const reportColumns = [
  'id',
  'spotId',
  'memberId',
  'endAt',
  'callCount',
  'notes',
  'equipmentIssue',
  'submittedAt',
] as const;

export function findClockIn(tx: Tx, holder: Holder): Promise<ClockIn | undefined> {
  return tx.db
    .selectFrom('clockIns')
    .select(clockInColumns)
    .where((where) => where.and(holder))
    .executeTakeFirst();
}

export function insertClockIn(tx: Tx, holder: Holder): Promise<ClockIn> {
  return tx.db
    .insertInto('clockIns')
    .values({ ...holder, at: tx.now })
    .returning(clockInColumns)
    .executeTakeFirstOrThrow();
}

export function findReport(tx: Tx, holder: Holder): Promise<ShiftReport | undefined> {
  return tx.db
    .selectFrom('shiftReports')
    .select(reportColumns)
    .where((where) => where.and(holder))
    .executeTakeFirst();
}

export function insertReport(tx: Tx, holder: Holder, report: ReportBody): Promise<ShiftReport> {
  return tx.db
    .insertInto('shiftReports')
    .values({ ...holder, ...report, submittedAt: tx.now })
    .returning(reportColumns)
    .executeTakeFirstOrThrow();
}

function selectSpotsOf(tx: Tx, memberId: string) {
  return tx.db.selectFrom('scheduledSpots').selectAll().where('assigneeId', '=', memberId);
}

export function listSpotsEndingAfter(tx: Tx, memberId: string, time: Instant): Promise<SpotRow[]> {
  return selectSpotsOf(tx, memberId).where('end', '>', time).orderBy('end').execute();
}

export function listSpotsEndedBy(
  tx: Tx,
  memberId: string,
  time: Instant,
  limit: number,
): Promise<SpotRow[]> {
  return selectSpotsOf(tx, memberId)
    .where('end', '<=', time)
    .orderBy('end', 'desc')
    .limit(limit)
    .execute();
}
