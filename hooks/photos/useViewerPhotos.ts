import { useState } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { listGalleryPhotos, listPhotos } from '@/lib/domain/photos/selectors';

/**
 * The photos to page through, and the current one. When that is deleted the photo at its index
 * becomes current, and an Undo returns to it.
 */
export function useViewerPhotos(params: { photoId: string; galleryTankId?: string }) {
  const photos = useRecords((records) =>
    params.galleryTankId
      ? listGalleryPhotos(records, params.galleryTankId)
      : listPhotos(records, records.photo.get(params.photoId)?.ownerId ?? '')
  );
  const findIndex = (photoId?: string) => photos.findIndex((photo) => photo.id === photoId);
  const [selection, setSelection] = useState<{ photoId?: string; index: number }>(() => ({
    photoId: params.photoId,
    index: findIndex(params.photoId),
  }));
  const selectedIndex = findIndex(selection.photoId);
  const index = selectedIndex >= 0 ? selectedIndex : Math.min(selection.index, photos.length - 1);

  return {
    photos,
    index,
    photo: photos[index],
    selectIndex: (newIndex: number) =>
      setSelection({ photoId: photos[newIndex]?.id, index: newIndex }),
  };
}
