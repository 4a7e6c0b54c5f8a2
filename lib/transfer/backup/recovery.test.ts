import { strFromU8, unzipSync } from 'fflate';

import {
  BACKUP_TIME,
  buildBackupRoom,
  createDeviceServices,
  listRecords,
  openDevice,
} from '@/dev/testing/backupTesting';
import { failEachWrite, FAULT_KINDS } from '@/dev/testing/writeFaults';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { ignoreProgress } from '@/lib/domain/slicedTask';
import type { Services } from '@/lib/services/services';
import { createRecordStore } from '@/lib/store/recordStore';
import { getShardKey } from '@/lib/store/shards';

import { createRecoveryTarget, exportRawCopy, RECOVERY_DIRECTORY } from './recovery';

const builder = buildBackupRoom();
const backup = {
  createdAt: BACKUP_TIME.toISOString(),
  records: builder.records,
  photoSources: new Map(),
};
builder.addTank('Added after the backup');
const DAMAGED_KEY = getShardKey(
  'sale',
  builder.records.sale.shards.findIndex((shard) => shard.size > 0)
);
const DAMAGED_VALUE = '[{"id":"cut sh';

async function createDamagedServices() {
  const services = await createDeviceServices(builder.records, 1);
  services.storage.values.set(DAMAGED_KEY, DAMAGED_VALUE);
  return services;
}

async function recoverFromBackup(
  services: Pick<Services, 'storage' | 'secureStorage' | 'documents' | 'cache' | 'generateId'>
) {
  const store = createRecordStore(services);
  await store.open();
  await createRecoveryTarget(services, store).restoreBackup(
    { backup, mode: 'merge', previewedRecords: EMPTY_RECORDS },
    ignoreProgress
  );
}

function readRawCopy(files: Map<string, Uint8Array>, directory: string): Record<string, string> {
  const [, bytes] =
    [...files].find(([path]) => path.startsWith(directory) && path.endsWith('.zip')) ?? [];
  const entries = Object.entries(bytes ? unzipSync(bytes) : {});
  return Object.fromEntries(
    entries.map(([name, value]) => [name.replace(/\.json$/, ''), strFromU8(value)])
  );
}

it('fills a damaged shard from the backup and keeps later records', async () => {
  const services = await createDamagedServices();
  await recoverFromBackup(services);
  expect(await (await openDevice(services)).readRecords()).toEqual(listRecords(builder.records));
});

it('does not interpret the records of a newer version, and keeps a raw copy of them', async () => {
  const services = await createDeviceServices(builder.records);
  const storedValues = Object.fromEntries(services.storage.values.set('schemaVersion', '99'));
  await recoverFromBackup(services);
  expect(await (await openDevice(services)).readRecords()).toEqual(listRecords(backup.records));
  expect(readRawCopy(services.documents.files, RECOVERY_DIRECTORY)).toEqual(storedValues);
});

it('discards the iCloud device id, so that sync overwrites none of its files', async () => {
  const services = await createDamagedServices();
  const removeItem = jest.spyOn(services.secureStorage, 'removeItem');
  await recoverFromBackup(services);
  expect(removeItem).toHaveBeenCalledTimes(1);
});

it('exports every value that it can read, and the error of one that it cannot', async () => {
  const services = await createDamagedServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('row too big'));
  await exportRawCopy(services, BACKUP_TIME);
  expect(readRawCopy(services.cache.files, '')).toMatchObject({
    [DAMAGED_KEY]: DAMAGED_VALUE,
    'schemaVersion.error.txt': 'Error: row too big',
  });
});

it.each(FAULT_KINDS)(
  'replaces nothing without a raw copy after an injected %s at any write',
  async (kind) => {
    const writeCount = await failEachWrite(kind, createDamagedServices, async (faulty, healthy) => {
      const storedValues = Object.fromEntries(healthy.storage.values);
      const isRecovered = await recoverFromBackup(faulty).then(
        () => true,
        () => false
      );
      expect(
        isRecovered
          ? readRawCopy(healthy.documents.files, RECOVERY_DIRECTORY)
          : Object.fromEntries(healthy.storage.values)
      ).toEqual(storedValues);
    });
    expect(writeCount).toBeGreaterThan(10);
  }
);
