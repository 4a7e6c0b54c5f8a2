// PLACEHOLDER: its owner replaces this file.
export function useNotificationScheduling(): void {}
