import { DomainError, type DomainErrorDetail } from '@/lib/domain/errors';
import type { Gender, RecordType } from '@/lib/domain/schemas';
import { StorageWriteError } from '@/lib/store/errors';
import { showToast } from '@/lib/store/feedback';

const RECORD_NOUNS: Record<RecordType, string> = {
  room: 'room',
  tank: 'tank',
  stockGroup: 'group',
  stockAdjustment: 'entry',
  sale: 'sale',
  logEntry: 'log entry',
  photo: 'photo',
  reminder: 'reminder',
  brood: 'brood',
};

const FIELD_MESSAGES: Record<string, string> = {
  name: 'A name needs 1 to 60 characters.',
  capacityValue: 'A tank holds more than 0 and at most 100,000 L.',
  tempMinC: 'Temperatures go from 0 to 40 °C, and the minimum can’t be above the maximum.',
  tempMaxC: 'Temperatures go from 0 to 40 °C, and the maximum can’t be below the minimum.',
  notes: 'These notes are too long.',
};

/** "This group has only 3 males." */
export function describeShortage(gender: Gender, availableCount: number): string {
  const noun = gender === 'unsexed' ? 'unsexed fish' : availableCount === 1 ? gender : `${gender}s`;
  return `This group has ${availableCount === 0 ? 'no' : `only ${availableCount.toLocaleString()}`} ${noun}.`;
}

function describeDomainError(detail: DomainErrorDetail): string {
  switch (detail.code) {
    case 'notFound':
      return `That ${RECORD_NOUNS[detail.recordType]} no longer exists.`;
    case 'invalidField':
      return FIELD_MESSAGES[detail.field] ?? 'One of the values is outside what can be recorded.';
    case 'roomHasTanks':
      return detail.tankCount === 1
        ? 'Move or delete this room’s tank first.'
        : `Move or delete this room’s ${detail.tankCount} tanks first.`;
    case 'tankHasStock':
      return `${detail.tankName} still holds ${detail.fishCount.toLocaleString()} fish. Move them first.`;
    case 'noFish':
      return 'Enter at least 1 fish.';
    case 'countExceeded':
      return describeShortage(detail.gender, detail.availableCount);
    case 'historyConflict':
      return 'Later entries need those fish. Change them first, or recount the group.';
    case 'sameTank':
      return 'Those fish are already in that tank.';
    case 'speciesMismatch':
      return 'Only groups of the same species and variant can be joined.';
    case 'saleUndoExpired':
      return 'A sale can be undone for 24 hours. Use “Add to group” to bring the fish back.';
    case 'alreadyDone':
      return 'That’s already done.';
    case 'undoConflict':
      return 'This can’t be undone, because it has been changed or used since.';
    case 'emptyEntry':
      return 'Enter at least one value or a note.';
    case 'ancestryLoop':
      return 'Fish can’t be their own ancestors. Choose other parents.';
    case 'broodClosed':
      return 'This brood is closed. Reopen it first.';
  }
}

/** Words an error for the keeper. */
export function describeError(error: unknown): string {
  if (error instanceof DomainError) return describeDomainError(error.detail);
  if (error instanceof StorageWriteError) {
    return 'Couldn’t save. Check that your phone has free space, then try again.';
  }
  return 'Something went wrong, and nothing was changed. Please try again.';
}

export function showError(error: unknown): void {
  showToast({ message: describeError(error), tone: 'error' });
}
