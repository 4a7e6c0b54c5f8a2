// PLACEHOLDER: its owner replaces this file.
import type { CloudFiles } from '@/lib/services/cloudFiles';
import type { FileStore } from '@/lib/services/files';

export function createBrowserCloudFiles(_documents: FileStore, _deviceName: string): CloudFiles {
  return {};
}
