import {
  describeSpot,
  faultyField,
  findEndTimeFault,
  isOfficer,
  notClockedIn,
  notFound,
  notYourSpot,
  type ReportBody,
  reportDeadline,
  reportExists,
  reportTooLate,
  type ShiftReport,
  wrongRole,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { sendAlerts } from '../alerts/sendAlerts';
import { listOfficerIds } from '../members/queries';
import type { Caller } from '../sessions/authenticate';
import { getSpot, lockPeopleThenSpots, type SpotRow } from '../spots/queries';
import { findReport, insertReport } from './queries';

export async function fileReport(
  tx: Tx,
  caller: Caller,
  spotId: string,
  report: ReportBody,
): Promise<ShiftReport> {
  lockPeopleThenSpots(tx, [caller.memberId], [spotId]);
  const holder = { spotId, memberId: caller.memberId };
  const earlier = await findReport(tx, holder);
  if (earlier && isSameReport(earlier, report)) return earlier;
  if (earlier) throw new Refused(reportExists());

  const spot = await getSpot(tx, spotId);
  const { clockedInAt } = spot;
  if (spot.assigneeId !== caller.memberId) throw new Refused(notYourSpot());
  if (!clockedInAt) throw new Refused(notClockedIn());
  if (tx.now >= reportDeadline(spot)) throw new Refused(reportTooLate());
  const fault = findEndTimeFault(report.endAt, { ...spot, clockedInAt }, tx.now);
  if (fault) throw new Refused(faultyField('endAt', fault));

  if (report.equipmentIssue) await alertEquipmentIssue(tx, caller, spot, report.notes);
  return insertReport(tx, holder, report);
}

export async function readReport(tx: Tx, caller: Caller, spotId: string): Promise<ShiftReport> {
  const { assigneeId } = await getSpot(tx, spotId);
  if (assigneeId !== caller.memberId && !isOfficer(caller.role))
    throw new Refused(wrongRole('officer'));

  const report = assigneeId && (await findReport(tx, { spotId, memberId: assigneeId }));
  if (!report) throw new Refused(notFound('report'));
  return report;
}

function isSameReport(a: ReportBody, b: ReportBody): boolean {
  return (
    a.endAt === b.endAt &&
    a.callCount === b.callCount &&
    a.notes === b.notes &&
    a.equipmentIssue === b.equipmentIssue
  );
}

async function alertEquipmentIssue(
  tx: Tx,
  caller: Caller,
  spot: SpotRow,
  notes: string,
): Promise<void> {
  const where = describeSpot(spot, tx.department.timezone);
  const officerIds = (await listOfficerIds(tx)).filter((id) => id !== caller.memberId);
  sendAlerts(
    tx,
    officerIds.map((memberId) => ({
      memberId,
      type: 'equipment',
      title: `${caller.displayName} reported an equipment issue`,
      body: notes ? `${where}. “${notes}”` : where,
      shiftId: spot.shiftId,
      spotId: spot.id,
    })),
  );
}
