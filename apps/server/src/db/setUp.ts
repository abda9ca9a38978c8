import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Department } from '@rigseat/domain';

import type { Db } from './connect';

export type SetUp = { department: Department; setUpVersion: string };

const saved = new LRUCache<string, SetUp>({ max: 5000 });

/** A caller who has just read the department's set-up version is spared the trip. */
export async function readSetUp(db: Db, id: string, version?: string): Promise<SetUp> {
  const known = saved.get(`${id} ${version}`);
  if (known) return known;

  const { rows } = await sql<Department & { setUpVersion: string }>`
    select *, (
      select coalesce(json_agg(listed), '[]') from (
        select key, name, covers, needs_certification
        from qualifications where department_id = departments.id order by position
      ) as listed
    ) as qualifications
    from departments where id = ${id}
  `.execute(db);
  if (!rows[0]) throw new Error(`There is no department ${id}`);

  const { setUpVersion, ...department } = rows[0];
  saved.set(`${id} ${setUpVersion}`, { department, setUpVersion });
  return { department, setUpVersion };
}
