import { BackupError } from './errors';

/** Packed or unpacked. ZIP without the ZIP64 extension ends at 2^32 bytes and 65,535 entries. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
export const MAX_ENTRY_COUNT = 65_000;
/** A JSON document is parsed as one string, and Hermes limits a string to 256 MiB. */
export const MAX_JSON_BYTES = 200_000_000;
export const MAX_PHOTO_BYTES = 30_000_000;

export function assertWithinLimit(subject: string, value: number, limit: number): void {
  if (value > limit) throw new BackupError('tooLarge', `${subject} ${value} exceeds ${limit}`);
}
