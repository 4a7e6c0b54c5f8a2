import { StorageWriteError } from '@/lib/store/errors';

export type BackupErrorReason =
  | 'notBackup'
  | 'severalBackups'
  | 'damaged'
  | 'invalidRecord'
  | 'unsafePath'
  | 'unsupportedZip'
  | 'newerVersion'
  | 'tooLarge';

/** A backup or snapshot that cannot be read or written. `message` is technical. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    /** The ZIP entry or JSON path at fault, such as `tanks[3].name`. */
    readonly location?: string
  ) {
    super(message);
  }
}

/** The records changed after the preview, so going back would remove more than it showed. */
export class OutdatedPreviewError extends Error {
  override name = 'OutdatedPreviewError';
}

/** Runs a file write, and reports its failure as a `StorageWriteError`. */
export async function guardWrite<Result>(path: string, write: () => Promise<Result>) {
  try {
    return await write();
  } catch (cause) {
    throw new StorageWriteError(`write failed for ${path}`, { cause });
  }
}
