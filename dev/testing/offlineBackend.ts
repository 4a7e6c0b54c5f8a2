import { ApiError } from '@/lib/api/apiError';
import type { BackendClient } from '@/lib/api/backendClient';

export const NETWORK_ERROR = new ApiError(null, 'unreachable', 'Network Error');

async function rejectAsOffline(): Promise<never> {
  throw NETWORK_ERROR;
}

/** A client whose every request fails, as with no connection. */
export function createOfflineBackend(): BackendClient {
  return {
    requestCode: rejectAsOffline,
    verifyCode: rejectAsOffline,
    signOut: async () => {},
    hasToken: async () => false,
    getAccount: rejectAsOffline,
    updateAccount: rejectAsOffline,
    deleteAccount: rejectAsOffline,
    getListings: rejectAsOffline,
    putListing: rejectAsOffline,
    deleteListing: rejectAsOffline,
    getPhotos: rejectAsOffline,
    uploadPhoto: rejectAsOffline,
    deletePhoto: rejectAsOffline,
    proposeOperations: rejectAsOffline,
    searchSpecies: rejectAsOffline,
    subscribeToTokenExpiry: () => () => {},
    subscribeToLiveUpdates: () => () => {},
  };
}
