// PLACEHOLDER: its owner replaces this file.
export function ListingStatusPill(_props: { groupId: string }) {
  return null;
}
