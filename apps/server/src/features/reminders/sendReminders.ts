import type { Tx } from '../../db/transaction';
import { sendAlerts } from '../alerts/sendAlerts';
import { planReminders } from './planReminders';

export async function sendReminders(tx: Tx, memberIds: string[]): Promise<void> {
  const reminders = await planReminders(tx, memberIds);
  const due = reminders.filter(({ at }) => at <= tx.now).map(({ alert }) => alert);
  sendAlerts(tx, due);
}
