// PLACEHOLDER: its owner replaces this file.
export function CloudSyncBanner() {
  return null;
}
