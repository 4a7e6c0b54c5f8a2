import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CloudDevice } from '@/dev/testing/CloudDevice';
import { RECORD_TYPES } from '@/lib/domain/schemas';
import { selectGroups } from '@/lib/domain/stock/selectors';

// The fixtures are frozen: every later release must open them unchanged.
const CONTAINER_DIRECTORY = path.join(__dirname, 'fixtures/v1');

const listFixtures = (directory: string) =>
  readdirSync(path.join(CONTAINER_DIRECTORY, directory)).map((name) => `${directory}/${name}`);
const readFixture = (fixturePath: string) =>
  readFileSync(path.join(CONTAINER_DIRECTORY, fixturePath));

const [deviceDirectory = ''] = listFixtures('devices');
const [photoPath = ''] = listFixtures('photos');

async function syncWithFixtures() {
  const { cloudFiles, documents, drive } = new CloudDevice();
  await cloudFiles.createDirectory(deviceDirectory);
  for (const filePath of listFixtures(deviceDirectory)) {
    await cloudFiles.writeText(filePath, readFixture(filePath).toString());
  }
  await documents.writeBytes(photoPath, readFixture(photoPath));
  await cloudFiles.uploadFile(photoPath, photoPath);
  const device = await new CloudDevice(drive).launch();
  await device.cloudSync.syncNow();
  return device;
}

describe('an iCloud container of format version 1', () => {
  test.each(RECORD_TYPES)('gives every field of each %s', async (type) => {
    const expectedRecords = JSON.parse(
      readFixture(`${deviceDirectory}/${type}.json`).toString()
    ).records;
    expect((await syncWithFixtures()).records[type].listAll()).toMatchObject(expectedRecords);
  });

  test('gives the counts that its history implies', async () => {
    expect(selectGroups((await syncWithFixtures()).records)).toMatchObject([
      { commonName: 'Guppy', variant: 'Moscow Blue', male: 3, female: 4, unsexed: 0 },
    ]);
  });

  test('gives its photo', async () => {
    const { documents } = await syncWithFixtures();
    expect(await documents.readBytes(photoPath)).toEqual(readFixture(photoPath));
  });
});
