// PLACEHOLDER: its owner replaces this file.
export function RecoveryScreen() {
  return null;
}
