import {
  CloudDevice,
  createSyncedDevices,
  listSortedRecords,
  syncDevices,
} from '@/dev/testing/CloudDevice';
import { deleteLogEntry } from '@/lib/domain/logs/commands';
import { completeReminder, createReminder } from '@/lib/domain/reminders/commands';
import { revertToBackup } from '@/lib/domain/restore';
import { markSold, undoSale } from '@/lib/domain/sales/commands';
import { changeGender, recountGroup } from '@/lib/domain/stock/adjustments';
import { NO_FISH } from '@/lib/domain/stock/counts';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { updateTank } from '@/lib/domain/tanks/commands';

const HOUR_MS = 3_600_000;

const countUnsexed = (unsexed: number) => ({ ...NO_FISH, unsexed });

const sellFish = (device: CloudDevice, groupId: string, count: number) =>
  device.commit(markSold, { groupId, counts: countUnsexed(count), price: 9, currency: 'USD' });

const recountFish = (device: CloudDevice, groupId: string, count: number) =>
  device.commit(recountGroup, { groupId, counts: countUnsexed(count) });

const sexAllFish = (device: CloudDevice, groupId: string) =>
  device.commit(changeGender, { groupId, fromGender: 'unsexed', toCounts: { male: 4, female: 6 } });

/** Syncs, and checks that both devices hold the same records. */
async function syncAndCompare(phone: CloudDevice, tablet: CloudDevice) {
  await syncDevices(phone, tablet);
  expect(listSortedRecords(tablet.records)).toEqual(listSortedRecords(phone.records));
}

describe('two offline devices that start with 10 unsexed fish', () => {
  test('sales of 3 and 2 leave 5 fish and both sales', async () => {
    const { phone, tablet, groupId } = await createSyncedDevices();
    await sellFish(phone, groupId, 3);
    await sellFish(tablet, groupId, 2);
    await syncAndCompare(phone, tablet);
    expect(phone.getCounts(groupId)).toEqual(countUnsexed(5));
    expect(phone.records.sale.listUndeleted()).toHaveLength(2);
  });

  test('two recounts to 5 leave 5', async () => {
    const { phone, tablet, groupId } = await createSyncedDevices();
    await recountFish(phone, groupId, 5);
    await recountFish(tablet, groupId, 5);
    await syncAndCompare(phone, tablet);
    expect(phone.getCounts(groupId)).toEqual(countUnsexed(5));
  });

  test('a sale of 3 and a later recount to 7 leave 7', async () => {
    const { phone, tablet, groupId } = await createSyncedDevices();
    await sellFish(phone, groupId, 3);
    tablet.time += HOUR_MS;
    await recountFish(tablet, groupId, 7);
    await syncAndCompare(phone, tablet);
    expect(phone.getCounts(groupId)).toEqual(countUnsexed(7));
  });

  test('sexing the fish on both leaves 4 males and 6 females', async () => {
    const { phone, tablet, groupId } = await createSyncedDevices();
    await sexAllFish(phone, groupId);
    await sexAllFish(tablet, groupId);
    await syncAndCompare(phone, tablet);
    expect(phone.getCounts(groupId)).toEqual({ male: 4, female: 6, unsexed: 0 });
  });

  test.each([
    ['before', -1000],
    ['after', 1000],
  ])('selling all fish %s the other sexes them archives the group', async (_, offsetMs) => {
    const { phone, tablet, groupId } = await createSyncedDevices();
    await sexAllFish(phone, groupId);
    tablet.time += offsetMs;
    await sellFish(tablet, groupId, 10);
    await syncAndCompare(phone, tablet);
    expect(requireGroup(phone.records, groupId)).toMatchObject({ total: 0, status: 'archived' });
  });

  test('undoing one sale on both returns its fish once', async () => {
    const { phone, tablet, groupId } = await createSyncedDevices();
    const saleId = (await sellFish(phone, groupId, 3)).changes.sale![0]!.id;
    await syncDevices(phone, tablet);
    await phone.commit(undoSale, { saleId });
    tablet.time += HOUR_MS;
    await tablet.commit(undoSale, { saleId });
    await syncAndCompare(phone, tablet);
    expect(phone.getCounts(groupId)).toEqual(countUnsexed(10));
  });
});

test('the later of two edits to one tank wins whole', async () => {
  const { phone, tablet, tankId } = await createSyncedDevices();
  await phone.commit(updateTank, { tankId, notes: 'Sponge filter' });
  tablet.time += HOUR_MS;
  await tablet.commit(updateTank, { tankId, name: 'Rack B1' });
  await syncAndCompare(phone, tablet);
  expect(phone.records.tank.get(tankId)).toMatchObject({ name: 'Rack B1', notes: '' });
});

test('an edit on a device with a slow clock wins over what it edited', async () => {
  const { phone, tablet, tankId } = await createSyncedDevices();
  tablet.time -= 48 * HOUR_MS;
  await tablet.commit(updateTank, { tankId, name: 'Rack B1' });
  await syncAndCompare(phone, tablet);
  expect(phone.records.tank.get(tankId)?.name).toBe('Rack B1');
});

test('completing one reminder on both devices logs one entry', async () => {
  const { phone, tablet, tankId } = await createSyncedDevices();
  const occurrence = { reminderId: phone.generateId(), dueAt: new Date(phone.time).toISOString() };
  const { reminderId: id, dueAt } = occurrence;
  await phone.commit(createReminder, {
    id,
    tankId,
    dueAt,
    title: 'Feed',
    createsMaintenance: true,
  });
  await syncDevices(phone, tablet);
  await phone.commit(completeReminder, occurrence);
  tablet.time += HOUR_MS;
  await tablet.commit(completeReminder, occurrence);
  await syncAndCompare(phone, tablet);
  expect(phone.records.logEntry.listAll().filter(({ text }) => text === 'Feed')).toHaveLength(1);
});

test('going back to a backup restores, on both devices, logs whose deletion has synced', async () => {
  const { phone, tablet, entryId } = await createSyncedDevices();
  const backup = phone.records;
  await phone.commit(deleteLogEntry, { entryId });
  await syncDevices(phone, tablet);
  await phone.commit(revertToBackup, backup);
  await syncAndCompare(phone, tablet);
  expect(tablet.records.logEntry.listUndeleted()).toMatchObject([{ id: entryId }]);
});
