import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePicker, FileStore, FileWriter, ReadableFile } from '@/lib/services/files';

/** The cache subdirectory into which expo-document-picker copies each picked file. */
const PICKER_DIRECTORY = 'DocumentPicker';

function createReadableFile(file: File, name: string): ReadableFile {
  if (!file.exists) throw new Error(`no file at ${file.uri}`);
  return {
    name,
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
}

export function createFileStore(root: Directory): FileStore {
  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  async function openWriter(path: string): Promise<FileWriter> {
    const file = prepareDestination(path);
    // iOS opens only a file that exists, and neither platform truncates it in this mode.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (chunk) => handle.writeBytes(chunk),
      close: async () => handle.close(),
    };
  }

  return {
    getUri: (path) => new File(root, path).uri,
    exists: async (path) => Paths.info(Paths.join(root, path)).exists,
    async listNames(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readBytes: async (path) => new File(root, path).bytes(),
    async openReader(path) {
      const file = new File(root, path);
      return createReadableFile(file, file.name);
    },
    // On Android, `File.write` ignores a short write on a full disk; a handle retries and throws.
    async writeBytes(path, bytes) {
      const writer = await openWriter(path);
      try {
        await writer.write(bytes);
      } finally {
        await writer.close();
      }
    },
    openWriter,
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
    // The picker never removes its copies, and a backup can take gigabytes.
    await createFileStore(Paths.cache).remove(PICKER_DIRECTORY);
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? createReadableFile(new File(asset.uri), asset.name) : null;
  },
};
