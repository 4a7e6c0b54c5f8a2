import type { FileStore, ReadableFile } from '@/lib/services/files';
import { createBackgroundSlicer } from '@/lib/utils/scheduling';

import { guardWrite } from './errors';

const CHUNK_BYTES = 32 * 1024;

export type ByteSink = (chunk: Uint8Array) => Promise<void>;

/** Passes its bytes to `sink` in order, and resolves after the last chunk. */
export type ByteSource = (sink: ByteSink) => Promise<void>;

export function createFileSource(file: ReadableFile, start = 0, length = file.size): ByteSource {
  return async (sink) => {
    const yieldIfDue = createBackgroundSlicer();
    for (let offset = 0; offset < length; offset += CHUNK_BYTES) {
      await sink(await file.readRange(start + offset, Math.min(CHUNK_BYTES, length - offset)));
      await yieldIfDue();
    }
  };
}

/**
 * Writes to `temporaryPath` in time slices and then renames it, so that `path` is either whole or
 * absent.
 */
export async function writeFileAtomically(
  files: FileStore,
  { path, temporaryPath }: { path: string; temporaryPath: string },
  source: ByteSource
): Promise<void> {
  const yieldIfDue = createBackgroundSlicer();
  try {
    const writer = await guardWrite(path, () => files.openWriter(temporaryPath));
    try {
      await source(async (chunk) => {
        await guardWrite(path, () => writer.write(chunk));
        await yieldIfDue();
      });
    } finally {
      await guardWrite(path, () => writer.close());
    }
    await guardWrite(path, () => files.move(temporaryPath, path));
  } catch (error) {
    // The next write replaces a temporary file that cannot be removed now.
    await files.remove(temporaryPath).catch(() => undefined);
    throw error;
  }
}
