import { setImmediate as writesSettled } from 'node:timers/promises';

import { createMemoryStorage } from '../../../../test/fakes/memoryStorage';
import { createQueryClient } from '../../queryClient';
import { queryKeys } from '../../queryKeys';
import { createOfflineCache } from '../offlineCache';
import { createRowStore } from '../rowStore';

const JUNE = queryKeys.month('2027-06', null);
const NO_SHIFTS = { shifts: [] };

async function start(
  storage,
  { accountId = 'nell', departmentId = 'cedar', thisMonth = '2027-06' } = {},
) {
  const queryClient = createQueryClient();
  const readThisMonth = () => thisMonth;
  const cache = createOfflineCache({
    storage,
    queryClient,
    accountId,
    departmentId,
    readThisMonth,
  });
  await cache.restore();
  cache.keepSaving();
  return queryClient;
}

async function aStorageWith(queryKeysToSave, data = NO_SHIFTS) {
  const storage = createMemoryStorage();
  const queryClient = await start(storage);
  for (const queryKey of queryKeysToSave) queryClient.setQueryData(queryKey, data);
  await writesSettled();
  return storage;
}

test('a month comes back after a restart', async () => {
  const queryClient = await start(await aStorageWith([JUNE]));

  expect(queryClient.getQueryData(JUNE)).toEqual({ shifts: [] });
});

test.each([{ accountId: 'june' }, { departmentId: 'pine' }])(
  'it is not shown to %o',
  async (other) => {
    const queryClient = await start(await aStorageWith([JUNE]), other);

    expect(queryClient.getQueryData(JUNE)).toBeUndefined();
  },
);

test('of a year that was browsed, last month to three months ahead are kept', async () => {
  const year = Array.from(
    { length: 12 },
    (_, index) => `2027-${String(index + 1).padStart(2, '0')}`,
  );

  const storage = await aStorageWith(year.map((month) => queryKeys.month(month, null)));

  const months = [...storage.rows.keys()].map((key) => key.match(/2027-\d\d/)[0]);
  expect(months).toEqual(['2027-05', '2027-06', '2027-07', '2027-08', '2027-09']);
});

test('a month has one row however many stations were browsed', async () => {
  const storage = await aStorageWith([
    queryKeys.month('2027-06', 'North'),
    queryKeys.month('2027-06', 'South'),
  ]);

  expect(storage.rows.size).toBe(1);
});

test('a month is dropped once it is two months old', async () => {
  const storage = await aStorageWith([JUNE]);

  await start(storage, { thisMonth: '2027-08' });

  expect(storage.rows.size).toBe(0);
});

test('a row of the wrong shape is dropped, and nothing else is', async () => {
  const storage = await aStorageWith([JUNE], { shifts: [{ id: 7 }] });
  storage.rows.set('persist:drafts', 'a report');

  await start(storage);

  expect([...storage.rows.keys()]).toEqual(['persist:drafts']);
});

test('a text that is too long for one Android row is kept in parts', async () => {
  const storage = createMemoryStorage();
  const rows = createRowStore(storage, 'cache');
  const text = 'abcdefg'.repeat(1_000_000);

  await rows.write('month', text);

  expect(storage.rows.size).toBe(12);
  expect((await rows.read('month')) === text).toBe(true);
});

test('a short text leaves nothing of the long one that it replaces', async () => {
  const rows = createRowStore(createMemoryStorage(), 'cache');
  await rows.write('month', 'a'.repeat(2_000_000));

  await rows.write('month', 'short');

  expect(await rows.read('month')).toBe('short');
});
