import { createInstanceHook } from '@/hooks/useRuntime';
import { createCloudSync } from '@/lib/sync/cloud/cloudSync';

export const useCloudSync = createInstanceHook(createCloudSync);
