import { sql } from 'kysely';

import type { Department } from '@rigseat/domain';
import type { Checklist, DepartmentChanges } from '@rigseat/domain/admin';

import type { Db } from '../../db/connect';
import { rereadSetUp, type Tx } from '../../db/transaction';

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

/**
 * Changes to the set-up and the roster go one at a time, and take this lock before any other.
 * Afterwards `tx.department` is as the change before left it.
 */
export async function lockSetUp(tx: Tx): Promise<void> {
  tx.send('select from departments where id = $1 for no key update', [tx.department.id]);
  await rereadSetUp(tx);
}

export async function updateDepartment(tx: Tx, changes: DepartmentChanges): Promise<void> {
  await tx.db.updateTable('departments').set(changes).where('id', '=', tx.department.id).execute();
}

export function readChecklist(tx: Tx): Promise<Checklist> {
  return tx.db
    .selectFrom('departments')
    .select([
      'enabled',
      sql<number>`(select count(*) from stations where removed_at is null)`.as('stations'),
      sql<number>`(select count(*) from members where removed_at is null)`.as('members'),
      sql<number>`(
        select count(*) from members
        where removed_at is null and active and email is not null and account_id is null
          and id not in (select member_id from invitations)
      )`.as('uninvitedMembers'),
      sql<number>`(
        select count(*) from shifts where cancelled_at is null and ends_at > ${tx.now}
      )`.as('upcomingShifts'),
    ])
    .executeTakeFirstOrThrow();
}

export type FirstAdmin = { departmentId: string; memberId: string };

export function findAdminOf(
  db: Db,
  departmentName: string,
  email: string,
): Promise<FirstAdmin | undefined> {
  return db
    .selectFrom('members')
    .innerJoin('departments', 'departments.id', 'members.departmentId')
    .select(['departmentId', 'members.id as memberId'])
    .where('departments.name', '=', departmentName)
    .where('email', '=', email)
    .where('role', '=', 'admin')
    .where('removedAt', 'is', null)
    .executeTakeFirst();
}
