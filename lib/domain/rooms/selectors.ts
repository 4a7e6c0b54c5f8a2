import { memoizeSelector } from '@/lib/domain/selectors';
import { compareNames } from '@/lib/utils/text';

/** Undeleted rooms, in the keeper's order. */
export const selectRooms = memoizeSelector(['room'], (records) =>
  records.room
    .listUndeleted()
    .sort((left, right) => left.sortOrder - right.sortOrder || compareNames(left.name, right.name))
);
