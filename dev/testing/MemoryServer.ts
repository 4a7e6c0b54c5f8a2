import { createRandom } from '@/dev/sampleData/random';
import { ApiError } from '@/lib/api/apiError';
import type { BackendClient } from '@/lib/api/backendClient';
import type { Account, Listing, LiveEvent, RemotePhoto } from '@/lib/api/types';

import { createOfflineBackend, NETWORK_ERROR } from './offlineBackend';

export const SIGN_IN_CODE = '123456';

type RouteName = keyof BackendClient;

interface StoredAccount {
  account: Account;
  listings: Map<string, Listing>;
  photos: Map<string, RemotePhoto>;
}

/** The account, listing and photo routes in memory, with injectable faults. */
export class MemoryServer {
  isReachable = true;
  /** Routes that fail without taking effect. */
  errors: Partial<Record<RouteName, ApiError>> = {};
  /** Routes that take effect and then time out. */
  lostResponses = new Set<RouteName>();
  requests: { route: RouteName; time: number }[] = [];
  readonly liveListeners = new Set<(event: LiveEvent) => void>();
  private readonly accounts = new Map<string, StoredAccount>();
  private readonly generateId = createRandom(77).generateId;

  getAccount(email: string): StoredAccount {
    const shop = { shopName: '', contactLine: '', shopEnabled: false, shopUrl: null };
    const stored = this.accounts.get(email) ?? {
      account: { id: this.generateId(), email, ...shop },
      listings: new Map(),
      photos: new Map(),
    };
    this.accounts.set(email, stored);
    return stored;
  }

  listRequestTimes(route: RouteName): number[] {
    return this.requests.filter((request) => request.route === route).map(({ time }) => time);
  }

  private async respond<Result>(route: RouteName, handle: () => Result): Promise<Result> {
    this.requests.push({ route, time: Date.now() });
    const error = this.isReachable ? this.errors[route] : NETWORK_ERROR;
    if (error) throw error;
    const result = handle();
    if (this.lostResponses.has(route)) throw NETWORK_ERROR;
    return result;
  }

  private publishChange(groupId: string): void {
    this.liveListeners.forEach((listener) => listener({ type: 'listingChanged', groupId }));
  }

  /** One device's client, which holds that device's token. */
  createClient(): BackendClient {
    let signedInEmail: string | null = null;
    const expiryListeners = new Set<() => void>();

    const respondWithAccount = <Result>(
      route: RouteName,
      handle: (stored: StoredAccount) => Result
    ) =>
      this.respond(route, () => {
        if (!signedInEmail) throw new ApiError(401, 'invalid_token', 'token is missing');
        return handle(this.getAccount(signedInEmail));
      }).catch((error: ApiError) => {
        if (error.status === 401) {
          signedInEmail = null;
          expiryListeners.forEach((listener) => listener());
        }
        throw error;
      });

    return {
      ...createOfflineBackend(),
      requestCode: () => this.respond('requestCode', () => undefined),
      verifyCode: (email, code) =>
        this.respond('verifyCode', () => {
          if (code !== SIGN_IN_CODE) throw new ApiError(400, 'code_incorrect', 'code is incorrect');
          signedInEmail = email;
          return this.getAccount(email).account;
        }),
      signOut: async () => void (signedInEmail = null),
      hasToken: async () => signedInEmail !== null,
      getAccount: () => respondWithAccount('getAccount', ({ account }) => account),
      updateAccount: (update) =>
        respondWithAccount('updateAccount', (stored) => {
          const shopUrl = 'https://example.com/shop/garage';
          stored.account = { ...stored.account, ...update, shopUrl } as Account;
          return stored.account;
        }),
      deleteAccount: () =>
        respondWithAccount(
          'deleteAccount',
          ({ account }) => void this.accounts.delete(account.email)
        ),
      getListings: () =>
        respondWithAccount('getListings', ({ listings }) => [...listings.values()]),
      putListing: (groupId, input) =>
        respondWithAccount('putListing', ({ listings, photos }) => {
          const knownKeys = [...photos.values()].map((photo) => photo.remoteKey);
          if (input.photoKeys.some((key) => !knownKeys.includes(key))) {
            throw new ApiError(422, 'photo_key_unknown', 'photoKeys has an unknown key');
          }
          const listing = {
            ...input,
            saleQuantity: input.saleQuantity ?? null,
            groupId,
            remoteListingId: listings.get(groupId)?.remoteListingId ?? this.generateId(),
            updatedAt: new Date().toISOString(),
          };
          listings.set(groupId, listing);
          this.publishChange(groupId);
          return listing;
        }),
      deleteListing: (id) =>
        respondWithAccount('deleteListing', ({ listings }) => {
          const listing = [...listings.values()].find((item) => item.remoteListingId === id);
          if (listing && listings.delete(listing.groupId)) this.publishChange(listing.groupId);
        }),
      getPhotos: () => respondWithAccount('getPhotos', ({ photos }) => [...photos.values()]),
      uploadPhoto: (photoId) =>
        respondWithAccount('uploadPhoto', ({ photos }) => {
          const remoteKey = photos.get(photoId)?.remoteKey ?? this.generateId();
          const photo: RemotePhoto = { photoId, remoteKey, state: 'ready' };
          photos.set(photoId, photo);
          return photo;
        }),
      deletePhoto: (key) =>
        respondWithAccount('deletePhoto', ({ photos }) => {
          const photo = [...photos.values()].find((item) => item.remoteKey === key);
          if (photo) photos.delete(photo.photoId);
        }),
      subscribeToTokenExpiry(listener) {
        expiryListeners.add(listener);
        return () => expiryListeners.delete(listener);
      },
      subscribeToLiveUpdates: (listener) => {
        this.liveListeners.add(listener);
        return () => this.liveListeners.delete(listener);
      },
    };
  }
}
