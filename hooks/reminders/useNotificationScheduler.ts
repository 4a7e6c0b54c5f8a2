import { createInstanceHook } from '@/hooks/useRuntime';
import { createNotificationScheduler } from '@/lib/sync/notificationScheduler';

export const useNotificationScheduler = createInstanceHook(createNotificationScheduler);
