// PLACEHOLDER: its owner replaces this file.
export function useOverdueCount(): number {
  return 0;
}
