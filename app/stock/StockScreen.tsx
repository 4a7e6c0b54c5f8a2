// PLACEHOLDER: its owner replaces this file.
export function StockScreen() {
  return null;
}
