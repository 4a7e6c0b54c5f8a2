import type { Records } from '@/lib/domain/records';
import type { ProgressListener } from '@/lib/domain/slicedTask';
import type { FileStore } from '@/lib/services/files';
import { SCHEMA_VERSION } from '@/lib/store/migrations';
import { toCalendarDate } from '@/lib/utils/dates';
import { createTaskQueue } from '@/lib/utils/scheduling';

import type { Backup, ReadOptions } from './backup';
import { createSnapshotSource, readSnapshotFile, readSnapshotSummary } from './snapshotFile';
import {
  computeRecordsRevision,
  isAheadOfRecords,
  summarizeRecords,
  type SnapshotSummary,
} from './snapshotSummary';
import { writeFileAtomically } from './streams';

/** Android's backup rules name this directory, so it must not change. */
export const LATEST_DIRECTORY = 'snapshots/latest';
const OLDER_DIRECTORY = 'snapshots/older';
const TEMPORARY_PATH = 'snapshots/partial.tmp';
/** Kept of each reason, so that several imports in a row evict no daily snapshot. */
const RETAINED_COUNTS = { daily: 3, change: 1, import: 3, restore: 3, migration: 3 };
const FILE_NAME_PATTERN = /^(\d+)-(daily|change|import|restore|migration)\.zip$/;

export type SnapshotReason = keyof typeof RETAINED_COUNTS;

interface SnapshotLocation {
  /** Unlike `path`, it stays the same when a newer snapshot is written. */
  fileName: string;
  path: string;
  reason: SnapshotReason;
  createdAt: Date;
}

export interface SnapshotInfo extends SnapshotLocation {
  /** Null when the file is damaged. */
  summary: SnapshotSummary | null;
}

interface WriteOptions {
  schemaVersion?: number;
  onProgress?: ProgressListener;
}

export interface SnapshotStore {
  /** Does nothing when every record is a tombstone. Throws `StorageWriteError`. */
  writeSnapshot(records: Records, reason: SnapshotReason, options?: WriteOptions): Promise<void>;
  /** Writes a snapshot unless the local calendar day has one. */
  writeDailySnapshot(records: Records): Promise<void>;
  /** Writes a snapshot unless the latest one holds exactly `records`. */
  writeChangeSnapshot(records: Records): Promise<void>;
  /** Newest first. */
  listSnapshots(): Promise<SnapshotInfo[]>;
  readSnapshot(fileName: string, options?: ReadOptions): Promise<Backup>;
}

export function createSnapshotStore(
  documents: FileStore,
  getNow = () => new Date()
): SnapshotStore {
  const enqueue = createTaskQueue();

  async function listDirectory(directory: string): Promise<SnapshotLocation[]> {
    const locations = (await documents.listNames(directory)).flatMap((fileName) => {
      const match = FILE_NAME_PATTERN.exec(fileName);
      if (!match) return [];
      const [reason, createdAt] = [match[2] as SnapshotReason, new Date(Number(match[1]))];
      return [{ fileName, path: `${directory}/${fileName}`, reason, createdAt }];
    });
    return locations.sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime());
  }

  /** The latest directory comes first whatever the clock said, so its snapshot is never evicted. */
  async function listLocations(): Promise<SnapshotLocation[]> {
    return [...(await listDirectory(LATEST_DIRECTORY)), ...(await listDirectory(OLDER_DIRECTORY))];
  }

  async function rotateSnapshots(latestFileName: string, reason: SnapshotReason, records: Records) {
    for (const { fileName, path } of await listDirectory(LATEST_DIRECTORY)) {
      if (fileName !== latestFileName) await documents.move(path, `${OLDER_DIRECTORY}/${fileName}`);
    }
    const locations = (await listLocations()).filter((location) => location.reason === reason);
    for (const location of locations.slice(RETAINED_COUNTS[reason])) {
      const { path, summary } = await readInfo(location);
      if (!summary || !isAheadOfRecords(summary, records)) await documents.remove(path);
    }
  }

  async function write(records: Records, reason: SnapshotReason, options: WriteOptions = {}) {
    const { schemaVersion: version = SCHEMA_VERSION, onProgress } = options;
    const summary = await summarizeRecords(records);
    if (Object.values(summary.recordCounts).every((count) => count === 0)) return;
    const now = getNow();
    const fileName = `${now.getTime()}-${reason}.zip`;
    await writeFileAtomically(
      documents,
      { path: `${LATEST_DIRECTORY}/${fileName}`, temporaryPath: TEMPORARY_PATH },
      createSnapshotSource(
        records,
        { version, createdAt: now.toISOString(), ...summary },
        onProgress
      )
    );
    // The snapshot is complete, and the next one repeats a rotation that fails.
    await rotateSnapshots(fileName, reason, records).catch(() => undefined);
  }

  async function readInfo(location: SnapshotLocation): Promise<SnapshotInfo> {
    const summary = await documents
      .openReader(location.path)
      .then(readSnapshotSummary)
      .catch(() => null);
    return { ...location, summary };
  }

  return {
    writeSnapshot: (records, reason, options) => enqueue(() => write(records, reason, options)),
    writeDailySnapshot: (records) =>
      enqueue(async () => {
        const today = toCalendarDate(getNow());
        const isWritten = (await listLocations()).some(
          ({ reason, createdAt }) => reason === 'daily' && toCalendarDate(createdAt) === today
        );
        if (!isWritten) await write(records, 'daily');
      }),
    writeChangeSnapshot: (records) =>
      enqueue(async () => {
        const [latest] = await listLocations();
        const latestRevision = latest && (await readInfo(latest)).summary?.revision;
        if (latestRevision !== (await computeRecordsRevision(records)))
          await write(records, 'change');
      }),
    listSnapshots: () => enqueue(async () => Promise.all((await listLocations()).map(readInfo))),
    readSnapshot: (fileName, options = {}) =>
      enqueue(async () => {
        const location = (await listLocations()).find((item) => item.fileName === fileName);
        if (!location) throw new Error(`snapshot ${fileName} does not exist`);
        return readSnapshotFile(await documents.openReader(location.path), options);
      }),
  };
}
