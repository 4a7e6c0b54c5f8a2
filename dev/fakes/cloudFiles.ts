// PLACEHOLDER: its owner replaces this file.
import type { CloudFiles } from '@/lib/services/cloudFiles';
import type { FileStore } from '@/lib/services/files';

export function createFakeCloudFiles(_documents: FileStore): CloudFiles {
  return {};
}
