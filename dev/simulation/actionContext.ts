import type { Random } from '@/dev/sampleData/random';
import type { CloudDevice } from '@/dev/testing/CloudDevice';
import type { Command } from '@/lib/domain/command';
import type { Records } from '@/lib/domain/records';
import type { Counts, RecordOf, RecordType } from '@/lib/domain/schemas';
import type { CommitResult } from '@/lib/domain/undo';

/** What a simulated keeper has at hand on one device. */
export interface ActionContext {
  device: CloudDevice;
  random: Random;
  /** The device's latest commit, if Undo is still on offer. */
  lastCommit: CommitResult | undefined;
  /** Earlier states of any device. */
  backups: readonly Records[];
  commit<Input>(command: Command<Input>, input: Input): Promise<unknown>;
  /** A random undeleted record. Throws `NoTargetError` when the device has none. */
  pickRecord<Type extends RecordType>(type: Type): RecordOf<Type>;
  pickId(type: RecordType): string;
  pickCounts(): Counts;
  pickText(): string;
  /** A timestamp within two days of the device's clock. */
  pickTimestamp(): string;
  /** Writes a photo's file, and returns the id for its record. */
  createPhotoFile(): Promise<string>;
}

/** Runs one command with random input, which the command may reject. */
export type Action = (context: ActionContext) => Promise<unknown>;

export class NoTargetError extends Error {
  override name = 'NoTargetError';
}
