import { ImageError, type ImageService, type ImageSource } from '@/lib/services/images';

import { chooseBrowserFiles } from './files';

export interface BrowserImages extends ImageService {
  /** Set `devServices.images.deniedSources = ['camera']` to simulate a denied permission. */
  deniedSources: ImageSource[];
}

async function decodeImage(uri: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(await (await fetch(uri)).blob());
  } catch (cause) {
    throw new ImageError('unreadable', `cannot decode ${uri}`, { cause });
  }
}

/** Both the camera and the library open the browser's file dialog. */
export function createBrowserImages(): BrowserImages {
  const images: BrowserImages = {
    deniedSources: [],
    async pickImages(source, maxCount) {
      if (images.deniedSources.includes(source)) {
        throw new ImageError('denied', `${source} permission is not granted`);
      }
      const files = await chooseBrowserFiles({ accept: 'image/*', multiple: source === 'library' });
      return files
        .slice(0, maxCount)
        .map((file) => ({ uri: URL.createObjectURL(file), takenAt: null }));
    },
    // Set `sessionStorage.pendingImageUri` to a data URI and reload to simulate a pending result.
    async takePendingImages() {
      const uri = sessionStorage.getItem('pendingImageUri');
      sessionStorage.removeItem('pendingImageUri');
      return uri === null ? [] : [{ uri, takenAt: null }];
    },
    async resizeImage(uri, maxSide) {
      const bitmap = await decodeImage(uri);
      const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
      const canvas = new OffscreenCanvas(
        Math.ceil(bitmap.width * scale),
        Math.ceil(bitmap.height * scale)
      );
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.82 }));
    },
    removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
  return images;
}
