// PLACEHOLDER: its owner replaces this file.
export function SpreadsheetSettings() {
  return null;
}
