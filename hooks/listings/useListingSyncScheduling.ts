// PLACEHOLDER: its owner replaces this file.
export function useListingSyncScheduling(): void {}
