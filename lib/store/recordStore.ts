import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  isSlicedCommand,
  type Command,
  type CommandContext,
  type SlicedCommand,
} from '@/lib/domain/command';
import {
  applyChanges,
  applyChangesByType,
  countChanges,
  EMPTY_RECORDS,
  mapRecordTypes,
  type RecordChanges,
  type Records,
} from '@/lib/domain/records';
import { RECORD_TYPES, type RecordType } from '@/lib/domain/schemas';
import {
  runInSlices,
  scaleProgress,
  scaleTask,
  visitItems,
  type ProgressListener,
} from '@/lib/domain/slicedTask';
import { findGroup } from '@/lib/domain/stock/selectors';
import type { CommitResult } from '@/lib/domain/undo';
import type { FileStore } from '@/lib/services/files';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { createSnapshotStore } from '@/lib/transfer/backup/snapshots';
import { createTaskQueue } from '@/lib/utils/scheduling';

import { StorageOpenError, StorageWriteError } from './errors';
import {
  getSchemaVersion,
  migrateTables,
  MIGRATIONS,
  type Migration,
  type UntypedTables,
} from './migrations';
import { readTable, SCHEMA_VERSION_KEY, serializeShards } from './shards';

export interface RecordState {
  status: 'opening' | 'ready' | StorageOpenError['reason'];
  records: Records;
  /** Log entries load after the first render. */
  areLogsLoaded: boolean;
}

export interface RecordStore {
  state: StoreApi<RecordState>;
  /** Resolves when everything has loaded or `status` names the failure. A second call retries. */
  open(): Promise<void>;
  /**
   * Runs `command` in its turn and stores the result in one write; memory changes after that. A
   * `SlicedCommand` yields to the event loop, and keeps its turn meanwhile.
   */
  commit<Input>(command: Command<Input>, input: Input): Promise<CommitResult>;
  /** The complete records, once the log entries and all earlier commits are in. */
  readAllRecords(): Promise<Records>;
  /** Overwrites a database that failed to open, and opens it. Save a raw copy of it first. */
  replaceUnopened(records: Records): Promise<void>;
  subscribeToCommits(listener: (result: CommitResult) => void): () => void;
}

export interface RecordStoreOptions {
  storage: KeyValueStorage;
  generateId: () => string;
  getNow?: () => Date;
  /** Receives the snapshot that precedes a migration. Without it, no migration runs. */
  documents?: FileStore;
  migrations?: readonly Migration[];
}

interface PreparedCommit {
  changes: RecordChanges;
  records: Records;
  onWriteProgress?: ProgressListener;
}

function prepareCommit<Input>(
  command: Command<Input>,
  records: Records,
  input: Input,
  context: CommandContext
): PreparedCommit {
  const changes = command(records, input, context);
  return { changes, records: applyChanges(records, changes) };
}

async function prepareSlicedCommit<Input>(
  { createTask, onProgress }: SlicedCommand<Input>,
  records: Records,
  input: Input,
  context: CommandContext
): Promise<PreparedCommit> {
  function* computeChanges() {
    const changes = yield* scaleTask(createTask(records, input, context), 0, 0.5);
    const nextRecords = yield* scaleTask(applyChangesByType(records, changes), 0.5, 0.55);
    // Fills `findGroup`'s cache, so that the next render does not replay every group in one block.
    const deriveGroups = visitItems(changes.stockGroup ?? [], ({ id }) =>
      findGroup(nextRecords, id)
    );
    yield* scaleTask(deriveGroups, 0.55, 0.7);
    return { changes, records: nextRecords };
  }
  const result = await runInSlices(computeChanges(), onProgress);
  return { ...result, onWriteProgress: scaleProgress(onProgress, 0.7, 1) };
}

