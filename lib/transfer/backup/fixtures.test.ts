import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createReadableFile } from '@/dev/fakes/memoryFiles';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import {
  createDevice,
  createDeviceServices,
  listRecords,
  openDevice,
} from '@/dev/testing/backupTesting';
import type { Records } from '@/lib/domain/records';
import { selectActiveGroups } from '@/lib/domain/stock/selectors';

import { readSnapshotFile, readSnapshotSummary } from './snapshotFile';

// The fixtures are frozen: every later release must open them as they are.
const readFixture = (name: string) => readFileSync(path.join(__dirname, name));

function expectVersion1Room(records: Records) {
  expect(listRecords(records)).toMatchObject({
    room: [{ name: 'Zuchtraum Süd', createdAt: '2027-01-05T12:00:00.000Z' }],
    tank: [{ name: 'Rack A1', capacityValue: 75, targetRanges: { ph: { min: 6.5, max: 7.5 } } }],
    stockAdjustment: [{ reason: 'added' }],
    sale: [{ male: 1, price: 4.5, currency: 'EUR', soldAt: '2027-01-05' }],
    logEntry: expect.arrayContaining([
      expect.objectContaining({ waterChangePct: 30, ph: 6.8 }),
      expect.objectContaining({ text: 'メダカ 🐟 "spawned"\nat dawn' }),
      expect.objectContaining({ deleted: true }),
    ]),
    photo: [{ ownerType: 'tank' }, { ownerType: 'tank' }],
    reminder: [{ title: 'Water change', repeat: 'weekly' }],
    brood: [{ closed: false }],
  });
  expect(selectActiveGroups(records)).toMatchObject([
    { commonName: 'Guppy', male: 2, female: 3, unsexed: 5 },
  ]);
}

it('opens a version 1 device store', async () => {
  const storage = createMemoryStorage(
    JSON.parse(readFixture('../../store/fixtures/device-store-v1.json').toString())
  );
  const { store } = await openDevice({ ...(await createDeviceServices()), storage });
  expectVersion1Room(await store.readAllRecords());
});

it('opens a version 1 snapshot', async () => {
  const file = createReadableFile(
    'snapshot',
    new Uint8Array(readFixture('fixtures/snapshot-v1.zip'))
  );
  expectVersion1Room((await readSnapshotFile(file, {})).records);
  expect((await readSnapshotSummary(file)).recordCounts).toMatchObject({ tank: 1, logEntry: 2 });
});

it.each([
  ['backup-v1.json', 0],
  ['backup-v1.zip', 2],
])('restores %s', async (name, photoFileCount) => {
  const device = await createDevice();
  await device.restoreBytes(new Uint8Array(readFixture(`fixtures/${name}`)));
  expectVersion1Room(await device.store.readAllRecords());
  expect(await device.documents.listNames('photos')).toHaveLength(photoFileCount);
});
