import { useState } from 'react';

import { useRecords } from '@/hooks/useRecords';
import type { PhotoEdits } from '@/lib/domain/photos/commands';
import { listPhotos } from '@/lib/domain/photos/selectors';
import type { TemporaryImage } from '@/lib/services/images';

import { useStorePhotos } from './useStorePhotos';

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;

/**
 * The photos of a form's record. New images stay in the cache directory until `saveDraft`, so an
 * abandoned form stores nothing. `ownerId` is omitted for a record that does not exist yet.
 */
export function usePhotoDraft(ownerId?: string) {
  const storePhotos = useStorePhotos();
  const ownerPhotos = useRecords((records) => listPhotos(records, ownerId ?? ''));
  const [newImages, setNewImages] = useState<readonly TemporaryImage[]>([]);
  const [removedPhotoIds, setRemovedPhotoIds] = useState<readonly string[]>([]);
  const keptPhotos = ownerPhotos.filter((photo) => !removedPhotoIds.includes(photo.id));

  return {
    keptPhotos,
    newImages,
    photoCount: keptPhotos.length + newImages.length,
    isDirty: newImages.length > 0 || removedPhotoIds.length > 0,
    addImages: (images: readonly TemporaryImage[]) =>
      setNewImages((current) => [...current, ...images]),
    removeImage: (uri: string) =>
      setNewImages((current) => current.filter((image) => image.uri !== uri)),
    removePhoto: (photoId: string) => setRemovedPhotoIds((current) => [...current, photoId]),
    /** Stores the files, then calls `commit`, whose command must include `applyPhotoEdits`. */
    async saveDraft<Result>(commit: (edits: PhotoEdits) => Promise<Result | null>) {
      const result = await storePhotos(newImages, (addedPhotos) =>
        commit({ addedPhotos, removedPhotoIds })
      );
      if (result !== null) {
        setNewImages([]);
        setRemovedPhotoIds([]);
      }
      return result;
    },
  };
}
