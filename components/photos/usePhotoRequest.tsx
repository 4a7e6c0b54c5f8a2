import { useState } from 'react';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { describeUnreadableImages } from '@/hooks/photos/photoMessages';
import type { TemporaryImage } from '@/lib/services/images';
import { showToast } from '@/lib/store/feedback';
import type { ImageSelection } from '@/lib/sync/photoFiles';

import { PhotoSourceOptions } from './PhotoSourceOptions';

interface PhotoRequest {
  subtitle?: string;
  resolve: (images: TemporaryImage[]) => void;
}

/**
 * Asks the keeper for photos without storing them; pass the images to `useStorePhotos`. Render
 * `photoSheet` in the screen. `requestPhotos` resolves with no images when the sheet is closed.
 */
export function usePhotoRequest() {
  const [request, setRequest] = useState<PhotoRequest | null>(null);

  function requestPhotos(subtitle?: string): Promise<TemporaryImage[]> {
    return new Promise((resolve) => setRequest({ subtitle, resolve }));
  }

  function finishRequest({ images, unreadableCount }: ImageSelection) {
    setRequest((current) => (current === request ? null : current));
    request?.resolve(images);
    if (unreadableCount > 0) {
      showToast({ message: describeUnreadableImages(unreadableCount), tone: 'error' });
    }
  }

  const photoSheet = (
    <ModalSheet
      isVisible={request !== null}
      title="Add photo"
      subtitle={request?.subtitle}
      onClose={() => finishRequest({ images: [], unreadableCount: 0 })}
    >
      <PhotoSourceOptions onSelect={finishRequest} />
    </ModalSheet>
  );
  return { requestPhotos, photoSheet };
}
