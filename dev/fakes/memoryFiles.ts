import { Buffer } from 'buffer';

import type { FileStore, ReadableFile } from '@/lib/services/files';

export interface MemoryFileStore extends FileStore {
  files: Map<string, Uint8Array>;
  /** While true, every write fails, as on a full disk. */
  isFull: boolean;
}

/** How a memory file store forms and resolves URIs, and where it persists its files. */
export interface FileBacking {
  getUri(path: string, bytes: Uint8Array | undefined): string;
  readUri(uri: string): Promise<Uint8Array>;
  /** `bytes` is undefined for a removed file. */
  persist(path: string, bytes: Uint8Array | undefined): Promise<void>;
}

const bytesByUri = new Map<string, Uint8Array | undefined>();
let directoryCount = 0;

/** Each backing has its own root URI, as each install has its own document directory. */
function createMemoryBacking(): FileBacking {
  const rootUri = `memory://${++directoryCount}/`;
  return {
    getUri(path, bytes) {
      bytesByUri.set(rootUri + path, bytes);
      return rootUri + path;
    },
    async readUri(uri) {
      const bytes = bytesByUri.get(uri);
      if (!bytes) throw new Error(`no file at ${uri}`);
      return bytes;
    },
    persist: async (path, bytes) => void bytesByUri.set(rootUri + path, bytes),
  };
}

export function createMemoryFileStore(
  files = new Map<string, Uint8Array>(),
  backing = createMemoryBacking()
): MemoryFileStore {
  const listPathsUnder = (path: string) =>
    [...files.keys()].filter((candidate) => candidate === path || candidate.startsWith(`${path}/`));

  const store: MemoryFileStore = {
    files,
    isFull: false,
    getUri: (path) => backing.getUri(path, files.get(path)),
    exists: async (path) => files.has(path) || listPathsUnder(path).length > 0,
    listNames: async (directoryPath) => [
      ...new Set(
        listPathsUnder(directoryPath).map(
          (path) => path.slice(directoryPath.length + 1).split('/')[0] ?? ''
        )
      ),
    ],
    async readBytes(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`no file at ${path}`);
      return bytes;
    },
    openReader: async (path) =>
      createReadableFile(path.slice(path.lastIndexOf('/') + 1), await store.readBytes(path)),
    async writeBytes(path, bytes) {
      if (store.isFull) throw new Error(`no space left on device for ${path}`);
      files.set(path, bytes);
      await backing.persist(path, bytes);
    },
    async openWriter(path) {
      const chunks: Uint8Array[] = [];
      await store.writeBytes(path, new Uint8Array());
      return {
        async write(chunk) {
          if (store.isFull) throw new Error(`no space left on device for ${path}`);
          chunks.push(chunk.slice());
        },
        close: () => store.writeBytes(path, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    copyFromUri: async (sourceUri, path) =>
      store.writeBytes(path, await backing.readUri(sourceUri)),
    async move(sourcePath, destinationPath) {
      await store.writeBytes(destinationPath, await store.readBytes(sourcePath));
      await store.remove(sourcePath);
    },
    async remove(path) {
      for (const filePath of listPathsUnder(path)) {
        files.delete(filePath);
        await backing.persist(filePath, undefined);
      }
    },
  };
  return store;
}

export function createReadableFile(name: string, bytes: Uint8Array): ReadableFile {
  return {
    name,
    size: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  };
}
