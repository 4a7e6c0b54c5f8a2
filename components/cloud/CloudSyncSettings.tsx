// PLACEHOLDER: its owner replaces this file.
export function CloudSyncSettings() {
  return null;
}
