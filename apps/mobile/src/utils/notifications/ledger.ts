import { z } from 'zod';

import type { Storage } from '@/services/types';

const KEY = 'notificationLedger';

// Far more than a sync ever offers again.
const IDS_KEPT = 500;

const ledgerSchema = z.object({
  hasSynced: z.boolean(),
  shownIds: z.array(z.string()),
  /** Reminders given to the system. One that it no longer holds has been shown. */
  scheduledIds: z.array(z.string()),
});

/** What this phone has already told its owner. */
export type Ledger = z.infer<typeof ledgerSchema>;

export async function readLedger(storage: Storage): Promise<Ledger> {
  const saved = ledgerSchema.safeParse(JSON.parse((await storage.getItem(KEY)) ?? 'null'));
  return saved.data ?? { hasSynced: false, shownIds: [], scheduledIds: [] };
}

export function saveLedger(storage: Storage, ledger: Ledger): Promise<void> {
  const latest = (ids: string[]) => [...new Set(ids)].slice(-IDS_KEPT);
  const { hasSynced, shownIds, scheduledIds } = ledger;

  return storage.setItem(
    KEY,
    JSON.stringify({ hasSynced, shownIds: latest(shownIds), scheduledIds: latest(scheduledIds) }),
  );
}

export function deleteLedger(storage: Storage): Promise<void> {
  return storage.removeItem(KEY);
}
