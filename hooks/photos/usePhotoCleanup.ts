// PLACEHOLDER: its owner replaces this file.
export function usePhotoCleanup(): void {}
