// PLACEHOLDER: its owner replaces this file.
export function OverdueBanner() {
  return null;
}
