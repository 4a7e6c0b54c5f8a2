// PLACEHOLDER: its owner replaces this file.
export function SnapshotOffer() {
  return null;
}
