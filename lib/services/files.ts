export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A file that is read in chunks, so that its size is not bounded by memory. */
export interface ReadableFile {
  name: string;
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** Files under one directory. Paths are relative to it, and writes create parent directories. */
export interface FileStore {
  /** The absolute URI, for images and native modules. Never store it. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** The names of the entries of a directory; empty when it does not exist. */
  listNames(directoryPath: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  openReader(path: string): Promise<ReadableFile>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Copies the file at an absolute URI, replacing any file at `path`. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Renames a file. A file at `destinationPath` is removed first, in a separate step. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory, if it exists. */
  remove(path: string): Promise<void>;
}

export interface FilePicker {
  /** Null when the keeper cancels. The file is readable until the next call. */
  pickFile(): Promise<ReadableFile | null>;
}
