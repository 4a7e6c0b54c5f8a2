import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { ReadableFile } from '@/lib/services/files';

import { BackupError } from './errors';
import { assertWithinLimit, MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from './limits';
import { createFileSource, type ByteSource } from './streams';

/*
 * fflate's own readers check no CRC, and either hold the whole archive in memory or cannot tell its
 * unpacked size in advance. This one reads the central directory, and uses fflate to inflate.
 */
const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const METHODS = { stored: 0, deflate: 8 };
const ENCRYPTED_FLAG = 1;
const MAX_DIRECTORY_BYTES = 32_000_000;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipEntry {
  name: string;
  size: number;
  /** Throws `BackupError` when the content does not match the entry's size and CRC. */
  source: ByteSource;
}

interface EntryHeader {
  name: string;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  offset: number;
}

function createDamageError(cause: string, entryName?: string): BackupError {
  return new BackupError('damaged', `ZIP ${entryName ?? 'archive'}: ${cause}`, entryName);
}

async function readView(file: ReadableFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) {
    throw createDamageError(`range ${offset}+${length} exceeds the size ${file.size}`);
  }
  const bytes = await file.readRange(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function isZipFile(file: ReadableFile): Promise<boolean> {
  return strFromU8(await file.readRange(0, 2), true) === 'PK';
}

async function readDirectory(file: ReadableFile) {
  const tailLength = Math.min(file.size, END_RECORD.length + END_RECORD.maxCommentLength);
  const tail = await readView(file, file.size - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const entryCount = tail.getUint16(offset + 10, true);
    const length = tail.getUint32(offset + 12, true);
    assertWithinLimit('ZIP entry count', entryCount, MAX_ENTRY_COUNT);
    assertWithinLimit('ZIP central directory size', length, MAX_DIRECTORY_BYTES);
    return { entryCount, view: await readView(file, tail.getUint32(offset + 16, true), length) };
  }
  throw createDamageError('no end of central directory record');
}

function parseHeaders(view: DataView, entryCount: number): EntryHeader[] {
  const headers: EntryHeader[] = [];
  let offset = 0;
  const readUint16 = (fieldOffset: number) => view.getUint16(offset + fieldOffset, true);
  const readUint32 = (fieldOffset: number) => view.getUint32(offset + fieldOffset, true);

  while (headers.length < entryCount) {
    const nameOffset = offset + DIRECTORY_HEADER.length;
    if (
      nameOffset > view.byteLength ||
      readUint32(0) !== DIRECTORY_HEADER.signature ||
      nameOffset + readUint16(28) > view.byteLength
    ) {
      throw createDamageError(`central directory header ${headers.length} is invalid`);
    }
    const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameOffset, readUint16(28));
    // Some Windows tools separate directories with backslashes.
    const name = strFromU8(nameBytes).replaceAll('\\', '/');
    const method = readUint16(10);
    if (UNSAFE_PATH_PATTERN.test(name)) {
      throw new BackupError('unsafePath', `ZIP entry ${name} points outside the archive`, name);
    }
    if (readUint16(8) & ENCRYPTED_FLAG || !Object.values(METHODS).includes(method)) {
      throw new BackupError('unsupportedZip', `ZIP entry ${name} is encrypted or uses ${method}`);
    }
    headers.push({
      name,
      method,
      crc: readUint32(16),
      packedSize: readUint32(20),
      size: readUint32(24),
      offset: readUint32(42),
    });
    offset = nameOffset + readUint16(28) + readUint16(30) + readUint16(32);
  }
  return headers;
}

async function findContentOffset(file: ReadableFile, header: EntryHeader): Promise<number> {
  const view = await readView(file, header.offset, LOCAL_HEADER.length);
  const offset =
    header.offset + LOCAL_HEADER.length + view.getUint16(26, true) + view.getUint16(28, true);
  if (view.getUint32(0, true) === LOCAL_HEADER.signature && offset + header.packedSize <= file.size)
    return offset;
  throw createDamageError(`local header at ${header.offset} is invalid`, header.name);
}

function createEntrySource(file: ReadableFile, header: EntryHeader): ByteSource {
  return async (sink) => {
    // fflate exposes its CRC-32 only through this class.
    const checksum = new ZipPassThrough(header.name);
    checksum.ondata = () => undefined;
    const inflatedChunks: Uint8Array[] = [];
    const inflater = new Inflate((chunk) => void inflatedChunks.push(chunk));

    function unpackChunk(packedChunk: Uint8Array): Uint8Array[] {
      if (header.method === METHODS.stored) return [packedChunk];
      try {
        inflater.push(packedChunk);
      } catch (error) {
        throw createDamageError(`inflate failed: ${String(error)}`, header.name);
      }
      return inflatedChunks.splice(0);
    }

    const offset = await findContentOffset(file, header);
    const readPackedChunks = createFileSource(file, offset, header.packedSize);
    await readPackedChunks(async (packedChunk) => {
      for (const chunk of unpackChunk(packedChunk)) {
        checksum.push(chunk);
        if (checksum.size > header.size) {
          throw createDamageError(`content exceeds the declared size ${header.size}`, header.name);
        }
        await sink(chunk);
      }
    });
    checksum.push(new Uint8Array(), true);
    if (checksum.size !== header.size || checksum.crc >>> 0 !== header.crc) {
      throw createDamageError('size or CRC mismatch', header.name);
    }
  };
}

/** Lists an archive's entries, having checked their paths and sizes. Nothing is unpacked yet. */
export async function openZip(file: ReadableFile): Promise<ZipEntry[]> {
  assertWithinLimit('ZIP size', file.size, MAX_ARCHIVE_BYTES);
  const { view, entryCount } = await readDirectory(file);
  const headers = parseHeaders(view, entryCount);
  const unpackedSize = headers.reduce((sum, header) => sum + header.size, 0);
  assertWithinLimit('ZIP unpacked size', unpackedSize, MAX_ARCHIVE_BYTES);
  return headers.map((header) => ({
    name: header.name,
    size: header.size,
    source: createEntrySource(file, header),
  }));
}
