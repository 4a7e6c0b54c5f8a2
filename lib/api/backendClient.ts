import { create } from 'axios';

import type { SecureStorage } from '@/lib/services/secureStorage';

import type { components, paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;

export type Species =
  paths['/species']['get']['responses'][200]['content']['application/json'][number];

export type AssistantRequest = components['schemas']['AssistantRequest'];
export type AssistantResponse = components['schemas']['AssistantResponse'];

export interface BackendClient {
  proposeOperations(request: AssistantRequest): Promise<AssistantResponse>;
  searchSpecies(query: string, signal?: AbortSignal): Promise<Species[]>;
}

export function createBackendClient(options: {
  apiUrl: string;
  secureStorage: SecureStorage;
}): BackendClient {
  const http = create({ baseURL: options.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    proposeOperations: async (request) =>
      (await http.post<AssistantResponse>('/assistant', request)).data,
    searchSpecies: async (query, signal) =>
      (await http.get<Species[]>('/species', { params: { q: query }, signal })).data,
  };
}
