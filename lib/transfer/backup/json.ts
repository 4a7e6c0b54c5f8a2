import { strToU8 } from 'fflate';

import type { RecordTable } from '@/lib/domain/recordTable';
import type { BaseRecord } from '@/lib/domain/schemas';
import {
  ignoreProgress,
  runInSlices,
  scaleProgress,
  type ProgressListener,
  type SlicedTask,
} from '@/lib/domain/slicedTask';

import { BackupError } from './errors';
import { assertWithinLimit, MAX_JSON_BYTES } from './limits';
import { parseJson } from './parseJson';
import type { ByteSource } from './streams';

const CHUNK_LENGTH = 32 * 1024;

export function createTextSource(text: string): ByteSource {
  return (sink) => sink(strToU8(text));
}

/** Streams a table as a JSON array with one record per line. */
export function createJsonArraySource<Item extends BaseRecord>(
  table: RecordTable<Item>,
  toJsonValue: (record: Item) => object = (record) => record
): ByteSource {
  return async (sink) => {
    let text = '[';
    let separator = '\n';
    for (const shard of table.shards) {
      for (const record of shard.values()) {
        text += separator + JSON.stringify(toJsonValue(record));
        separator = ',\n';
        if (text.length < CHUNK_LENGTH) continue;
        await sink(strToU8(text));
        text = '';
      }
    }
    await sink(strToU8(`${text}\n]`));
  };
}

function* parseDocument(name: string, text: string): SlicedTask<unknown> {
  try {
    return yield* parseJson(text);
  } catch {
    throw new BackupError('damaged', `${name} is not valid JSON`);
  }
}

/** Parses UTF-8 JSON, with or without a byte order mark. */
export async function readJson(
  { name, size, source }: { name: string; size: number; source: ByteSource },
  onProgress: ProgressListener = ignoreProgress
): Promise<unknown> {
  assertWithinLimit(`${name} size`, size, MAX_JSON_BYTES);
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let byteCount = 0;
  await source(async (chunk) => {
    parts.push(decoder.decode(chunk, { stream: true }));
    byteCount += chunk.length;
    onProgress(byteCount / size / 2);
  });
  const task = parseDocument(name, parts.splice(0).join(''));
  return runInSlices(task, scaleProgress(onProgress, 0.5, 1));
}
