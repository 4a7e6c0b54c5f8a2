import { Buffer } from 'buffer';

import type { ReadableFile } from '@/lib/services/files';

import { MAX_FILE_BYTES, SpreadsheetError } from './errors';

/** ZIP (.xlsx, .numbers, .ods) and OLE (.xls). */
const WORKBOOK_SIGNATURE = /^(?:504b0304|d0cf11e0)/;
const WORKBOOK_EXTENSION = /\.(?:xlsx|xlsm|xlsb|numbers|ods)$/i;
const OTHER_FORMAT = /^\s*(?:%PDF|\{\\rtf|<[?!a-z]|\[?\s*\{\s*")|[\0-\x08]/i;
/** Bytes 0x80 to 0x9F, the only ones where Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

/** Uses `Buffer`, because the `TextDecoder` that Expo gives Hermes decodes only UTF-8. */
function decodeText(bytes: Buffer): string {
  const mark = bytes.toString('hex', 0, 2);
  if (mark === 'fffe' || bytes[1] === 0) return bytes.toString('utf16le');
  if (mark === 'feff' || bytes[0] === 0) {
    return Buffer.from(bytes.subarray(0, bytes.length - (bytes.length % 2)))
      .swap16()
      .toString('utf16le');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    if (mark === 'efbb') return bytes.toString('utf8');
    return bytes
      .toString('latin1')
      .replace(/[\x80-\x9f]/g, (byte) => WINDOWS_1252_CHARACTERS.charAt(byte.charCodeAt(0) - 0x80));
  }
}

export function assertWithinSizeLimit(size: number): void {
  if (size > MAX_FILE_BYTES) {
    throw new SpreadsheetError('tooLarge', `size ${size} exceeds ${MAX_FILE_BYTES} bytes`);
  }
}

/** Reads a UTF-8, UTF-16 or Windows-1252 file. */
export async function readText(file: ReadableFile): Promise<string> {
  if (WORKBOOK_EXTENSION.test(file.name)) {
    throw new SpreadsheetError('workbook', `${file.name} has a workbook extension`);
  }
  assertWithinSizeLimit(file.size);
  const bytes = Buffer.from(await file.readRange(0, file.size));
  if (WORKBOOK_SIGNATURE.test(bytes.toString('hex', 0, 4))) {
    throw new SpreadsheetError('workbook', `${file.name} has a ZIP or OLE signature`);
  }
  const text = decodeText(bytes);
  if (OTHER_FORMAT.test(text.slice(0, 1024))) {
    throw new SpreadsheetError('notText', `${file.name} is not delimited text`);
  }
  return text;
}
