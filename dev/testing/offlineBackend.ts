import type { BackendClient } from '@/lib/api/backendClient';

async function rejectAsOffline(): Promise<never> {
  throw new Error('Network Error');
}

/** A client whose every request fails, as with no connection. */
export function createOfflineBackend(): BackendClient {
  return { proposeOperations: rejectAsOffline, searchSpecies: rejectAsOffline };
}
