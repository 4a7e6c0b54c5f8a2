import {
  addBreedingEntry,
  updateBreedingEntry,
  type NewBreedingEntry,
} from '@/lib/domain/breeding/commands';
import { runSteps, type Command } from '@/lib/domain/command';
import { applyPhotoEdits, type PhotoEdits } from '@/lib/domain/photos/commands';

import { addLogEntry, updateLogEntry } from './commands';

export interface LogEntrySubmission {
  entryId: string;
  isNew: boolean;
  fields: Omit<NewBreedingEntry, 'id'>;
  photoEdits: PhotoEdits;
}

/** Adds or updates an entry together with its photos and, for a breeding entry, its brood. */
export const saveLogEntry: Command<LogEntrySubmission> = (
  records,
  { entryId, isNew, fields, photoEdits },
  context
) => {
  const isBreeding = fields.type === 'breeding';
  const addEntry = isBreeding ? addBreedingEntry : addLogEntry;
  const updateEntry = isBreeding ? updateBreedingEntry : updateLogEntry;
  return runSteps(records, [
    (current) =>
      isNew
        ? addEntry(current, { ...fields, id: entryId }, context)
        : updateEntry(current, { ...fields, entryId }, context),
    (current) =>
      applyPhotoEdits(current, { ownerType: 'log', ownerId: entryId, ...photoEdits }, context),
  ]);
};
