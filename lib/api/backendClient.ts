import { create } from 'axios';

import type { SecureStorage } from '@/lib/services/secureStorage';

import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;

export type Species =
  paths['/species']['get']['responses'][200]['content']['application/json'][number];

export interface BackendClient {
  searchSpecies(query: string, signal?: AbortSignal): Promise<Species[]>;
}

export function createBackendClient(options: {
  apiUrl: string;
  secureStorage: SecureStorage;
}): BackendClient {
  const http = create({ baseURL: options.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    searchSpecies: async (query, signal) =>
      (await http.get<Species[]>('/species', { params: { q: query }, signal })).data,
  };
}
