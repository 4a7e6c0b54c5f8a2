// PLACEHOLDER: its owner replaces this file.
export function RemindersScreen() {
  return null;
}
