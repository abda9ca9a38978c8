import type { Department } from '@rigseat/domain';
import type { DepartmentChanges, DepartmentSettings } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { reviewRoster } from '../flags/reviewRoster';
import { describeChanges } from '../history/describeChanges';
import { recordHistory } from '../history/queries';
import { sendWaitingInvitations } from '../invitations/invite';
import type { Caller } from '../sessions/authenticate';
import { updateDepartment } from './queries';

const LABELS: Record<keyof DepartmentSettings, string> = {
  name: 'name',
  enabled: 'enabled',
  timezone: 'time zone',
  requiresTradeApproval: 'trade approval',
  clockInWindowMin: 'clock-in window (minutes)',
  maxConsecutiveHours: 'most hours in a row',
  minRestHours: 'least rest (hours)',
  withdrawCutoffHours: 'withdrawal cut-off (hours)',
  allowsPartShifts: 'part shifts',
  minPartMinutes: 'shortest part (minutes)',
  monthlyMinimumHours: 'monthly minimum (hours)',
};

export async function changeSettings(
  tx: Tx,
  caller: Caller,
  changes: DepartmentChanges,
): Promise<Department> {
  const before = tx.department;
  const department = { ...before, ...changes };
  const description = describeChanges(LABELS, before, department);
  if (!description) return before;

  await updateDepartment(tx, changes);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Changed the department: ${description}`,
  });
  if (department.enabled && !before.enabled) await sendWaitingInvitations({ ...tx, department });
  if (department.timezone !== before.timezone) await reviewRoster(tx);
  return department;
}
