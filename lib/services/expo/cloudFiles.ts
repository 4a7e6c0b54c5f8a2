// PLACEHOLDER: its owner replaces this file.
import type { CloudFiles } from '@/lib/services/cloudFiles';

export function createCloudFiles(): CloudFiles {
  return {};
}
