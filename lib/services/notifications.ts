// PLACEHOLDER: its owner replaces this file.
export type NotificationService = object;
