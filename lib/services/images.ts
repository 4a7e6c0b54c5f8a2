export type ImageSource = 'camera' | 'library';

/** An image in a temporary file, which the OS may remove. */
export interface TemporaryImage {
  uri: string;
  /** The capture timestamp from the original's metadata, if it has one. */
  takenAt: string | null;
}

export type ImageErrorReason = 'denied' | 'unavailable' | 'unreadable' | 'writeFailed';

export class ImageError extends Error {
  override name = 'ImageError';

  constructor(
    readonly reason: ImageErrorReason,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

/** `pickImages` and `resizeImage` reject with an `ImageError`. */
export interface ImageService {
  /** Requests permission if `source` needs it. Resolves with no images when the keeper cancels. */
  pickImages(source: ImageSource, maxCount: number): Promise<TemporaryImage[]>;
  /**
   * The result of a `pickImages` call during which Android destroyed the app to free memory. Each
   * result is returned once.
   */
  takePendingImages(): Promise<TemporaryImage[]>;
  /**
   * Writes an upright JPEG with no location data and no side longer than `maxSide` pixels to a
   * temporary file, and resolves with that file's URI.
   */
  resizeImage(uri: string, maxSide: number): Promise<string>;
  /** Never rejects. */
  removeTemporaryFile(uri: string): Promise<void>;
}
