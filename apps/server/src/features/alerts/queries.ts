import { sql } from 'kysely';

import type { AlertType, Instant } from '@rigseat/domain';

import type { Db } from '../../db/connect';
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
    insert into outbox (alert_id, priority) select id, $3 from added`,
    [tx.now, JSON.stringify(alerts), priority],
  );
}

/** Trades each department's waiting alerts for one job that pushes them all, and a job to mail each. */
export async function emptyOutbox(db: Db): Promise<void> {
  await sql`
    with taken as (
      delete from outbox returning *
    ), jobs (task, department_id, priority, alert_ids) as (
      select 'pushAlerts', department_id, priority, array_agg(alert_id) from taken
      group by department_id, priority
      union all
      select 'mailAlerts', department_id, priority, array[alert_id] from taken
    )
    select enqueue_jobs(json_agg(json_build_object(
      'identifier', task,
      'payload', json_build_object('departmentId', department_id, 'alertIds', alert_ids),
      'priority', priority
    )))
    from jobs having count(*) > 0
  `.execute(db);
}
