// PLACEHOLDER: its owner replaces this file.
export function PhotoStrip(_props: { ownerType: 'tank' | 'stock' | 'log'; ownerId: string }) {
  return null;
}
