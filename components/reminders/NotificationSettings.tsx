// PLACEHOLDER: its owner replaces this file.
export function NotificationSettings() {
  return null;
}
