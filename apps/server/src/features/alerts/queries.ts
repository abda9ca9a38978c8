import { sql } from 'kysely';

import type { AlertType, Instant } from '@rigseat/domain';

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

/** In one statement: the inbox rows, one job that pushes them all, and a job to mail each. */
export async function insertAlertsAndJobs(
  tx: Tx,
  alerts: NewAlert[],
  priority: number,
): Promise<void> {
  await sql`
    with added as (
      insert into alerts (
        created_at, member_id, type, title, body, shift_id, spot_id,
        help_request_id, listed_spot_ids, starts_at, ends_at, event_key
      )
      select ${tx.now}::timestamptz, * from json_to_recordset(${JSON.stringify(alerts)}) as alert (
        "memberId" uuid, type alert_type, title text, body text, "shiftId" uuid, "spotId" uuid,
        "helpRequestId" uuid, "listedSpotIds" uuid[], start timestamptz, "end" timestamptz, "eventKey" text
      )
      on conflict (event_key) where event_key is not null do nothing
      returning id
    ), jobs (task, alert_ids) as (
      select 'pushAlerts', array_agg(id) from added having count(*) > 0
      union all
      select 'mailAlerts', array[id] from added
    )
    select enqueue_jobs(json_agg(json_build_object(
      'identifier', task,
      'payload', json_build_object('departmentId', ${tx.department.id}::text, 'alertIds', alert_ids),
      'priority', ${priority}::integer
    )))
    from jobs having count(*) > 0
  `.execute(tx.db);
}
