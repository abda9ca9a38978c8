import { createApi } from '@/data/client';
import { Refused } from '@/data/errors';
import { fetchSync } from '@/data/services/sync';
import type { Services } from '@/services/types';
import { reportError } from '@/utils/crashReports';
import { applySync, clearNotifications } from '@/utils/notifications/notifier';

/** One background fetch. It uses neither React nor the store, which a closed app does not have. */
export function syncInBackground(services: Services): Promise<void> {
  return sync(services).catch((error: unknown) => reportError(services.crashReporter, error));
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
