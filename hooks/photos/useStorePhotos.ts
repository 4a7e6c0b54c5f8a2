import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';
import type { NewPhoto } from '@/lib/domain/photos/commands';
import type { TemporaryImage } from '@/lib/services/images';
import { showToast } from '@/lib/store/feedback';
import { storePhotos } from '@/lib/sync/photoFiles';

import { describePhotoError } from './photoMessages';

/** As `storePhotos`, but a failure shows a toast and resolves with null. */
export function useStorePhotos() {
  const services = useServices();
  return useCallback(
    <Result>(
      images: readonly TemporaryImage[],
      commit: (photos: NewPhoto[]) => Promise<Result | null>
    ): Promise<Result | null> =>
      storePhotos(services, images, commit).catch((error: unknown) => {
        showToast({ message: describePhotoError(error), tone: 'error' });
        return null;
      }),
    [services]
  );
}
