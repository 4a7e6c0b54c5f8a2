// PLACEHOLDER: its owner replaces this file.
export function TankPhotosTab(_props: { tankId: string }) {
  return null;
}
