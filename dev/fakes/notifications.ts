import type {
  NotificationPermission,
  NotificationService,
  ReminderNotification,
} from '@/lib/services/notifications';

const IOS_PENDING_LIMIT = 64;

export interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** What `permission` becomes when the prompt is displayed. */
  promptResult: NotificationPermission;
  promptCount: number;
  scheduled: Map<string, ReminderNotification>;
  delivered: Map<string, ReminderNotification>;
  /** Moves the scheduled notifications whose time has come to `delivered`. */
  deliverDueNotifications(): void;
  /** A tap with no subscriber is delivered on subscription, as after a cold start. */
  tapNotification(reminderId: string | null): void;
}

/** Displays nothing, and rejects more pending notifications than iOS keeps. */
export function createFakeNotifications(): FakeNotifications {
  const pendingTaps: (string | null)[] = [];
  let tapListener: ((reminderId: string | null) => void) | undefined;

  const fake: FakeNotifications = {
    permission: 'requestable',
    promptResult: 'granted',
    promptCount: 0,
    scheduled: new Map(),
    delivered: new Map(),
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'requestable') {
        fake.promptCount += 1;
        fake.permission = fake.promptResult;
      }
      return fake.permission;
    },
    listScheduledIds: async () => [...fake.scheduled.keys()],
    async scheduleNotification(notification) {
      if (fake.scheduled.size >= IOS_PENDING_LIMIT) {
        throw new Error(`pending notifications exceed ${IOS_PENDING_LIMIT}`);
      }
      fake.scheduled.set(notification.id, notification);
    },
    cancelNotification: async (id) => void fake.scheduled.delete(id),
    listDelivered: async () => [...fake.delivered.values()],
    dismissNotification: async (id) => void fake.delivered.delete(id),
    deliverDueNotifications() {
      for (const [id, notification] of fake.scheduled) {
        if (notification.date > new Date()) continue;
        fake.scheduled.delete(id);
        fake.delivered.set(id, notification);
      }
    },
    tapNotification(reminderId) {
      if (tapListener) tapListener(reminderId);
      else pendingTaps.push(reminderId);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      pendingTaps.splice(0).forEach((reminderId) => listener(reminderId));
      return () => (tapListener = undefined);
    },
  };
  return fake;
}
