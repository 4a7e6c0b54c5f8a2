import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import {
  ImageError,
  type ImageService,
  type ImageSource,
  type TemporaryImage,
} from '@/lib/services/images';

const JPEG_QUALITY = 0.82;
/** On Android, `saveAsync` ignores a failed write and resolves with a truncated file. */
const MIN_FREE_BYTES = 20_000_000;
/** Before Android 10, `launchCameraAsync` also requests storage access, and rejects with this. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

/** EXIF stores local time as `2027:01:10 18:30:00`. */
function readCaptureTimestamp({ exif }: ImagePickerAsset): string | null {
  const date = parseISO(String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d\d):/, '$1-$2-'));
  return isValid(date) ? date.toISOString() : null;
}

function listResultImages({ assets }: ImagePickerResult): TemporaryImage[] {
  return (assets ?? []).map((asset) => ({ uri: asset.uri, takenAt: readCaptureTimestamp(asset) }));
}

/** The system's photo picker runs outside the app and needs no permission. */
async function launchPicker(source: ImageSource, maxCount: number): Promise<ImagePickerResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new ImageError('denied', 'camera permission is not granted');
  }
  try {
    return await (source === 'camera'
      ? launchCameraAsync(PICKER_OPTIONS)
      : launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: maxCount,
        }));
  } catch (cause) {
    const isDenied = (cause as { code?: string }).code === PERMISSION_ERROR_CODE;
    throw new ImageError(isDenied ? 'denied' : 'unavailable', `${source} picker failed`, { cause });
  }
}

/** Native bitmaps are released explicitly: one decoded 48-megapixel photo takes about 200 MB. */
async function renderWithinSize(uri: string, maxSide: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxSide) return original;
    original.release();
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
    return await context.renderAsync();
  } catch (cause) {
    throw new ImageError('unreadable', `cannot decode ${uri}`, { cause });
  } finally {
    context.release();
  }
}

export function createImageService(): ImageService {
  return {
    pickImages: async (source, maxCount) => listResultImages(await launchPicker(source, maxCount)),

    async takePendingImages() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? listResultImages(result) : [];
    },

    // `saveAsync` encodes the bitmap alone, so the original's metadata is not carried over.
    async resizeImage(uri, maxSide) {
      if (Paths.availableDiskSpace < MIN_FREE_BYTES) {
        throw new ImageError('writeFailed', `fewer than ${MIN_FREE_BYTES} bytes are free`);
      }
      const image = await renderWithinSize(uri, maxSide);
      try {
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
      } catch (cause) {
        throw new ImageError('writeFailed', `cannot save the resized copy of ${uri}`, { cause });
      } finally {
        image.release();
      }
    },

    async removeTemporaryFile(uri) {
      try {
        new File(uri).delete();
      } catch {
        // The file is in the cache directory, which the OS clears.
      }
    },
  };
}
