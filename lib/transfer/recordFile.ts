import { z } from 'zod';

import type { RecordTable } from '@/lib/domain/recordTable';
import { hasSameContent } from '@/lib/domain/restore';
import {
  RECORD_SCHEMAS,
  type BaseRecord,
  type RecordOf,
  type RecordType,
} from '@/lib/domain/schemas';
import { SCHEMA_VERSION } from '@/lib/store/migrations';
import { createBackgroundSlicer } from '@/lib/utils/scheduling';

/*
 * A record file is one JSON document that holds all records of one type, tombstones included. The
 * header, each record and the footer take one line each, so that it is written and read in parts:
 *
 *   {"format":"shoalbook-records","version":1,"recordType":"room","recordCount":2,"records":[
 *   {"id":…},
 *   {"id":…}
 *   ]}
 */
const RECORD_FILE_VERSION = SCHEMA_VERSION;

const FORMAT_NAME = 'shoalbook-records';
const FOOTER = ']}';
const CHUNK_LENGTH = 64 * 1024;
/** Far above the longest valid record; it bounds the memory that a foreign file can take. */
const MAX_LINE_LENGTH = 1024 * 1024;
/** Every version of the format starts like this, whatever follows. */
const VERSION_PATTERN = new RegExp(`^\\{"format":"${FORMAT_NAME}","version":(\\d+),`);

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(RECORD_FILE_VERSION),
  recordType: z.string(),
  recordCount: z.int().min(0),
});

export class RecordFileError extends Error {
  override name = 'RecordFileError';

  constructor(
    readonly reason: 'truncated' | 'invalid' | 'newerVersion',
    message: string
  ) {
    super(message);
  }
}

/** Passes the file's text to `writeChunk` in parts of about 64 KB, yielding between them. */
export async function writeRecordFile<Type extends RecordType>(
  type: Type,
  table: RecordTable<RecordOf<Type>>,
  writeChunk: (text: string) => void | Promise<void>
): Promise<void> {
  const yieldIfDue = createBackgroundSlicer();
  const header = {
    format: FORMAT_NAME,
    version: RECORD_FILE_VERSION,
    recordType: type,
    recordCount: table.size,
    records: [],
  };
  let chunk = JSON.stringify(header).slice(0, -FOOTER.length);
  let separator = '\n';
  for (const shard of table.shards) {
    for (const record of shard.values()) {
      chunk += separator + JSON.stringify(record);
      separator = ',\n';
      if (chunk.length < CHUNK_LENGTH) continue;
      await writeChunk(chunk);
      chunk = '';
      await yieldIfDue();
    }
  }
  await writeChunk(`${chunk}\n${FOOTER}\n`);
}

export async function serializeRecordFile<Type extends RecordType>(
  type: Type,
  table: RecordTable<RecordOf<Type>>
): Promise<string> {
  const yieldIfDue = createBackgroundSlicer();
  const chunks: string[] = [];
  await writeRecordFile(type, table, (chunk) => void chunks.push(chunk));
  const text = chunks.join('');
  // The join and the caller's write are each one long block, so a touch gets its turn between them.
  await yieldIfDue();
  return text;
}

export interface RecordFileParser<Type extends RecordType> {
  /** Takes the next part of the text, split anywhere. Await each call before the next. */
  push(text: string): Promise<void>;
  finish(): RecordOf<Type>[];
}

/**
 * Creates a parser whose methods throw `RecordFileError`. A record that equals its entry in
 * `knownRecords` skips validation, and is returned as that same object.
 */
export function createRecordFileParser<Type extends RecordType>(
  type: Type,
  knownRecords?: RecordTable<RecordOf<Type>>
): RecordFileParser<Type> {
  const yieldIfDue = createBackgroundSlicer();
  const records: RecordOf<Type>[] = [];
  let expectedCount: number | undefined;
  let hasFooter = false;
  let lineNumber = 0;
  let partialLine = '';

  const createInvalidError = (cause: string) =>
    new RecordFileError('invalid', `${type} file, line ${lineNumber}: ${cause}`);

  function parseJson(text: string): unknown {
    try {
      return JSON.parse(text);
    } catch {
      throw createInvalidError('not JSON');
    }
  }

  function assertSupportedVersion(firstLine: string): void {
    const version = Number(VERSION_PATTERN.exec(firstLine)?.[1]);
    if (version > RECORD_FILE_VERSION) {
      const message = `${type} file version ${version} exceeds ${RECORD_FILE_VERSION}`;
      throw new RecordFileError('newerVersion', message);
    }
  }

  function parseHeader(line: string): number {
    const header = headerSchema.safeParse(parseJson(line + FOOTER)).data;
    if (header?.recordType !== type) throw createInvalidError(`not a header for ${type}`);
    return header.recordCount;
  }

  function parseRecord(json: string): RecordOf<Type> {
    const value = parseJson(json) as BaseRecord;
    const known = typeof value?.id === 'string' ? knownRecords?.get(value.id) : undefined;
    if (known && known.updatedAt === value.updatedAt && hasSameContent(known, value)) return known;
    const result = RECORD_SCHEMAS[type].safeParse(value);
    if (result.success) return result.data as RecordOf<Type>;
    const [issue] = result.error.issues;
    throw createInvalidError(`${issue?.path.join('.')}: ${issue?.message}`);
  }

  function parseLine(line: string): void {
    lineNumber += 1;
    if (expectedCount === undefined) expectedCount = parseHeader(line);
    else if (hasFooter) throw createInvalidError('text follows the footer');
    else if (line === FOOTER) hasFooter = true;
    else records.push(parseRecord(line.endsWith(',') ? line.slice(0, -1) : line));
  }

  return {
    async push(text) {
      for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH / 4) {
        const buffer = partialLine + text.slice(offset, offset + CHUNK_LENGTH / 4);
        if (lineNumber === 0) assertSupportedVersion(buffer);
        const lines = buffer.split('\n');
        partialLine = lines.pop() ?? '';
        lines.forEach(parseLine);
        if (partialLine.length > MAX_LINE_LENGTH) {
          throw createInvalidError(`next line exceeds ${MAX_LINE_LENGTH} characters`);
        }
        await yieldIfDue();
      }
    },
    finish() {
      if (partialLine === FOOTER || (hasFooter && partialLine !== '')) parseLine(partialLine);
      if (!hasFooter) {
        throw new RecordFileError('truncated', `${type} file ends after line ${lineNumber}`);
      }
      if (records.length !== expectedCount) {
        throw createInvalidError(`${records.length} records, but recordCount is ${expectedCount}`);
      }
      return records;
    },
  };
}

/** Parses and validates a whole file in time slices. Throws `RecordFileError`. */
export async function parseRecordFile<Type extends RecordType>(
  type: Type,
  text: string,
  knownRecords?: RecordTable<RecordOf<Type>>
): Promise<RecordOf<Type>[]> {
  const parser = createRecordFileParser(type, knownRecords);
  await parser.push(text);
  return parser.finish();
}
