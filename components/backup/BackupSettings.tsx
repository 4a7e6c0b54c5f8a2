// PLACEHOLDER: its owner replaces this file.
export function BackupSettings() {
  return null;
}
