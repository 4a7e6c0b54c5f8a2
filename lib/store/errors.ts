/** A storage write failed, and nothing of it was stored. */
export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

/** The stored records cannot be opened, so nothing may be written over them. */
export class StorageOpenError extends Error {
  override name = 'StorageOpenError';

  constructor(
    readonly reason: 'unreadable' | 'newerVersion' | 'migrationFailed',
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}
