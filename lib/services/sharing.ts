/** The system share sheet. */
export interface Sharing {
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
  shareLink(url: string): Promise<void>;
}
