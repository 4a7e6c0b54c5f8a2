import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import type { SecureStorage } from '@/lib/services/secureStorage';

/** Keeps the values unencrypted in `storage`. */
export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: async (key) => (await storage.getItem(`secure/${key}`)) || null,
    setItem: (key, value) => storage.setMany({ [`secure/${key}`]: value }),
    removeItem: (key) => storage.setMany({ [`secure/${key}`]: '' }),
  };
}
