// PLACEHOLDER
export function RoomsScreen() {
  return null;
}
