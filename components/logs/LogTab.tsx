// PLACEHOLDER: its owner replaces this file.
export function LogTab(_props: { tankId: string }) {
  return null;
}
