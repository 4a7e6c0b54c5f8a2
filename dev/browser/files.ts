import { createStore, del, entries, set } from 'idb-keyval';

import { createMemoryFileStore, type MemoryFileStore } from '@/dev/fakes/memoryFiles';
import type { FilePicker } from '@/lib/services/files';

/** Files in IndexedDB, mirrored in memory so that `getUri` can be synchronous. */
export async function openBrowserFileStore(databaseName: string): Promise<MemoryFileStore> {
  const database = createStore(databaseName, 'files');
  const objectUrls = new WeakMap<Uint8Array, string>();
  return createMemoryFileStore(new Map(await entries<string, Uint8Array>(database)), {
    getUri(path, bytes) {
      if (!bytes) return `data:,missing-${path}`;
      const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes as BlobPart]));
      objectUrls.set(bytes, url);
      return url;
    },
    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    persist: (path, bytes) => (bytes ? set(path, bytes, database) : del(path, database)),
  });
}

/** Opens the browser's file dialog; resolves with no files when it is cancelled. */
export function chooseBrowserFiles(options: { accept?: string; multiple?: boolean } = {}) {
  return new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const [file] = await chooseBrowserFiles();
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readRange: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
};
