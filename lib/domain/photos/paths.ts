// Paths are relative to the document directory.

export const PHOTO_DIRECTORY = 'photos';

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** Thumbnails are derived from the photo, so sync and backups omit them. */
export function getThumbnailPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.thumbnail.jpg`;
}
