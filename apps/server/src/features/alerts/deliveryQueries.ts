import { type RawBuilder, sql } from 'kysely';

import type { AlertType, Instant, Prefs } from '@rigseat/domain';

import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transaction';
import { wantedSpotIds } from '../help/alertQueries';

/** An alert, with how to reach its member and what is needed to judge whether it still holds. */
export type Delivery = Omit<Prefs, 'leadHours'> & {
  id: string;
  type: AlertType;
  title: string;
  body: string;
  shiftId: string | null;
  eventKey: string | null;
  createdAt: Instant;
  memberId: string;
  accountId: string | null;
  email: string | null;
  /** The spots that it asks the member to take. */
  askedSpotIds: string[];
  /** For a reminder: they still hold a spot that is yet to start at the time that it names. */
  isStillAhead: boolean;
};

/** Leaves out removed members and, until the department is enabled, all but its admins. */
async function listDeliveries(tx: Tx, condition: RawBuilder<unknown>): Promise<Delivery[]> {
  // Every alert has a member. The left join makes the planner start from the alerts.
  const { rows } = await sql<Delivery>`
    with chosen as (
      select * from alerts where ${condition}
    ), wanted as materialized (
      select help_request_id, ${wantedSpotIds(tx.now)} as wanted_spot_ids
      from (select distinct help_request_id from chosen) as alerts
    )
    select
      alerts.id, type, title, body, shift_id, event_key, created_at, member_id,
      account_id, email, reminder_push, reminder_email, open_spot_push, open_spot_email,
      coalesce(listed_spot_ids, wanted_spot_ids, '{}') as asked_spot_ids,
      exists (
        select from spots
        where shift_id = alerts.shift_id and assignee_id = alerts.member_id
          and starts_at = alerts.starts_at and alerts.starts_at > ${tx.now}
      ) as is_still_ahead
    from chosen as alerts
    left join wanted using (help_request_id)
    left join members on members.id = alerts.member_id
    where removed_at is null and (${tx.department.enabled} or role = 'admin')
    order by alerts.position desc
  `.execute(tx.db);
  return rows;
}

export function listToPush(tx: Tx, alertIds: string[]): Promise<Delivery[]> {
  return listDeliveries(tx, sql`alerts.id = any(${alertIds})`);
}

export function listToMail(tx: Tx, alertIds: string[]): Promise<Delivery[]> {
  return listDeliveries(tx, sql`alerts.id = any(${alertIds}) and mailed_at is null`);
}

export function listUnreadSince(tx: Tx, memberId: string, since: Instant): Promise<Delivery[]> {
  return listDeliveries(tx, sql`member_id = ${memberId} and not read and created_at > ${since}`);
}

export async function markMailed(db: Db, alertId: string, mailedAt: Instant): Promise<void> {
  await db.updateTable('alerts').set({ mailedAt }).where('id', '=', alertId).execute();
}
