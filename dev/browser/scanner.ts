// PLACEHOLDER: its owner replaces this file.
import type { Scanner } from '@/lib/services/scanner';

export function createBrowserScanner(): Scanner {
  return {};
}
