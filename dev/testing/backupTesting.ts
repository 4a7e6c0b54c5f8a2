import { createMemoryFileStore, createReadableFile } from '@/dev/fakes/memoryFiles';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createFakeSecureStorage } from '@/dev/fakes/secureStorage';
import { createRandom } from '@/dev/sampleData/random';
import { createRecord, deleteRecord, requireRecord, type Command } from '@/lib/domain/command';
import { addPhotos } from '@/lib/domain/photos/commands';
import { EMPTY_RECORDS, mapRecordTypes, type Records } from '@/lib/domain/records';
import type { RestoreMode } from '@/lib/domain/restore';
import type { BaseRecord, RecordType } from '@/lib/domain/schemas';
import { ignoreProgress } from '@/lib/domain/slicedTask';
import type { FileStore } from '@/lib/services/files';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { SCHEMA_VERSION } from '@/lib/store/migrations';
import { createRecordStore } from '@/lib/store/recordStore';
import { SCHEMA_VERSION_KEY, serializeShards } from '@/lib/store/shards';
import { OFFLINE_DEVICE_FIELDS } from '@/lib/transfer/backup/backupDocument';
import {
  exportJsonBackup,
  exportZipBackup,
  type BackupFormat,
} from '@/lib/transfer/backup/exportBackup';
import { readBackup } from '@/lib/transfer/backup/readBackup';
import { createStoreTarget } from '@/lib/transfer/backup/restoreTarget';
import { createSnapshotStore } from '@/lib/transfer/backup/snapshots';
import { compareStrings } from '@/lib/utils/text';

import { FishRoomBuilder } from './FishRoomBuilder';

export const BACKUP_TIME = new Date('2027-01-05T12:00:00.000Z');
/** Gives ids that the sample data does not use. */
const BUILDER_SEED = 6001;

export const deleteAllLogEntries: Command<null> = (records, _input, context) => ({
  logEntry: records.logEntry
    .listUndeleted()
    .map((entry) => deleteRecord('logEntry', entry, context)),
});

/** Every record type, non-ASCII text and a tombstone. The group holds 2/3/5 fish. */
export function buildBackupRoom(): FishRoomBuilder {
  const builder = new FishRoomBuilder(BACKUP_TIME, BUILDER_SEED);
  const roomId = builder.addRoom('Zuchtraum Süd');
  const targetRanges = { ph: { min: 6.5, max: 7.5 } };
  const tankId = builder.addTank('Rack A1', { roomId, capacityValue: 75, targetRanges });
  const groupId = builder.addGroup(tankId, { male: 3, female: 3, unsexed: 5 });
  builder.now = new Date(BACKUP_TIME.getTime() + 1000);
  builder.runCommand(
    (_records, _input, context) => ({
      sale: [
        createRecord(
          'sale',
          {
            stockGroupId: groupId,
            tankId,
            male: 1,
            female: 0,
            unsexed: 0,
            price: 4.5,
            currency: 'EUR',
            buyerNote: '',
            channel: 'Club',
            soldAt: '2027-01-05',
            undone: false,
            undoneAt: null,
          },
          context
        ),
      ],
    }),
    null
  );
  builder.addLogEntry(tankId, { waterChangePct: 30, ph: 6.8 });
  builder.addLogEntry(tankId, { type: 'note', text: 'メダカ 🐟 "spawned"\nat dawn' });
  builder.runCommand(
    (records, id: string, context) => ({
      logEntry: [deleteRecord('logEntry', requireRecord(records, 'logEntry', id), context)],
    }),
    builder.addLogEntry(tankId, { waterChangePct: 10 })
  );
  builder.addReminder('Water change', BACKUP_TIME, { tankId, repeat: 'weekly' });
  builder.addBrood(tankId, [groupId]);
  const photos = [{ id: builder.generateId() }, { id: builder.generateId() }];
  builder.runCommand(addPhotos, { ownerType: 'tank', ownerId: tankId, photos });
  return builder;
}

/** A form of `records` that `toEqual` can compare. */
export function listRecords(records: Records) {
  return mapRecordTypes<Record<RecordType, BaseRecord[]>>((type) =>
    records[type].listAll().sort((left, right) => compareStrings(left.id, right.id))
  );
}

export function listPhotoFiles(files: Map<string, Uint8Array>): Record<string, string> {
  const entries = [...files].filter(([path]) => path.startsWith('photos/'));
  return Object.fromEntries(
    entries.map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')])
  );
}

let deviceCount = 0;

/** A device's services that hold `records`, and random bytes as each photo's file. */
export async function createDeviceServices(records = EMPTY_RECORDS, photoSize = 70_000) {
  const { generateId, getInteger } = createRandom(5000 + ++deviceCount);
  const entries = {
    ...(await serializeShards(records, EMPTY_RECORDS)),
    [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION),
  };
  const documents = createMemoryFileStore();
  for (const { localPath } of records.photo.listUndeleted()) {
    documents.files.set(
      localPath,
      Uint8Array.from({ length: photoSize }, () => getInteger(0, 255))
    );
  }
  return {
    storage: createMemoryStorage(entries),
    secureStorage: createFakeSecureStorage(createMemoryStorage()),
    documents,
    cache: createMemoryFileStore(),
    generateId,
  };
}

interface DeviceOptions {
  storage: KeyValueStorage;
  documents: FileStore;
  generateId: () => string;
}

export async function openDevice<Services extends DeviceOptions>(services: Services) {
  const store = createRecordStore(services);
  const snapshotStore = createSnapshotStore(services.documents);
  const target = createStoreTarget(services, store, snapshotStore);
  await store.open();

  async function exportBytes(format: BackupFormat, onProgress = ignoreProgress) {
    const cache = createMemoryFileStore();
    const records = await store.readAllRecords();
    const fields = { deviceFields: OFFLINE_DEVICE_FIELDS, now: BACKUP_TIME, onProgress };
    const writeFile = format === 'zip' ? exportZipBackup : exportJsonBackup;
    const { file } = await writeFile({ ...services, ...fields, cache, records });
    return cache.readBytes(`backup-export/${file.name}`);
  }

  async function restoreBytes(
    bytes: Uint8Array,
    mode: RestoreMode = 'merge',
    onProgress = ignoreProgress
  ) {
    const knownRecords = await store.readAllRecords();
    const backup = await readBackup(createReadableFile('backup', bytes), { knownRecords });
    await target.restoreBackup({ backup, mode, previewedRecords: knownRecords }, onProgress);
  }

  const readRecords = async () => listRecords(await store.readAllRecords());
  return { ...services, store, snapshotStore, exportBytes, restoreBytes, readRecords };
}

export async function createDevice(records = EMPTY_RECORDS) {
  return openDevice(await createDeviceServices(records));
}
