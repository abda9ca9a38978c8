import { groupBy, localDate } from '@rigseat/domain';

import type { Production } from '../bench/rig/production';
import { seedDepartment } from '../bench/seed/seedDepartment';
import { type Crew, signIn } from '../bench/seed/signIn';
import { TYPICAL } from '../bench/seed/sizes';
import { LARGE_ROSTER } from '../src/features/alerts/fanOut';

export const DAYS = 14;
const PAIRS = 3;
const size = { ...TYPICAL, members: 24, stations: 1, daysPast: 0, daysAhead: DAYS };

export type Department = Crew & { shiftIdsByDay: string[][] };

/** Small departments with empty schedules, where many who try a spot are not eligible for it. */
export async function addDepartments(production: Production): Promise<Department[]> {
  const { pool } = production;
  const ids: string[] = [];
  for (let seed = 1; seed <= PAIRS; seed++) {
    const pair = [
      await seedDepartment(production, { size, seed }),
      await seedDepartment(production, { size, seed: seed + PAIRS, requiresTradeApproval: true }),
    ];
    // Ten people serve in both. No constraint keeps them in one place: only the locks do.
    await pool.query(
      `update members set account_id = twin.account_id from members as twin
       where twin.department_id = $1 and members.department_id = $2
         and twin.display_name = members.display_name and twin.display_name like 'Member 1_'`,
      pair,
    );
    ids.push(...pair);
  }

  // Former members make half of the rosters so large that jobs add their alerts.
  await pool.query(
    `insert into members (department_id, display_name, active)
     select unnest($1::uuid[]), 'Retired', false from generate_series(1, $2)`,
    [ids.slice(0, PAIRS), LARGE_ROSTER],
  );

  await pool.query(`
    update spots set assignee_id = null;
    update departments set allows_part_shifts = true;
    update members set active = false where display_name = 'Member 24';
    update certifications set expires_on = current_date + ${DAYS / 2}
    where member_id in (select id from members where display_name like '%3');
    analyze;
  `);
  return Promise.all(
    ids.map(async (id) => ({
      ...(await signIn(production, id)),
      shiftIdsByDay: await listShiftIdsByDay(production, id),
    })),
  );
}

async function listShiftIdsByDay({ db }: Production, departmentId: string): Promise<string[][]> {
  const shifts = await db
    .selectFrom('shifts')
    .innerJoin('departments', 'departments.id', 'departmentId')
    .select(['shifts.id', 'startsAt', 'timezone'])
    .where('departmentId', '=', departmentId)
    .where('isHomeShift', '=', false)
    .orderBy('startsAt')
    .execute();
  const days = groupBy(shifts, ({ startsAt, timezone }) => localDate(startsAt, timezone));
  return [...days.values()].map((day) => day.map(({ id }) => id));
}
