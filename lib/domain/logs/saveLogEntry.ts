import { runSteps, type Command } from '@/lib/domain/command';
import { applyPhotoEdits, type PhotoEdits } from '@/lib/domain/photos/commands';

import { addLogEntry, updateLogEntry, type NewLogEntry } from './commands';

export interface LogEntrySubmission {
  entryId: string;
  isNew: boolean;
  fields: Omit<NewLogEntry, 'id'>;
  photoEdits: PhotoEdits;
}

/** Adds or updates an entry together with its photos. */
export const saveLogEntry: Command<LogEntrySubmission> = (
  records,
  { entryId, isNew, fields, photoEdits },
  context
) =>
  runSteps(records, [
    (current) =>
      isNew
        ? addLogEntry(current, { ...fields, id: entryId }, context)
        : updateLogEntry(current, { ...fields, entryId }, context),
    (current) =>
      applyPhotoEdits(current, { ownerType: 'log', ownerId: entryId, ...photoEdits }, context),
  ]);
