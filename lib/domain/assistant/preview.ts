import type { CommandContext } from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { applyChanges, type RecordChanges, type Records } from '@/lib/domain/records';

import { runOperation, type Operation } from './operations';

export interface ValidPreview {
  operation: Operation;
  index: number;
  isIncluded: boolean;
  before: Records;
  after: Records;
  changes: RecordChanges;
}

export interface DroppedPreview {
  operation: Operation;
  index: number;
  error: DomainError;
}

/**
 * Runs the operations in order and stores nothing. One that breaks a rule is dropped, and one at an
 * excluded index is previewed without affecting those after it.
 */
export function previewOperations(
  records: Records,
  proposal: {
    operations: readonly Operation[];
    excludedIndexes: ReadonlySet<number>;
    currency: string;
  },
  context: CommandContext
): { valid: ValidPreview[]; dropped: DroppedPreview[] } {
  const { operations, excludedIndexes, currency } = proposal;
  const valid: ValidPreview[] = [];
  const dropped: DroppedPreview[] = [];
  let before = records;

  for (const [index, operation] of operations.entries()) {
    try {
      const changes = runOperation(before, { operation, currency }, context);
      const after = applyChanges(before, changes);
      const isIncluded = !excludedIndexes.has(index);
      valid.push({ operation, index, isIncluded, before, after, changes });
      if (isIncluded) before = after;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      dropped.push({ operation, index, error });
    }
  }
  return { valid, dropped };
}
