// PLACEHOLDER: its owner replaces this file.
import type { ImageService } from '@/lib/services/images';

export function createBrowserImages(): ImageService {
  return {};
}
