// An alert can come by the socket, by a sync and as a reminder scheduled here. It is shown once.
import type { LocalNotification, Services } from '@/services/types';
import type { Notice, Sync } from '@rigseat/domain';

import { deleteLedger, readLedger, saveLedger } from './ledger';

type Phone = Pick<Services, 'notifications' | 'storage'>;

let lastTurn: Promise<void> = Promise.resolve();

/** Two routes that read the ledger at the same moment would both show the alert. */
function inTurn(step: () => Promise<void>): Promise<void> {
  lastTurn = lastTurn.then(step, step);
  return lastTurn;
}

export function showAlert(phone: Phone, notice: Notice): Promise<void> {
  return inTurn(() => showNew(phone, [notice]));
}

export function applySync(phone: Phone, { alerts, reminders }: Sync): Promise<void> {
  const oldestFirst = [...alerts].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

  return inTurn(async () => {
    await passOverBacklog(phone, alerts);
    await showNew(phone, oldestFirst);
    await scheduleReminders(phone, reminders);
  });
}

export function clearNotifications({ notifications, storage }: Phone): Promise<void> {
  return inTurn(async () => {
    await notifications.clear();
    await deleteLedger(storage);
  });
}

/** What was unread before this sign-in waits in the inbox, and does not ring all at once. */
async function passOverBacklog({ storage }: Phone, alerts: Notice[]): Promise<void> {
  const ledger = await readLedger(storage);
  if (ledger.hasSynced) return;

  const shownIds = [...ledger.shownIds, ...alerts.map(({ id }) => id)];
  await saveLedger(storage, { ...ledger, hasSynced: true, shownIds });
}

async function showNew(phone: Phone, notices: Notice[]): Promise<void> {
  const ledger = await readLedger(phone.storage);
  const seenIds = new Set([...ledger.shownIds, ...(await findFired(phone, ledger.scheduledIds))]);

  for (const notice of notices.filter(({ id }) => !seenIds.has(id))) {
    await phone.notifications.show(toNotification(notice));
    ledger.shownIds.push(notice.id);
    await saveLedger(phone.storage, ledger);
  }
}

async function scheduleReminders(phone: Phone, reminders: Sync['reminders']): Promise<void> {
  const ledger = await readLedger(phone.storage);
  const firedIds = await findFired(phone, ledger.scheduledIds);

  const waitingIds = await phone.notifications.replaceScheduled(
    reminders
      .filter(({ id }) => !ledger.shownIds.includes(id))
      .map((reminder) => ({ ...toNotification(reminder), at: new Date(reminder.at) })),
  );
  await saveLedger(phone.storage, { ...ledger, scheduledIds: [...firedIds, ...waitingIds] });
}

async function findFired({ notifications }: Phone, scheduledIds: string[]): Promise<string[]> {
  const waitingIds = await notifications.readScheduledIds();
  return scheduledIds.filter((id) => !waitingIds.includes(id));
}

function toNotification({ id, title, body, departmentId, shiftId }: Notice): LocalNotification {
  return { id, title, body, target: { departmentId, shiftId } };
}
