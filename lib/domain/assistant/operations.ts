import type { AssistantResponse } from '@/lib/api/backendClient';
import { addBreedingEntry } from '@/lib/domain/breeding/commands';
import { createBulkCommand, type Command, type CommandContext } from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { addLogEntry } from '@/lib/domain/logs/commands';
import { addPhotos, deletePhoto, type NewPhoto } from '@/lib/domain/photos/commands';
import type { RecordChanges, Records } from '@/lib/domain/records';
import { createReminder } from '@/lib/domain/reminders/commands';
import { createRoom } from '@/lib/domain/rooms/commands';
import { markSold } from '@/lib/domain/sales/commands';
import { changeGender } from '@/lib/domain/stock/adjustments';
import { pickCounts, sumCounts } from '@/lib/domain/stock/counts';
import { moveStock } from '@/lib/domain/stock/moves';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { updateTank } from '@/lib/domain/tanks/commands';
import { requireTank } from '@/lib/domain/tanks/selectors';

import { inferWaterChangePct } from './reminderTitle';

export type Operation = AssistantResponse['proposedOps'][number];
export type OperationOf<Name extends Operation['op']> = Extract<Operation, { op: Name }>;

export interface OperationInput {
  operation: Operation;
  /** The currency of a sale. */
  currency: string;
  /** The photos that the keeper chose for an `attachPhoto`. */
  photos?: readonly NewPhoto[];
}

/** Converts a date-time with an offset to the stored form. */
function toTimestamp(field: string, dateTime: string): string {
  const time = Date.parse(dateTime);
  if (!Number.isNaN(time)) return new Date(time).toISOString();
  throw new DomainError({ code: 'invalidField', field }, `${field} ${dateTime} is not a date-time`);
}

function runTankUpdate(
  records: Records,
  { op: _op, tankId, notes, ...fields }: OperationOf<'updateTank'>,
  context: CommandContext
): RecordChanges {
  const statedFields = Object.entries(fields).filter(([, value]) => value !== null);
  const allNotes = [requireTank(records, tankId).notes, notes].filter(Boolean).join('\n');
  return updateTank(
    records,
    { ...Object.fromEntries(statedFields), tankId, notes: allNotes },
    context
  );
}

/** Runs one operation through the command that its form uses; the commands validate its values. */
export const runOperation: Command<OperationInput> = (records, input, context) => {
  const { operation, currency, photos = [] } = input;
  switch (operation.op) {
    case 'createRoom':
      return createRoom(records, { name: operation.name }, context);
    case 'updateTank':
      return runTankUpdate(records, operation, context);
    case 'moveStock': {
      const { groupId, toTankId } = operation;
      return moveStock(records, { groupId, toTankId, counts: pickCounts(operation) }, context);
    }
    case 'changeGender': {
      const { groupId, fromGender, toGender, count } = operation;
      return changeGender(
        records,
        { groupId, fromGender, toCounts: { [toGender]: count } },
        context
      );
    }
    case 'markSold': {
      const { groupId, buyerNote, soldAt } = operation;
      const counts = pickCounts(operation);
      const askingPrice = requireGroup(records, groupId).askingPrice ?? 0;
      const price = operation.price ?? askingPrice * sumCounts(counts);
      return markSold(records, { groupId, counts, price, currency, buyerNote, soldAt }, context);
    }
    case 'addLog': {
      const { op: _op, date, ...fields } = operation;
      return addLogEntry(records, { ...fields, date: toTimestamp('date', date) }, context);
    }
    case 'addReminder': {
      const { op: _op, ...fields } = operation;
      const { tankId, title } = fields;
      const dueAt = toTimestamp('dueAt', fields.dueAt);
      const waterChangePct = tankId ? inferWaterChangePct(records, tankId, title) : null;
      return createReminder(records, { ...fields, dueAt, waterChangePct }, context);
    }
    case 'addBreeding': {
      const { tankId, groupId: breedingGroupId, event: breedingEvent, count } = operation;
      const date = toTimestamp('date', operation.date);
      const entry = { tankId, breedingGroupId, breedingEvent, count, date };
      return addBreedingEntry(records, entry, context);
    }
    case 'attachPhoto': {
      const { ownerType, ownerId } = operation;
      return addPhotos(records, { ownerType, ownerId, photos }, context);
    }
    case 'deletePhoto':
      return deletePhoto(records, { photoId: operation.photoId }, context);
    default:
      throw new DomainError(
        { code: 'invalidField', field: 'op' },
        `op ${(operation as Operation).op} is not supported`
      );
  }
};

export const runOperations: Command<readonly OperationInput[]> = createBulkCommand(runOperation);
