import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import type { Storage, Unsubscribe } from '@/services/types';

import { queryKeys } from '../queryKeys';
import { createRowStore, removeFolder } from './rowStore';
import { findSavedSchema, isSavedMonth } from './savedQueries';

const FOLDER = 'cache';

const rowSchema = z.object({
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});

const pagedSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function firstPageOnly(data: unknown): unknown {
  const paged = pagedSchema.safeParse(data).data;
  return paged
    ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : data;
}

/** A whole month has one row, whatever its station. The member's own shifts have one per station. */
function rowNameOf(queryKey: QueryKey): string {
  const parts = queryKey[4] === 'own' ? queryKey : queryKey.slice(0, 3);
  // A station's name may hold a slash.
  return encodeURIComponent(parts.join('.'));
}

type Options = {
  storage: Storage;
  queryClient: QueryClient;
  accountId: string;
  departmentId: string;
  readThisMonth: () => string;
};

type OfflineCache = {
  /** Puts what was saved into the query client, and discards what is unreadable or too old. */
  restore(): Promise<void>;
  /** Saves each answer from now on. */
  keepSaving(): Unsubscribe;
};

export function createOfflineCache(options: Options): OfflineCache {
  const { storage, queryClient, accountId, departmentId, readThisMonth } = options;
  const rows = createRowStore(storage, `${FOLDER}/${accountId}/${departmentId}`);

  function isWorthKeeping(queryKey: QueryKey): boolean {
    if (!partialMatchKey(queryKey, queryKeys.months))
      return findSavedSchema(queryKey) !== undefined;
    return isSavedMonth(String(queryKey[queryKeys.months.length]), readThisMonth());
  }

  async function restoreRow(name: string): Promise<void> {
    try {
      const { queryKey, updatedAt, data } = rowSchema.parse(JSON.parse(await rows.read(name)));
      if (!isWorthKeeping(queryKey)) return await rows.remove(name);
      queryClient.setQueryData(queryKey, findSavedSchema(queryKey)?.parse(data), { updatedAt });
    } catch {
      await rows.remove(name);
    }
  }

  return {
    async restore() {
      await Promise.all((await rows.names()).map(restoreRow));
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },

    keepSaving() {
      let isStopped = false;
      let lastWrite = Promise.resolve();

      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { queryKey, state } = event.query;
        if (!isWorthKeeping(queryKey)) return;

        const name = rowNameOf(queryKey);
        const row = { queryKey, updatedAt: state.dataUpdatedAt, data: firstPageOnly(state.data) };
        lastWrite = lastWrite
          .then(() => (isStopped ? undefined : rows.write(name, JSON.stringify(row))))
          // A full disk costs only the offline copy.
          .catch(() => undefined);
      });

      return () => {
        isStopped = true;
        unsubscribe();
      };
    },
  };
}

export function clearOfflineCache(storage: Storage): Promise<void> {
  return removeFolder(storage, FOLDER);
}
