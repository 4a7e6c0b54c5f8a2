import { strFromU8, strToU8 } from 'fflate';

import type { FileStore } from '@/lib/services/files';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

/** One file per key, for Expo Go, which lacks AsyncStorage 3. Its `setMany` is not atomic. */
export function createFileStorage(files: FileStore): KeyValueStorage {
  const getPath = (key: string) => `dev-storage/${key.replaceAll('/', '_')}`;

  async function getItem(key: string): Promise<string | null> {
    const path = getPath(key);
    return (await files.exists(path)) ? strFromU8(await files.readBytes(path)) : null;
  }

  return {
    getItem,
    getMany: async (keys) =>
      Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await getItem(key)]))),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        await files.writeBytes(getPath(key), strToU8(value));
      }
    },
  };
}
