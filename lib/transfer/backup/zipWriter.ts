import { Zip, ZipDeflate } from 'fflate';

import { assertWithinLimit, MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from './limits';
import type { ByteSource } from './streams';

export interface ZipInput {
  name: string;
  source: ByteSource;
  /** True for content that deflate cannot shrink, such as JPEG. */
  isCompressed?: boolean;
}

/** Streams a ZIP archive, holding one chunk in memory. It keeps the limits of `openZip`. */
export function createZipSource(inputs: readonly ZipInput[]): ByteSource {
  return async (sink) => {
    assertWithinLimit('ZIP entry count', inputs.length, MAX_ENTRY_COUNT);
    const pendingChunks: Uint8Array[] = [];
    let unpackedSize = 0;
    let packedSize = 0;
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      pendingChunks.push(chunk);
    });

    async function flushChunks(): Promise<void> {
      for (const chunk of pendingChunks.splice(0)) {
        packedSize += chunk.length;
        assertWithinLimit('ZIP size', Math.max(packedSize, unpackedSize), MAX_ARCHIVE_BYTES);
        await sink(chunk);
      }
    }

    for (const { name, source, isCompressed } of inputs) {
      // Level 0 instead of the stored method, which streaming readers reject without a known size.
      const entry = new ZipDeflate(name, { level: isCompressed ? 0 : 1 });
      zip.add(entry);
      await source((chunk) => {
        unpackedSize += chunk.length;
        entry.push(chunk);
        return flushChunks();
      });
      entry.push(new Uint8Array(), true);
    }
    zip.end();
    await flushChunks();
  };
}
