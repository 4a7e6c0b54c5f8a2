import { addMilliseconds } from 'date-fns/addMilliseconds';

import {
  combineChanges,
  createRecord,
  deleteRecord,
  requireRecord,
  updateRecord,
  type Command,
} from '@/lib/domain/command';
import { listPhotosByOwner } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { Photo } from '@/lib/domain/schemas';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { requireTank } from '@/lib/domain/tanks/selectors';

import { getPhotoPath } from './paths';

export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;

/** A photo whose file is already at `getPhotoPath(id)`. `takenAt` defaults to now. */
export interface NewPhoto {
  id: string;
  takenAt?: string | null;
  caption?: string;
}

export interface PhotoEdits {
  addedPhotos: readonly NewPhoto[];
  removedPhotoIds: readonly string[];
}

function requireOwner(records: Records, { ownerType, ownerId }: PhotoOwner): void {
  if (ownerType === 'tank') requireTank(records, ownerId);
  else if (ownerType === 'stock') requireGroup(records, ownerId);
  else requireRecord(records, 'logEntry', ownerId);
}

export const addPhotos: Command<PhotoOwner & { photos: readonly NewPhoto[] }> = (
  records,
  { photos, ownerType, ownerId },
  context
) => {
  requireOwner(records, { ownerType, ownerId });
  return {
    photo: photos.map(({ id, takenAt, caption = '' }, index) => {
      // Distinct timestamps preserve the order of `photos`.
      const createdAt = addMilliseconds(context.now, index).toISOString();
      const fields = { id, ownerType, ownerId, caption, createdAt, takenAt: takenAt ?? createdAt };
      return createRecord('photo', { ...fields, localPath: getPhotoPath(id) }, context);
    }),
  };
};

export const updatePhotoCaption: Command<{ photoId: string; caption: string }> = (
  records,
  { photoId, caption },
  context
) => {
  const photo = requireRecord(records, 'photo', photoId);
  return { photo: [updateRecord('photo', photo, { caption: caption.trim() }, context)] };
};

export const deletePhoto: Command<{ photoId: string }> = (records, { photoId }, context) => ({
  photo: [deleteRecord('photo', requireRecord(records, 'photo', photoId), context)],
});

export const deletePhotosOfOwner: Command<{ ownerId: string }> = (
  records,
  { ownerId },
  context
) => ({
  photo: listPhotosByOwner(records, ownerId).map((photo) => deleteRecord('photo', photo, context)),
});

/** Applies a form's photo changes. A removed photo that is already deleted is ignored. */
export const applyPhotoEdits: Command<PhotoOwner & PhotoEdits> = (
  records,
  { addedPhotos, removedPhotoIds, ...owner },
  context
) =>
  combineChanges(addPhotos(records, { ...owner, photos: addedPhotos }, context), {
    photo: listPhotosByOwner(records, owner.ownerId)
      .filter((photo) => removedPhotoIds.includes(photo.id))
      .map((photo) => deleteRecord('photo', photo, context)),
  });
