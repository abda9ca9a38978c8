import { type Api, createApi } from '@/data/client';
import { Refused } from '@/data/errors';
import { sendWaitingReports } from '@/data/reportOutbox';
import { fetchMe } from '@/data/services/auth';
import { fetchSync } from '@/data/services/sync';
import type { Services } from '@/services/types';
import { type Store, whenRestored } from '@/store';
import { reportError } from '@/utils/crashReports';
import { readLedger } from '@/utils/notifications/ledger';
import { applySync, clearNotifications } from '@/utils/notifications/notifier';

/** One background fetch. It does without React, since a closed app has no screens. */
export function syncInBackground(services: Services, store: Store): Promise<void> {
  return sync(services, store).catch((error: unknown) =>
    reportError(services.crashReporter, error),
  );
}

export function startBackgroundSync(services: Services, store: Store): Promise<void> {
  return services.backgroundSync.start(() => syncInBackground(services, store));
}

/** Takes up the last launch's background sync without waiting for a screen. */
export async function resumeBackgroundSync(services: Services, store: Store): Promise<void> {
  // The token would be no sign of a session: the iOS keychain outlives an uninstall.
  const { hasSynced } = await readLedger(services.storage);
  if (hasSynced) await startBackgroundSync(services, store);
}

/** Leaves nothing of a session that has ended: no notification, reminder or background fetch. */
export async function stopNotifying(services: Services): Promise<void> {
  await Promise.all([clearNotifications(services), services.backgroundSync.stop()]);
}

async function sync(services: Services, store: Store): Promise<void> {
  const { serverUrl, tokenStore, crashReporter } = services;
  const token = await tokenStore.read();
  if (!token) return;
  // The member may sign out, and another sign in, while the call is under way.
  const isSameSession = async () => token === (await tokenStore.read());

  try {
    const api = createApi({ serverUrl, token, crashReporter });
    await sendReports(api, store);
    const answer = await fetchSync(api);
    if (await isSameSession()) await applySync(services, answer);
  } catch (error) {
    const hasSessionEnded =
      error instanceof Refused && error.status === 401 && (await isSameSession());
    if (!hasSessionEnded) throw error;
    await tokenStore.clear();
    await stopNotifying(services);
  }
}

async function sendReports(api: Api, store: Store): Promise<void> {
  await whenRestored(store);
  if (!store.getState().drafts.list.some((draft) => draft.submitted)) return;

  // The token is kept apart from the saved account, so the server says whose it is.
  await sendWaitingReports({ api, store, account: await fetchMe(api) });
  // The system may stop the app as soon as the fetch is over.
  await store.persistor.flush();
}
