import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePicker, FileStore } from '@/lib/services/files';

export function createFileStore(root: Directory): FileStore {
  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => new File(root, path).uri,
    exists: async (path) => Paths.info(Paths.join(root, path)).exists,
    async listNames(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readBytes: async (path) => new File(root, path).bytes(),
    async writeBytes(path, bytes) {
      const file = prepareDestination(path);
      file.create({ overwrite: true });
      file.write(bytes);
    },
    async openWriter(path) {
      const file = prepareDestination(path);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (chunk) => handle.writeBytes(chunk),
        close: async () => handle.close(),
      };
    },
    copyFromUri: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    move: async (sourcePath, destinationPath) =>
      new File(root, sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    async remove(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (exists) (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
    },
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      async readRange(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },
};
