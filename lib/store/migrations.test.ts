import { createReadableFile } from '@/dev/fakes/memoryFiles';
import {
  buildBackupRoom,
  createDevice,
  createDeviceServices,
  listRecords,
  openDevice,
} from '@/dev/testing/backupTesting';
import { failEachWrite, FAULT_KINDS } from '@/dev/testing/writeFaults';
import type { Records } from '@/lib/domain/records';
import type { Tank } from '@/lib/domain/schemas';
import { readBackup } from '@/lib/transfer/backup/readBackup';

import type { Migration } from './migrations';

const { records } = buildBackupRoom();

function createRenameMigration(suffix: string): Migration {
  return (tables) => ({
    ...tables,
    tank: (tables.tank as Tank[]).map((tank) => ({ ...tank, name: tank.name + suffix })),
  });
}

const migrations = [createRenameMigration(' v2'), createRenameMigration(' v3')];
const listTankNames = ({ tank }: Records) => tank.listAll().map(({ name }) => name);

it('runs each migration once, in order', async () => {
  const services = { ...(await createDeviceServices(records)), migrations };
  await openDevice(services);
  const { store } = await openDevice(services);
  expect(listTankNames(await store.readAllRecords())).toEqual(['Rack A1 v2 v3']);
  expect(services.storage.values.get('schemaVersion')).toBe('3');
});

it('starts from the stored version', async () => {
  const services = { ...(await createDeviceServices(records)), migrations };
  services.storage.values.set('schemaVersion', '2');
  const { store } = await openDevice(services);
  expect(listTankNames(await store.readAllRecords())).toEqual(['Rack A1 v3']);
});

it('first writes a snapshot of the old version, which is migrated when it is read', async () => {
  const { snapshotStore } = await openDevice({
    ...(await createDeviceServices(records)),
    migrations,
  });
  const [snapshot] = await snapshotStore.listSnapshots();
  const original = await snapshotStore.readSnapshot(snapshot.fileName);
  const migrated = await snapshotStore.readSnapshot(snapshot.fileName, { migrations });

  expect(snapshot.reason).toBe('migration');
  expect(listRecords(original.records)).toEqual(listRecords(records));
  expect(listTankNames(migrated.records)).toEqual(['Rack A1 v2 v3']);
});

it('migrates an older backup when it is read', async () => {
  const bytes = await (await createDevice(records)).exportBytes('json');
  const backup = await readBackup(createReadableFile('backup.json', bytes), { migrations });
  expect(listTankNames(backup.records)).toEqual(['Rack A1 v2 v3']);
});

it('leaves the stored values untouched when a migration throws', async () => {
  const services = await createDeviceServices(records);
  const storedValues = new Map(services.storage.values);
  const failMigration = () => {
    throw new Error('migration defect');
  };
  const { store } = await openDevice({ ...services, migrations: [failMigration] });
  expect(store.state.getState().status).toBe('migrationFailed');
  expect(services.storage.values).toEqual(storedValues);
});

it.each(FAULT_KINDS)('reopens whole after an injected %s at any write', async (kind) => {
  const expectedRecords = migrations.reduce(
    (tables, migrate) => migrate(tables),
    listRecords(records) as Parameters<Migration>[0]
  );
  const writeCount = await failEachWrite(
    kind,
    () => createDeviceServices(records, 1),
    async (faulty, healthy) => {
      const storedValues = new Map(healthy.storage.values);
      const { store, snapshotStore } = await openDevice({ ...faulty, migrations });
      if (store.state.getState().status === 'ready') {
        expect(await snapshotStore.listSnapshots()).toHaveLength(1);
      } else {
        expect(healthy.storage.values).toEqual(storedValues);
      }
      const reopened = await openDevice({ ...healthy, migrations });
      expect(await reopened.readRecords()).toEqual(expectedRecords);
    }
  );
  expect(writeCount).toBeGreaterThan(10);
});
