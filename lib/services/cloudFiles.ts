export type CloudAvailability = 'available' | 'signedOut' | 'unsupported';

/** A file could not be written to the iCloud container, which in practice means lack of space. */
export class CloudWriteError extends Error {
  override name = 'CloudWriteError';
}

/**
 * This device's copy of the app's iCloud container, which the OS uploads and downloads on its own
 * schedule. Paths are relative to the container. Writes throw `CloudWriteError`.
 */
export interface CloudFiles {
  getAvailability(): Promise<CloudAvailability>;
  /** The entries of a directory, downloaded or not; empty when it does not exist. */
  listNames(directoryPath: string): Promise<string[]>;
  createDirectory(path: string): Promise<void>;
  /**
   * Asks the OS to download the file's latest content, and returns a value that changes with the
   * local copy, or null while there is none.
   */
  requestFileVersion(path: string): Promise<string | null>;
  /** Null when the local copy is missing or unreadable. */
  readText(path: string): Promise<string | null>;
  /** Replaces the file atomically. The parent directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** Copies a file from the document directory. */
  uploadFile(path: string, documentPath: string): Promise<void>;
  /** Copies a file to the document directory, replacing any there. False when it is unreadable. */
  downloadFile(path: string, documentPath: string): Promise<boolean>;
  /** Removes a file from the account, downloaded or not. */
  removeFile(path: string): Promise<void>;
}
