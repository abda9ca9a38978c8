import type { ClockIn, Instant, ReportBody, ShiftReport } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';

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

type Times = Holder & { at: Instant; correctedEndAt?: Instant };

export async function saveClockIn(tx: Tx, times: Times): Promise<void> {
  const { at, correctedEndAt } = times;
  await tx.db
    .insertInto('clockIns')
    .values(times)
    .onConflict((conflict) =>
      conflict.columns(['spotId', 'memberId']).doUpdateSet({ at, correctedEndAt }),
    )
    .execute();
}
