import { sql } from 'kysely';

import type { AlertType } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';

export type NewAlert = {
  memberId: string;
  type: AlertType;
  title: string;
  body: string;
  shiftId?: string;
  spotId?: string;
};

export async function insertAlerts(tx: Tx, alerts: NewAlert[]): Promise<void> {
  await sql`
    insert into alerts (created_at, member_id, type, title, body, shift_id, spot_id)
    select ${tx.now}::timestamptz, * from json_to_recordset(${JSON.stringify(alerts)})
      as alert ("memberId" uuid, type alert_type, title text, body text, "shiftId" uuid, "spotId" uuid)
  `.execute(tx.db);
}

/** The officers and admins who can sign in. */
export async function listOfficerIds(tx: Tx): Promise<string[]> {
  const officers = await tx.db
    .selectFrom('members')
    .select('id')
    .where('role', '<>', 'member')
    .where('accountId', 'is not', null)
    .where('removedAt', 'is', null)
    .execute();
  return officers.map(({ id }) => id);
}
