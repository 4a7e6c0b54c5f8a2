import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import type { SecureStorage } from '@/lib/services/secureStorage';

import { isUnauthorized, toApiError } from './apiError';
import { openLiveConnection } from './liveUpdates';
import type { components, paths } from './schema.generated';
import { createTokenStore } from './tokenStore';
import type {
  Account,
  AccountToken,
  AccountUpdate,
  Listing,
  ListingInput,
  LiveEvent,
  RemotePhoto,
} from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export type Species =
  paths['/species']['get']['responses'][200]['content']['application/json'][number];

export type AssistantRequest = components['schemas']['AssistantRequest'];
export type AssistantResponse = components['schemas']['AssistantResponse'];

/** A failed request rejects with `ApiError`. Any 401 clears the token. */
export interface BackendClient {
  requestCode(email: string): Promise<void>;
  /** Stores the token. */
  verifyCode(email: string, code: string): Promise<Account>;
  /** Clears the token, and asks the server to revoke it without waiting for the response. */
  signOut(): Promise<void>;
  hasToken(): Promise<boolean>;
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
  /** Also clears the token. */
  deleteAccount(): Promise<void>;
  getListings(): Promise<Listing[]>;
  putListing(groupId: string, listing: ListingInput): Promise<Listing>;
  deleteListing(remoteListingId: string): Promise<void>;
  getPhotos(): Promise<RemotePhoto[]>;
  uploadPhoto(photoId: string, fileUri: string): Promise<RemotePhoto>;
  deletePhoto(remoteKey: string): Promise<void>;
  proposeOperations(request: AssistantRequest): Promise<AssistantResponse>;
  searchSpecies(query: string, signal?: AbortSignal): Promise<Species[]>;
  subscribeToTokenExpiry(listener: () => void): () => void;
  /** Holds a connection open until the returned function is called. */
  subscribeToLiveUpdates(listener: (event: LiveEvent) => void): () => void;
}

interface BackendClientOptions {
  apiUrl: string;
  secureStorage: SecureStorage;
  /** Returns the value that the platform's `FormData` sends as the JPEG at `fileUri`. */
  createFilePart: (fileUri: string) => Promise<Blob>;
}

/** One unpaired surrogate, such as half an emoji, makes the server reject a whole JSON body. */
function replaceUnpairedSurrogates<Body>(body: Body): Body {
  const replaceValue = (_key: string, value: unknown) =>
    typeof value === 'string' ? value.replace(/[\ud800-\udfff]/gu, '\ufffd') : value;
  return JSON.parse(JSON.stringify(body, replaceValue));
}

export function createBackendClient(options: BackendClientOptions): BackendClient {
  const { apiUrl, secureStorage, createFilePart } = options;
  const http = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const tokenStore = createTokenStore(secureStorage);

  async function sendWithToken<Body>(config: AxiosRequestConfig, token: string | null) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return (await http.request<Body>({ ...config, headers })).data;
    } catch (error) {
      throw isAxiosError(error) && !isCancel(error) ? toApiError(error) : error;
    }
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const token = await tokenStore.getToken();
    try {
      return await sendWithToken<Body>(config, token);
    } catch (error) {
      if (isUnauthorized(error)) await tokenStore.expireToken(token);
      throw error;
    }
  }

  /** For routes that need no account: a stale token must not fail them. */
  async function sendOpenRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return await sendRequest<Body>(config);
    } catch (error) {
      if (isUnauthorized(error)) return sendWithToken<Body>(config, null);
      throw error;
    }
  }

  return {
    requestCode: (email) => sendOpenRequest({ method: 'POST', url: '/auth/code', data: { email } }),
    async verifyCode(email, code) {
      const config = { method: 'POST', url: '/auth/verify', data: { email, code } };
      const { token, account } = await sendOpenRequest<AccountToken>(config);
      await tokenStore.saveToken(token);
      return account;
    },
    async signOut() {
      const token = await tokenStore.getToken();
      if (!token) return;
      await tokenStore.clearToken();
      // Signing out works offline. A token that is not revoked expires on the server.
      sendWithToken({ method: 'DELETE', url: '/auth/session' }, token).catch(() => undefined);
    },
    hasToken: async () => (await tokenStore.getToken()) !== null,
    getAccount: () => sendRequest({ url: '/account' }),
    updateAccount: (update) =>
      sendRequest({ method: 'PATCH', url: '/account', data: replaceUnpairedSurrogates(update) }),
    async deleteAccount() {
      await sendRequest({ method: 'DELETE', url: '/account' });
      await tokenStore.clearToken();
    },
    getListings: () => sendRequest({ url: '/listings' }),
    putListing: (groupId, data) =>
      sendRequest({ method: 'PUT', url: `/listings/${groupId}`, data }),
    deleteListing: (remoteListingId) =>
      sendRequest({ method: 'DELETE', url: `/listings/${remoteListingId}` }),
    getPhotos: () => sendRequest({ url: '/photos' }),
    async uploadPhoto(photoId, fileUri) {
      const data = new FormData();
      data.append('photoId', photoId);
      data.append('file', await createFilePart(fileUri));
      return sendRequest({ method: 'POST', url: '/photos', data, timeout: UPLOAD_TIMEOUT_MS });
    },
    deletePhoto: (remoteKey) => sendRequest({ method: 'DELETE', url: `/photos/${remoteKey}` }),
    proposeOperations: (request) =>
      sendOpenRequest({
        method: 'POST',
        url: '/assistant',
        data: replaceUnpairedSurrogates(request),
      }),
    searchSpecies: (query, signal) =>
      sendOpenRequest({ url: '/species', params: { q: query }, signal }),
    subscribeToTokenExpiry: tokenStore.subscribeToExpiry,
    subscribeToLiveUpdates: (listener) => openLiveConnection(apiUrl, tokenStore.getToken, listener),
  };
}
