import { listPhotosByOwner } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { Photo } from '@/lib/domain/schemas';
import { groupBy, memoizeByIdentity, memoizeSelector } from '@/lib/domain/selectors';
import { compareByCreation } from '@/lib/domain/sortedList';
import { findGroup, getGroupName } from '@/lib/domain/stock/selectors';
import { compareStrings } from '@/lib/utils/text';

import type { PhotoOwner } from './commands';

const NO_PHOTOS: readonly Photo[] = [];

const sortByCreation = memoizeByIdentity((photos: readonly Photo[]): readonly Photo[] =>
  [...photos].sort(compareByCreation)
);

/** The photos of one tank, group or log entry, in the order in which they were added. */
export function listPhotos(records: Records, ownerId: string): readonly Photo[] {
  return sortByCreation(listPhotosByOwner(records, ownerId));
}

export function findFirstPhoto(records: Records, ownerId: string): Photo | undefined {
  return listPhotos(records, ownerId)[0];
}

export function findPhoto(records: Records, photoId: string): Photo | undefined {
  const photo = records.photo.get(photoId);
  return photo?.deleted ? undefined : photo;
}

/** Null for a group's photo, and for the photo of a log entry that is deleted or not loaded. */
function getGalleryTankId(records: Records, { ownerType, ownerId }: PhotoOwner): string | null {
  if (ownerType === 'tank') return ownerId;
  const entry = ownerType === 'log' ? records.logEntry.get(ownerId) : undefined;
  return entry && !entry.deleted ? entry.tankId : null;
}

const selectGalleries = memoizeSelector(['photo', 'logEntry'], (records) =>
  groupBy(records.photo.listUndeleted(), (photo) => getGalleryTankId(records, photo))
);

const sortNewestFirst = memoizeByIdentity((photos: readonly Photo[]): readonly Photo[] =>
  [...photos].sort(
    (left, right) => compareStrings(right.takenAt, left.takenAt) || compareByCreation(right, left)
  )
);

/** The photos of a tank and of its log entries, the most recently taken first. */
export function listGalleryPhotos(records: Records, tankId: string): readonly Photo[] {
  return sortNewestFirst(selectGalleries(records).get(tankId) ?? NO_PHOTOS);
}

/** The name of the group, of the tank, or of the log entry's tank. */
export function findOwnerName(records: Records, owner: PhotoOwner): string | undefined {
  if (owner.ownerType === 'stock') {
    const group = findGroup(records, owner.ownerId);
    return group && getGroupName(group);
  }
  const tankId = getGalleryTankId(records, owner);
  return tankId === null ? undefined : records.tank.get(tankId)?.name;
}
