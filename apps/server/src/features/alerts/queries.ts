import { sql } from 'kysely';

import type { AlertType, Instant } from '@rigseat/domain';

import type { Db } from '../../db/connect';
import type { Channel } from '../../db/tables';
import type { Tx } from '../../db/transaction';

export type NewAlert = {
  memberId: string;
  type: AlertType;
  title: string;
  body: string;
  shiftId?: string;
  spotId?: string;
  helpRequestId?: string;
  /** The spots that an open-spot alert names. */
  listedSpotIds?: string[];
  /** The hours that a reminder is for. */
  start?: Instant;
  end?: Instant;
  /** A second alert with the same key is left out. */
  eventKey?: string;
};

/** Into their members' inboxes, and into the outbox. */
export function insertAlerts(tx: Tx, alerts: NewAlert[], priority: number): void {
  tx.send(
    `with added as (
      insert into alerts (
        created_at, member_id, type, title, body, shift_id, spot_id,
        help_request_id, listed_spot_ids, starts_at, ends_at, event_key
      )
      select $1::timestamptz, * from json_to_recordset($2) as alert (
        "memberId" uuid, type alert_type, title text, body text, "shiftId" uuid, "spotId" uuid,
        "helpRequestId" uuid, "listedSpotIds" uuid[], start timestamptz, "end" timestamptz, "eventKey" text
      )
      on conflict (event_key) where event_key is not null do nothing
      returning id
    )
    insert into outbox (channel, alert_ids, priority)
    select unnest('{push, mail}'::channel[]), array_agg(id), $3 from added having count(*) > 0`,
    [tx.now, JSON.stringify(alerts), priority],
  );
}

/** Trades each department's waiting alerts for one job that pushes them all, and a job to mail each. */
export async function emptyOutbox(db: Db): Promise<void> {
  // Apart, so that the phones do not wait for a thousand mail jobs to be added.
  await turnIntoJobs(db, 'push', { task: 'pushAlerts', onePer: 'departmentId' });
  await turnIntoJobs(db, 'mail', { task: 'mailAlerts', onePer: 'alertId' });
}

async function turnIntoJobs(
  db: Db,
  channel: Channel,
  { task, onePer }: { task: string; onePer: 'departmentId' | 'alertId' },
): Promise<void> {
  await sql`
    with taken as (
      delete from outbox where channel = ${channel} returning *
    ), job as (
      select
        ${task}::text as identifier, priority,
        json_build_object('departmentId', department_id, 'alertIds', array_agg(alert_id)) as payload
      from taken, unnest(alert_ids) as alert_id
      group by department_id, priority, ${sql.ref(onePer)}
    )
    select enqueue_jobs(json_agg(job)) from job having count(*) > 0
  `.execute(db);
}
