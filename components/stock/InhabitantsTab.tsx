// PLACEHOLDER: its owner replaces this file.
export function InhabitantsTab(_props: { tankId: string }) {
  return null;
}
