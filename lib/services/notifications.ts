/** `requestable`: not granted, and the OS still displays its prompt on request. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface ReminderNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
  /** Null when the notification is shared by several reminders. */
  reminderId: string | null;
}

export type DeliveredNotification = Pick<ReminderNotification, 'id' | 'date' | 'reminderId'>;

/** Local notifications. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** The notifications in the OS's notification center. `date` is the scheduled time. */
  listDelivered(): Promise<DeliveredNotification[]>;
  dismissNotification(id: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (reminderId: string | null) => void): () => void;
}
