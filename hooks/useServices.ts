import type { Services } from '@/lib/services/services';

import { useRuntime } from './useRuntime';

export function useServices(): Services {
  return useRuntime().services;
}
