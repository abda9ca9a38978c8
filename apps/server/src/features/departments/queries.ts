import { sql } from 'kysely';

import type { Department } from '@rigseat/domain';

import type { Db } from '../../db/connect';

const FIRST_QUALIFICATIONS = [
  { key: 'firefighter', name: 'Firefighter' },
  { key: 'emt', name: 'EMT' },
  { key: 'medic', name: 'Medic' },
  { key: 'engineer', name: 'Engineer' },
];

type NewDepartment = Pick<Department, 'name' | 'timezone'> &
  Partial<Omit<Department, 'qualifications'>>;

export async function insertDepartment(db: Db, department: NewDepartment): Promise<string> {
  const { id } = await db
    .insertInto('departments')
    .values(department)
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('scheduleVersions').values({ departmentId: id }).execute();
  await db
    .insertInto('qualifications')
    .values(FIRST_QUALIFICATIONS.map((qualification) => ({ ...qualification, departmentId: id })))
    .execute();
  return id;
}

type EnteredDepartment = Department & { scheduleVersion: string };

/** Reads the department's settings, and walls the rest of the transaction in with its rows. */
export async function enterDepartment(
  db: Db,
  departmentId: string,
  accountId = '',
): Promise<EnteredDepartment> {
  const { rows } = await sql<EnteredDepartment & { walls: string }>`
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
        set_config('role', 'rigseat_app', true)
      ) as walls
    from departments
    join schedule_versions on schedule_versions.department_id = departments.id
    where departments.id = ${departmentId}
  `.execute(db);
  if (!rows[0]) throw new Error(`There is no department ${departmentId}`);

  const { walls, ...department } = rows[0];
  return department;
}
