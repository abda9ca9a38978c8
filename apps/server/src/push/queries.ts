import { anyOf } from '../db/anyOf';
import type { Db } from '../db/connect';
import type { Session } from '../features/sessions/queries';

/** The schedule version of each department that these sessions may enter. */
export async function readVersions(db: Db, sessions: Session[]): Promise<Map<string, string>> {
  const memberships = sessions.flatMap((session) => session.memberships);
  const departmentIds = new Set(memberships.map(({ departmentId }) => departmentId));
  const rows = await db
    .selectFrom('scheduleVersions')
    .select(['departmentId', 'version'])
    .where('departmentId', '=', anyOf([...departmentIds]))
    .execute();
  return new Map(rows.map(({ departmentId, version }) => [departmentId, version]));
}