export function createRecordStore(options: RecordStoreOptions): RecordStore {
  const { storage, generateId, getNow = () => new Date() } = options;
  const { documents, migrations = MIGRATIONS } = options;
  const schemaVersion = getSchemaVersion(migrations);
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

  async function readStoredVersion(): Promise<number> {
    const version = Number((await storage.getItem(SCHEMA_VERSION_KEY)) ?? schemaVersion);
    if (Number.isInteger(version) && version >= 1 && version <= schemaVersion) return version;
    throw new StorageOpenError(
      version > schemaVersion ? 'newerVersion' : 'unreadable',
      `stored schemaVersion ${version} is outside 1 to ${schemaVersion}`
    );
  }

  /** Writes the shards that differ from `previousRecords`, or all shards without it. */
  async function write(
    records: Records,
    previousRecords?: Records,
    onProgress?: ProgressListener
  ): Promise<void> {
    const entries = await serializeShards(records, previousRecords, onProgress);
    try {
      await storage.setMany({ ...entries, [SCHEMA_VERSION_KEY]: String(schemaVersion) });
    } catch (cause) {
      const keyCount = Object.keys(entries).length;
      throw new StorageWriteError(`setMany failed for ${keyCount} shards`, { cause });
    }
  }

  async function migrate(storedVersion: number): Promise<void> {
    const storedRecords = await readTables(RECORD_TYPES);
    try {
      if (!documents) throw new Error('options.documents is required for the snapshot');
      const snapshotStore = createSnapshotStore(documents, getNow);
      await snapshotStore.writeSnapshot(storedRecords, 'migration', {
        schemaVersion: storedVersion,
      });
      const tables = mapRecordTypes<UntypedTables>((type) => storedRecords[type].listAll());
      const migratedTables = migrateTables(tables, storedVersion, migrations);
      await write(applyChanges(EMPTY_RECORDS, migratedTables as RecordChanges));
    } catch (cause) {
      const message = `migration from schemaVersion ${storedVersion} to ${schemaVersion} failed`;
      throw new StorageOpenError('migrationFailed', message, { cause });
    }
  }

  async function load(): Promise<void> {
    try {
      const storedVersion = await readStoredVersion();
      if (storedVersion < schemaVersion) await migrate(storedVersion);
      // A retry shows the app only once the log entries have proved readable too.
      if (state.getState().status === 'opening') {
        const launchTypes = RECORD_TYPES.filter((type) => type !== 'logEntry');
        state.setState({ records: await readTables(launchTypes), status: 'ready' });
        state.setState({ records: await readTables(['logEntry']), areLogsLoaded: true });
      } else {
        const records = await readTables(RECORD_TYPES);
        state.setState({ records, status: 'ready', areLogsLoaded: true });
      }
    } catch (error) {
      const status = error instanceof StorageOpenError ? error.reason : 'unreadable';
      state.setState({ status, records: EMPTY_RECORDS, areLogsLoaded: false });
    }
  }

  function requireRecords(): Records {
    const { status, records, areLogsLoaded } = state.getState();
    if (status === 'ready' && areLogsLoaded) return records;
    throw new StorageOpenError('unreadable', `record store status is ${status}, not ready`);
  }

  return {
    state,
    open: () => enqueue(load),
    readAllRecords: () => enqueue(async () => requireRecords()),
    commit: (command, input) =>
      enqueue(async () => {
        const previousRecords = requireRecords();
        const context = { now: getNow(), generateId };
        const { changes, records, onWriteProgress } = isSlicedCommand(command)
          ? await prepareSlicedCommit(command, previousRecords, input, context)
          : prepareCommit(command, previousRecords, input, context);
        const result = { previousRecords, changes };
        if (countChanges(changes) === 0) return result;
        await write(records, previousRecords, onWriteProgress);
        state.setState({ records });
        commitListeners.forEach((listener) => listener(result));
        return result;
      }),
    replaceUnopened: (records) =>
      enqueue(async () => {
        const { status } = state.getState();
        if (status === 'ready' || status === 'opening') {
          throw new Error(`replaceUnopened requires a failed open, but status is ${status}`);
        }
        await write(records);
        state.setState({ records, status: 'ready', areLogsLoaded: true });
      }),
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
