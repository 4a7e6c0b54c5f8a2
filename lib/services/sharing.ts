export interface SharedFile {
  /** The receiving app sees the last segment of this URI as the file's name. */
  uri: string;
  name: string;
  mimeType: string;
}

/** The system share sheet. It does not report whether the keeper shared or cancelled. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareLink(url: string): Promise<void>;
}
