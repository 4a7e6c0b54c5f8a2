import type { Gender, RecordType } from './schemas';

export type DomainErrorDetail =
  | { code: 'notFound'; recordType: RecordType }
  | { code: 'invalidField'; field: string }
  | { code: 'roomHasTanks'; tankCount: number }
  | { code: 'tankHasStock'; tankName: string; fishCount: number }
  | { code: 'noFish' }
  | { code: 'countExceeded'; gender: Gender; availableCount: number }
  | { code: 'historyConflict' }
  | { code: 'sameTank' }
  | { code: 'speciesMismatch' }
  | { code: 'saleUndoExpired' }
  | { code: 'alreadyDone' }
  | { code: 'undoConflict' }
  | { code: 'emptyEntry' }
  | { code: 'ancestryLoop' }
  | { code: 'broodClosed' };

/** A broken rule. `message` is technical; screens word `detail` for the keeper. */
export class DomainError extends Error {
  override name = 'DomainError';

  constructor(
    readonly detail: DomainErrorDetail,
    message: string
  ) {
    super(message);
  }
}
