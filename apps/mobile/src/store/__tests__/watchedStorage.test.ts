import { watchedStorage } from '../watchedStorage';

test('a row that could not be read is not written over, and the write is reported as failed', async () => {
  const disk = { getItem: () => Promise.reject(new Error('Locked')), setItem: jest.fn() };
  const onWrite = jest.fn();
  const storage = watchedStorage(disk, onWrite);
  await expect(storage.getItem('drafts')).rejects.toThrow('Locked');

  await storage.setItem('drafts', '[]');

  expect(disk.setItem).not.toHaveBeenCalled();
  expect(onWrite).toHaveBeenCalledWith(false);
});
