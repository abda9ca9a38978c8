import type { Storage } from '@/services/types';

// Android cannot read back a row of over about 2 MB, and a character may take three bytes.
const PART_LENGTH = 600_000;

export type RowStore = {
  names(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
};

async function keysUnder(storage: Storage, folder: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(`${folder}/`));
}

export async function removeFolder(storage: Storage, folder: string): Promise<void> {
  const keys = await keysUnder(storage, folder);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Named texts of any length, kept at `<folder>/<name>/<part>`. Nearly all fit in one part. */
export function createRowStore(storage: Storage, folder: string): RowStore {
  return {
    async names() {
      const keys = await keysUnder(storage, folder);
      return [...new Set(keys.map((key) => key.slice(folder.length + 1, key.lastIndexOf('/'))))];
    },

    async read(name) {
      const keys = await keysUnder(storage, `${folder}/${name}`);
      const parts = keys.map((_, part) => storage.getItem(`${folder}/${name}/${part}`));
      return (await Promise.all(parts)).join('');
    },

    async write(name, text) {
      // Later parts go first, so that a write cut short cannot join new text to old.
      const keys = await keysUnder(storage, `${folder}/${name}`);
      const laterParts = keys.filter((key) => !key.endsWith('/0'));
      await Promise.all(laterParts.map((key) => storage.removeItem(key)));

      for (let part = 0; part * PART_LENGTH < text.length; part += 1) {
        const start = part * PART_LENGTH;
        await storage.setItem(`${folder}/${name}/${part}`, text.slice(start, start + PART_LENGTH));
      }
    },

    remove: (name) => removeFolder(storage, `${folder}/${name}`),
  };
}
