import { sql } from 'kysely';

import { addTime, HOUR, type Instant } from '@rigseat/domain';

import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transaction';
import type { Work } from '../../jobs/sweep';
import type { SpotRow } from '../spots/queries';

const LONGEST_LEAD = 24 * HOUR;

// By hours and not by spot, so that splitting or joining a spot brings no second reminder.
const isUnreminded = sql`not exists (
  select from alerts
  where member_id = spots.assignee_id and shift_id = spots.shift_id
    and starts_at < spots.ends_at and ends_at > spots.starts_at
)`;

export async function listMembersToRemind(db: Db, now: Instant): Promise<Work[]> {
  const { rows } = await sql<Work>`
    select spots.department_id, array_agg(distinct assignee_id) as ids
    from spots
    join members on members.id = spots.assignee_id
    join departments on departments.id = spots.department_id and enabled
    where assignee_id is not null and starts_at > ${now} and starts_at <= ${addTime(now, LONGEST_LEAD)}
      and starts_at - make_interval(hours => lead_hours) <= ${now}
      and ${isUnreminded}
    group by spots.department_id
  `.execute(db);
  return rows;
}

export type UnremindedSpot = SpotRow & {
  assigneeId: string;
  leadHours: number;
  reminderPush: boolean;
};

/** In order of member, then time. */
export async function listUnremindedSpots(tx: Tx, memberIds: string[]): Promise<UnremindedSpot[]> {
  const { rows } = await sql<UnremindedSpot>`
    select scheduled_spots.*, lead_hours, reminder_push
    from spots
    join scheduled_spots using (id)
    join members on members.id = spots.assignee_id
    where spots.assignee_id = any(${memberIds}) and spots.ends_at > ${tx.now} and ${isUnreminded}
    order by spots.assignee_id, spots.ends_at
  `.execute(tx.db);
  return rows;
}
