// PLACEHOLDER: its owner replaces this file.
import type { NotificationService } from '@/lib/services/notifications';

export function createNotificationService(): NotificationService {
  return {};
}
