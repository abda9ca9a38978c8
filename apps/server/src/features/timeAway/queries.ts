import { sql } from 'kysely';

import { localDate, type TimeAway, type TimeAwayBody } from '@rigseat/domain';

import { anyOf } from '../../db/anyOf';
import type { Tx } from '../../db/transaction';

const away = sql<TimeAway>`json_strip_nulls(json_build_object(
  'id', id,
  'kind', case when weekdays is null then 'dates' else 'weekly' end,
  'firstDay', first_day,
  'lastDay', last_day,
  'weekdays', weekdays,
  'startTime', to_char(start_time, 'HH24:MI'),
  'endTime', to_char(end_time, 'HH24:MI')
))`;

/** Leaves out dates that are over. */
export function listTimeAway(
  tx: Tx,
  memberIds: string[],
): Promise<{ memberId: string; away: TimeAway }[]> {
  const today = localDate(tx.now, tx.department.timezone);
  return tx.db
    .selectFrom('timeAway')
    .select(['memberId', away.as('away')])
    .where('memberId', '=', anyOf(memberIds))
    .where((where) => where('lastDay', 'is', null).or('lastDay', '>=', today))
    .orderBy(sql`first_day, weekdays, start_time, id`)
    .execute();
}

export async function insertTimeAway(
  tx: Tx,
  memberId: string,
  body: TimeAwayBody,
): Promise<TimeAway> {
  const { kind, ...columns } = body;
  const { id } = await tx.db
    .insertInto('timeAway')
    .values({ ...columns, memberId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...body, id };
}

/** False when the member has no such entry. */
export async function deleteTimeAway(tx: Tx, memberId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('timeAway')
    .where((where) => where.and({ id, memberId }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
