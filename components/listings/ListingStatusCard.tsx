// PLACEHOLDER: its owner replaces this file.
export function ListingStatusCard(_props: { groupId: string }) {
  return null;
}
