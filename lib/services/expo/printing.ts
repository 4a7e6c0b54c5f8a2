// PLACEHOLDER: its owner replaces this file.
import type { Printing } from '@/lib/services/printing';

export function createPrinting(): Printing {
  return {};
}
