// PLACEHOLDER: its owner replaces this file.
import type { NotificationService } from '@/lib/services/notifications';

export function createFakeNotifications(): NotificationService {
  return {};
}
