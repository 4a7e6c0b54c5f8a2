import {
  applyChanges,
  applyChangesByType,
  EMPTY_RECORDS,
  type Records,
} from '@/lib/domain/records';
import { mergeBackup } from '@/lib/domain/restore';
import {
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type BaseRecord,
  type RecordType,
} from '@/lib/domain/schemas';
import { runInSlices } from '@/lib/domain/slicedTask';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import type { Services } from '@/lib/services/services';
import type { SharedFile } from '@/lib/services/sharing';
import type { RecordStore } from '@/lib/store/recordStore';
import { listShardKeys, parseShard, SCHEMA_VERSION_KEY } from '@/lib/store/shards';
import { discardCloudDeviceId } from '@/lib/sync/cloud/cursor';
import { createTimeSlicer } from '@/lib/utils/scheduling';

import { writeExportFile } from './exportBackup';
import { createTextSource } from './json';
import { restoreWithPhotos } from './restorePhotos';
import type { RestoreTarget } from './restoreTarget';
import { writeFileAtomically, type ByteSource } from './streams';
import { createZipSource, type ZipInput } from './zipWriter';

export const RECOVERY_DIRECTORY = 'recovery';

type RecoveryServices = Pick<
  Services,
  'storage' | 'secureStorage' | 'documents' | 'cache' | 'generateId'
>;

/** A ZIP of every value that a recovery overwrites, unparsed, with one entry per storage key. */
function createRawCopySource(storage: KeyValueStorage): ByteSource {
  return async (sink) => {
    const inputs: ZipInput[] = [];
    // One key at a time, so that a row that the database cannot return costs only that row.
    for (const key of [SCHEMA_VERSION_KEY, ...RECORD_TYPES.flatMap(listShardKeys)]) {
      try {
        const value = await storage.getItem(key);
        if (value !== null) inputs.push({ name: `${key}.json`, source: createTextSource(value) });
      } catch (error) {
        inputs.push({ name: `${key}.error.txt`, source: createTextSource(String(error)) });
      }
    }
    await createZipSource(inputs)(sink);
  };
}

export function exportRawCopy(
  { storage, cache }: RecoveryServices,
  now: Date
): Promise<SharedFile> {
  const naming = { title: 'Shoalbook-stored-data', now, format: 'zip' } as const;
  return writeExportFile(cache, naming, createRawCopySource(storage));
}

async function salvageShard(storage: KeyValueStorage, type: RecordType, key: string) {
  try {
    const items = parseShard(key, await storage.getItem(key));
    return items.flatMap<BaseRecord>((item) => RECORD_SCHEMAS[type].safeParse(item).data ?? []);
  } catch {
    return [];
  }
}

/** The valid records of every shard that can still be parsed. */
async function salvageRecords(storage: KeyValueStorage): Promise<Records> {
  const yieldIfDue = createTimeSlicer();
  let records = EMPTY_RECORDS;
  for (const type of RECORD_TYPES) {
    for (const key of listShardKeys(type)) {
      records = applyChanges(records, { [type]: await salvageShard(storage, type, key) });
      await yieldIfDue();
    }
  }
  return records;
}

/**
 * Restores into a database that failed to open. What is still readable in a damaged one is merged
 * with the backup, so that changes made since the backup survive. Records of another schema
 * version are not interpreted, and remain in the raw copy only.
 */
export function createRecoveryTarget(
  services: RecoveryServices,
  recordStore: RecordStore
): RestoreTarget {
  const { storage, documents, generateId } = services;
  const readRecords = async () =>
    recordStore.state.getState().status === 'unreadable' ? salvageRecords(storage) : EMPTY_RECORDS;

  return {
    isRecovery: true,
    readRecords,
    async restoreBackup({ backup }, onProgress) {
      const now = new Date();
      const records = await readRecords();
      const changes = await runInSlices(
        mergeBackup.createTask(records, backup.records, { now, generateId })
      );
      const restoredRecords = await runInSlices(applyChangesByType(records, changes));
      await restoreWithPhotos({ documents, backup, restoredRecords, onProgress }, async () => {
        const path = `${RECOVERY_DIRECTORY}/${now.getTime()}.zip`;
        const temporaryPath = `${RECOVERY_DIRECTORY}/partial.tmp`;
        await writeFileAtomically(documents, { path, temporaryPath }, createRawCopySource(storage));
        onProgress(1);
        // This device's iCloud files may hold more than it now does, so it must not overwrite them.
        await discardCloudDeviceId(services);
        await recordStore.replaceUnopened(restoredRecords);
      });
    },
  };
}
