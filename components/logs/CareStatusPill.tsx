// PLACEHOLDER: its owner replaces this file.
export function CareStatusPill(_props: { tankId: string }) {
  return null;
}
