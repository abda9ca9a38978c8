import { sql } from 'kysely';

import type { Department } from '@rigseat/domain';

import type { Db } from './connect';
import { planForLookUps } from './planning';

type DepartmentRow = Department & { scheduleVersion: string; walls: string };

/** Reads the department's settings, and walls the rest of the transaction in with its rows. */
export async function enterDepartment(
  db: Db,
  departmentId: string,
  accountId = '',
): Promise<{ department: Department; scheduleVersion: string }> {
  const { rows } = await sql<DepartmentRow>`
    select
      departments.*,
      schedule_versions.version as schedule_version,
      (
        select coalesce(json_agg(listed), '[]') from (
          select key, name, covers, needs_certification
          from qualifications where department_id = departments.id order by position
        ) as listed
      ) as qualifications,
      concat(
        set_config('rigseat.department_id', departments.id::text, true),
        set_config('rigseat.account_id', ${accountId}, true),
        set_config('role', 'rigseat_app', true),
        ${planForLookUps}
      ) as walls
    from departments
    join schedule_versions on schedule_versions.department_id = departments.id
    where departments.id = ${departmentId}
  `.execute(db);
  if (!rows[0]) throw new Error(`There is no department ${departmentId}`);

  const { walls, scheduleVersion, ...department } = rows[0];
  return { department, scheduleVersion };
}
