import type { SecureStorage } from '@/lib/services/secureStorage';

const TOKEN_KEY = 'accountToken';

/** The bearer token. The keychain is read once, on first use. */
export function createTokenStore(secureStorage: SecureStorage) {
  let cachedToken: Promise<string | null> | undefined;
  const expiryListeners = new Set<() => void>();

  function getToken(): Promise<string | null> {
    cachedToken ??= secureStorage.getItem(TOKEN_KEY).catch(() => {
      // A locked keychain must not fail the routes that need no token. The next call reads again.
      cachedToken = undefined;
      return null;
    });
    return cachedToken;
  }

  async function clearToken(): Promise<void> {
    cachedToken = Promise.resolve(null);
    await secureStorage.removeItem(TOKEN_KEY);
  }

  return {
    getToken,
    clearToken,
    async saveToken(token: string): Promise<void> {
      await secureStorage.setItem(TOKEN_KEY, token);
      cachedToken = Promise.resolve(token);
    },
    /** Does nothing when a sign-in has replaced `rejectedToken` since its request was sent. */
    async expireToken(rejectedToken: string | null): Promise<void> {
      if (rejectedToken !== (await getToken())) return;
      if (rejectedToken !== null) await clearToken();
      expiryListeners.forEach((listener) => listener());
    },
    subscribeToExpiry(listener: () => void): () => void {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },
  };
}
