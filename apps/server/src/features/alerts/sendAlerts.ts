import type { Tx } from '../../db/transaction';
import { PRIORITY } from '../../jobs/queries';
import { insertAlertsAndJobs, type NewAlert } from './queries';

/** Puts each alert in its member's inbox. Push and mail follow if the transaction commits. */
export async function sendAlerts(
  tx: Tx,
  alerts: NewAlert[],
  priority = PRIORITY.normal,
): Promise<void> {
  if (alerts.length === 0) return;
  await insertAlertsAndJobs(tx, alerts, priority);
}
