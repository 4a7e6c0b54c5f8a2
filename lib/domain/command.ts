import { DomainError } from './errors';
import { applyChanges, mapRecordTypes, type RecordChanges, type Records } from './records';
import { RECORD_SCHEMAS, type FieldsOf, type RecordOf, type RecordType } from './schemas';
import {
  ignoreProgress,
  runToCompletion,
  type ProgressListener,
  type SlicedTask,
} from './slicedTask';

export interface CommandContext {
  now: Date;
  generateId: () => string;
}

/** A pure function that returns the changed records, or throws a `DomainError`. */
export type Command<Input> = (
  records: Records,
  input: Input,
  context: CommandContext
) => RecordChanges;

export type CommandTask<Input> = (
  ...parameters: Parameters<Command<Input>>
) => SlicedTask<RecordChanges>;

/** A command for large inputs. A call runs it in one block; a commit runs it in time slices. */
export interface SlicedCommand<Input> extends Command<Input> {
  createTask: CommandTask<Input>;
  /** Receives the progress of a whole commit. It is last called, with 1, before the write. */
  onProgress: ProgressListener;
}

export function createSlicedCommand<Input>(
  createTask: CommandTask<Input>,
  onProgress = ignoreProgress
): SlicedCommand<Input> {
  const command: Command<Input> = (...parameters) => runToCompletion(createTask(...parameters));
  return Object.assign(command, { createTask, onProgress });
}

export function isSlicedCommand<Input>(command: Command<Input>): command is SlicedCommand<Input> {
  return 'createTask' in command;
}

export type CommandStep = (records: Records) => RecordChanges;

/** Joins changes; where two hold the same record, the later one wins. */
export function combineChanges(...changeSets: RecordChanges[]): RecordChanges {
  return mapRecordTypes<RecordChanges>((type) => {
    const items = changeSets.flatMap<{ id: string }>((changes) => changes[type] ?? []);
    return [...new Map(items.map((item) => [item.id, item])).values()];
  });
}

/** Runs each step on the result of the steps before it, and returns all changes as one. */
export function runSteps(records: Records, steps: readonly CommandStep[]): RecordChanges {
  let current = records;
  const changeSets = steps.map((step) => {
    const changes = step(current);
    current = applyChanges(current, changes);
    return changes;
  });
  return combineChanges(...changeSets);
}

/** Turns a command into one that takes a list of inputs: all of them apply, or none. */
export function createBulkCommand<Input>(command: Command<Input>): Command<readonly Input[]> {
  return (records, inputs, context) =>
    runSteps(
      records,
      inputs.map((input) => (current) => command(current, input, context))
    );
}

/** `now`, or 1 ms after `previous` when the clock is not past it. */
export function getTimestampAfter(previous: string | undefined, now: Date): string {
  const earliestTime = previous === undefined ? -Infinity : Date.parse(previous) + 1;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

function validateRecord<Type extends RecordType>(type: Type, value: unknown): RecordOf<Type> {
  const result = RECORD_SCHEMAS[type].safeParse(value);
  if (result.success) return result.data as RecordOf<Type>;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  throw new DomainError({ code: 'invalidField', field }, `${type}.${field}: ${issue?.message}`);
}

export function createRecord<Type extends RecordType>(
  type: Type,
  fields: FieldsOf<Type> & { id?: string; createdAt?: string },
  context: CommandContext
): RecordOf<Type> {
  const createdAt = fields.createdAt ?? context.now.toISOString();
  const id = fields.id ?? context.generateId();
  return validateRecord(type, { ...fields, id, createdAt, updatedAt: createdAt, deleted: false });
}

/** A field that `fields` leaves undefined keeps its value. */
export function updateRecord<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
  fields: Partial<FieldsOf<Type>> | { deleted: boolean },
  context: CommandContext
): RecordOf<Type> {
  const definedEntries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return validateRecord(type, {
    ...record,
    ...Object.fromEntries(definedEntries),
    id: record.id,
    createdAt: record.createdAt,
    updatedAt: getTimestampAfter(record.updatedAt, context.now),
  });
}

export function deleteRecord<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
  context: CommandContext
): RecordOf<Type> {
  return updateRecord(type, record, { deleted: true }, context);
}

export function createNotFoundError(recordType: RecordType, id: string): DomainError {
  return new DomainError({ code: 'notFound', recordType }, `${recordType} ${id} not found`);
}

/** For tanks and groups, whose visibility is derived, use `requireTank` and `requireGroup`. */
export function requireRecord<Type extends RecordType>(
  records: Records,
  type: Type,
  id: string
): RecordOf<Type> {
  const record = records[type].get(id);
  if (!record || record.deleted) throw createNotFoundError(type, id);
  return record;
}
