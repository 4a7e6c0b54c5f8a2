// PLACEHOLDER: its owner replaces this file.
export function useSnapshotScheduling(): void {}
