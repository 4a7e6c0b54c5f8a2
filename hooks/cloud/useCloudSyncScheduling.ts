// PLACEHOLDER: its owner replaces this file.
export function useCloudSyncScheduling(): void {}
