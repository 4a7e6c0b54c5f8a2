import { isNewerRecord, mergeRecords } from '@/lib/domain/merge';
import { mapRecordTypes, type RecordChanges, type Records } from '@/lib/domain/records';
import { RECORD_TYPES, type BaseRecord, type RecordType } from '@/lib/domain/schemas';
import type { CloudFiles } from '@/lib/services/cloudFiles';
import type { DeviceStore } from '@/lib/store/deviceStore';
import type { RecordStore } from '@/lib/store/recordStore';
import { computeRevision } from '@/lib/store/revision';
import { parseRecordFile, RecordFileError, serializeRecordFile } from '@/lib/transfer/recordFile';
import { createBackgroundSlicer } from '@/lib/utils/scheduling';

import { getDeviceDirectory, type SyncCursor } from './cursor';

export interface RecordSyncContext {
  cloudFiles: CloudFiles;
  recordStore: RecordStore;
  cursorStore: DeviceStore<SyncCursor>;
}

export interface ChangedFile {
  path: string;
  type: RecordType;
  /** Null while the file is not downloaded. */
  version: string | null;
}

export type SkipReason = RecordFileError['reason'] | 'notDownloaded';

const getFileName = (type: RecordType) => `${type}.json`;

/** The record files of `deviceIds` that differ from the versions that have been merged. */
export async function listChangedFiles(
  { cloudFiles, cursorStore }: RecordSyncContext,
  deviceIds: readonly string[]
): Promise<ChangedFile[]> {
  const { mergedVersions } = cursorStore.state.getState();
  const files: ChangedFile[] = [];
  for (const directory of deviceIds.map(getDeviceDirectory)) {
    const names = await cloudFiles.listNames(directory);
    for (const type of RECORD_TYPES) {
      if (!names.includes(getFileName(type))) continue;
      const path = `${directory}/${getFileName(type)}`;
      const version = await cloudFiles.requestFileVersion(path);
      if (version !== mergedVersions[path]) files.push({ path, type, version });
    }
  }
  return files;
}

async function readRecords<Type extends RecordType>(
  cloudFiles: CloudFiles,
  path: string,
  type: Type,
  records: Records
): Promise<BaseRecord[] | SkipReason> {
  const text = await cloudFiles.readText(path);
  if (text === null) return 'notDownloaded';
  try {
    return await parseRecordFile(type, text, records[type]);
  } catch (error) {
    if (error instanceof RecordFileError) return error.reason;
    throw error;
  }
}

/** Merges `files` in one commit, and returns the reason for each file that it had to skip. */
export async function mergeFiles(
  { cloudFiles, recordStore, cursorStore }: RecordSyncContext,
  files: readonly ChangedFile[]
): Promise<SkipReason[]> {
  const records = await recordStore.readAllRecords();
  const winners = mapRecordTypes<Record<RecordType, Map<string, BaseRecord>>>(() => new Map());
  const mergedVersions: Record<string, string> = {};
  const skipReasons: SkipReason[] = [];

  for (const { path, type, version } of files) {
    const result = version ? await readRecords(cloudFiles, path, type, records) : 'notDownloaded';
    if (typeof result === 'string') {
      skipReasons.push(result);
      continue;
    }
    const yieldIfDue = createBackgroundSlicer();
    for (const [index, record] of result.entries()) {
      const current = winners[type].get(record.id) ?? records[type].get(record.id);
      if (isNewerRecord(record, current)) winners[type].set(record.id, record);
      if (index % 100 === 99) await yieldIfDue();
    }
    if (version) mergedVersions[path] = version;
  }

  if (skipReasons.length < files.length) {
    const incoming = mapRecordTypes<RecordChanges>((type) => [...winners[type].values()]);
    await recordStore.commit(mergeRecords, incoming);
    await cursorStore.update((cursor) => ({
      mergedVersions: { ...cursor.mergedVersions, ...mergedVersions },
    }));
  }
  return skipReasons;
}

const serializeTable = <Type extends RecordType>(records: Records, type: Type) =>
  serializeRecordFile(type, records[type]);

/** Writes each table that changed since its last write, or whose file has disappeared. */
export async function writeChangedFiles(
  { cloudFiles, recordStore, cursorStore }: RecordSyncContext,
  deviceId: string,
  onTransfer: () => void
): Promise<void> {
  const records = await recordStore.readAllRecords();
  const directory = getDeviceDirectory(deviceId);
  const names = await cloudFiles.listNames(directory);
  for (const type of RECORD_TYPES) {
    if (records[type].size === 0) continue;
    const revision = await computeRevision(records[type]);
    const { writtenRevisions } = cursorStore.state.getState();
    if (revision === writtenRevisions[type] && names.includes(getFileName(type))) continue;
    onTransfer();
    const text = await serializeTable(records, type);
    await cloudFiles.writeText(`${directory}/${getFileName(type)}`, text);
    await cursorStore.update({ writtenRevisions: { ...writtenRevisions, [type]: revision } });
  }
}
