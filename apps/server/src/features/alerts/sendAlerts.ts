import type { Tx } from '../../db/transaction';
import { PRIORITY } from '../../jobs/queries';
import { insertAlerts, type NewAlert } from './queries';

/** Puts each alert in its member's inbox. Push and mail follow if the transaction commits. */
export function sendAlerts(tx: Tx, alerts: NewAlert[], priority = PRIORITY.normal): void {
  if (alerts.length > 0) insertAlerts(tx, alerts, priority);
}
