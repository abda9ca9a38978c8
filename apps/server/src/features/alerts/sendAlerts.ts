import type { Tx } from '../../db/transaction';
import { insertAlerts, type NewAlert } from './queries';

export async function sendAlerts(tx: Tx, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  await insertAlerts(tx, alerts);
}
