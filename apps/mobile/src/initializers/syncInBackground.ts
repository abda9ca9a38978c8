import { createApi } from '@/data/client';
import { Refused } from '@/data/errors';
import { fetchSync } from '@/data/services/sync';
import type { Services } from '@/services/types';
import { reportError } from '@/utils/crashReports';
import { readLedger } from '@/utils/notifications/ledger';
import { applySync, clearNotifications } from '@/utils/notifications/notifier';

/** One background fetch. It uses neither React nor the store, which a closed app does not have. */
export function syncInBackground(services: Services): Promise<void> {
  return sync(services).catch((error: unknown) => reportError(services.crashReporter, error));
}

export function startBackgroundSync(services: Services): Promise<void> {
  return services.backgroundSync.start(() => syncInBackground(services));
}

/** Takes up the last launch's background sync without waiting for a screen. */
export async function resumeBackgroundSync(services: Services): Promise<void> {
  // The token would be no sign of a session: the iOS keychain outlives an uninstall.
  const { hasSynced } = await readLedger(services.storage);
  if (hasSynced) await startBackgroundSync(services);
}

/** Leaves nothing of a session that has ended: no notification, reminder or background fetch. */
export async function stopNotifying(services: Services): Promise<void> {
  await Promise.all([clearNotifications(services), services.backgroundSync.stop()]);
}

async function sync(services: Services): Promise<void> {
  const { serverUrl, tokenStore, crashReporter } = services;
  const token = await tokenStore.read();
  if (!token) return;
  // The member may sign out, and another sign in, while the call is under way.
  const isSameSession = async () => token === (await tokenStore.read());

  try {
    const answer = await fetchSync(createApi({ serverUrl, token, crashReporter }));
    if (await isSameSession()) await applySync(services, answer);
  } catch (error) {
    const hasSessionEnded =
      error instanceof Refused && error.status === 401 && (await isSameSession());
    if (!hasSessionEnded) throw error;
    await tokenStore.clear();
    await stopNotifying(services);
  }
}
