// PLACEHOLDER
export function MoreScreen() {
  return null;
}
