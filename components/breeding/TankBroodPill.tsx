// PLACEHOLDER: its owner replaces this file.
export function TankBroodPill(_props: { tankId: string }) {
  return null;
}
