import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Command } from '@/lib/domain/command';
import { applyChanges, countChanges, EMPTY_RECORDS, type Records } from '@/lib/domain/records';
import { RECORD_TYPES, type RecordType } from '@/lib/domain/schemas';
import type { CommitResult } from '@/lib/domain/undo';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { createTaskQueue } from '@/lib/utils/scheduling';

import { StorageOpenError, StorageWriteError } from './errors';
import { readTable, serializeShards } from './shards';

export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'schemaVersion';

export interface RecordState {
  status: 'opening' | 'ready' | StorageOpenError['reason'];
  records: Records;
  /** Log entries load after the first render. */
  areLogsLoaded: boolean;
}

export interface RecordStore {
  state: StoreApi<RecordState>;
  /** Resolves when everything has loaded or `status` names the failure. */
  open(): Promise<void>;
  /** Runs `command` in its turn and stores the result in one write; memory changes after that. */
  commit<Input>(command: Command<Input>, input: Input): Promise<CommitResult>;
  /** The complete records, once the log entries and all earlier commits are in. */
  readAllRecords(): Promise<Records>;
  subscribeToCommits(listener: (result: CommitResult) => void): () => void;
}

export interface RecordStoreOptions {
  storage: KeyValueStorage;
  generateId: () => string;
  getNow?: () => Date;
}

export function createRecordStore(options: RecordStoreOptions): RecordStore {
  const { storage, generateId, getNow = () => new Date() } = options;
  const state = createStore<RecordState>(() => ({
    status: 'opening',
    records: EMPTY_RECORDS,
    areLogsLoaded: false,
  }));
  const enqueue = createTaskQueue();
  const commitListeners = new Set<(result: CommitResult) => void>();

  async function readTables(types: RecordType[]): Promise<Records> {
    const entries = await Promise.all(
      types.map(async (type) => [type, await readTable(storage, type)])
    );
    return { ...state.getState().records, ...Object.fromEntries(entries) };
  }

  async function checkSchemaVersion(): Promise<void> {
    const version = Number((await storage.getItem(SCHEMA_VERSION_KEY)) ?? SCHEMA_VERSION);
    if (version === SCHEMA_VERSION) return;
    throw new StorageOpenError(
      version > SCHEMA_VERSION ? 'newerVersion' : 'unreadable',
      `stored schemaVersion ${version} is not the supported ${SCHEMA_VERSION}`
    );
  }

  async function load(): Promise<void> {
    try {
      await checkSchemaVersion();
      const launchTypes = RECORD_TYPES.filter((type) => type !== 'logEntry');
      state.setState({ records: await readTables(launchTypes), status: 'ready' });
      state.setState({ records: await readTables(['logEntry']), areLogsLoaded: true });
    } catch (error) {
      state.setState({ status: error instanceof StorageOpenError ? error.reason : 'unreadable' });
    }
  }

  function requireRecords(): Records {
    const { status, records, areLogsLoaded } = state.getState();
    if (status === 'ready' && areLogsLoaded) return records;
    throw new StorageOpenError('unreadable', `record store status is ${status}, not ready`);
  }

  async function write(records: Records, previousRecords: Records): Promise<void> {
    const entries = await serializeShards(records, previousRecords);
    try {
      await storage.setMany({ ...entries, [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) });
    } catch (cause) {
      const keyCount = Object.keys(entries).length;
      throw new StorageWriteError(`setMany failed for ${keyCount} shards`, { cause });
    }
  }

  return {
    state,
    open: () => enqueue(load),
    readAllRecords: () => enqueue(async () => requireRecords()),
    commit: (command, input) =>
      enqueue(async () => {
        const previousRecords = requireRecords();
        const changes = command(previousRecords, input, { now: getNow(), generateId });
        const result = { previousRecords, changes };
        if (countChanges(changes) === 0) return result;
        const records = applyChanges(previousRecords, changes);
        await write(records, previousRecords);
        state.setState({ records });
        commitListeners.forEach((listener) => listener(result));
        return result;
      }),
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
