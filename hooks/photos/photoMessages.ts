import { describeError } from '@/hooks/errorMessages';
import { ImageError, type ImageErrorReason } from '@/lib/services/images';

const IMAGE_ERROR_MESSAGES: Record<ImageErrorReason, string> = {
  denied: 'Shoalbook isn’t allowed to use the camera or your photos.',
  unavailable: 'The camera or photo library couldn’t hand over the photo. Please try again.',
  unreadable: 'That picture couldn’t be read. It may be damaged, so try another one.',
  writeFailed: 'Couldn’t save the photo. Free up some space on your phone, then try again.',
};

export function describePhotoError(error: unknown): string {
  return error instanceof ImageError ? IMAGE_ERROR_MESSAGES[error.reason] : describeError(error);
}

export function describeUnreadableImages(count: number): string {
  return `${count} ${count === 1 ? 'picture' : 'pictures'} couldn’t be read.`;
}
