import { useMemo, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import { getPhotoPath, getThumbnailPath } from '@/lib/domain/photos/paths';
import { writeThumbnail } from '@/lib/sync/photoFiles';
import { getArrivalCount, subscribeToArrivals } from '@/lib/sync/photoFilesArrivals';

export type PhotoSize = 'thumbnail' | 'full';

/**
 * The URI to display, or null when the photo's file is missing. Files are assumed to exist until
 * `handleLoadError` reports otherwise, so a list row reads no directory. A thumbnail that fails to
 * load is regenerated, and the full photo is displayed in the meantime.
 */
export function usePhotoUri(photoId: string, size: PhotoSize) {
  const services = useServices();
  const arrivalCount = useSyncExternalStore(subscribeToArrivals, () => getArrivalCount(photoId));
  const fileVersion = `${photoId}/${arrivalCount}`;
  const [failures, setFailures] = useState({ fileVersion, count: 0 });
  const failureCount = failures.fileVersion === fileVersion ? failures.count : 0;

  const source = useMemo(() => {
    const paths = [
      ...(size === 'thumbnail' ? [getThumbnailPath(photoId)] : []),
      getPhotoPath(photoId),
    ];
    const path = paths[failureCount];
    return {
      uri: path ? services.documents.getUri(path) : null,
      /** Changes whenever the image must be loaded again, even from the same URI. */
      loadKey: `${fileVersion}/${failureCount}`,
    };
  }, [services, photoId, size, fileVersion, failureCount]);

  function handleLoadError(): void {
    setFailures({ fileVersion, count: failureCount + 1 });
    // Without a thumbnail the full photo is displayed, so a failure needs no message.
    if (size === 'thumbnail' && failureCount === 0) {
      writeThumbnail(services, photoId).catch(() => undefined);
    }
  }

  return { ...source, handleLoadError };
}
