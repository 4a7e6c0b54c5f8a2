import { subWeeks } from 'date-fns/subWeeks';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { createStorageWithRecords, openTestStore } from '@/dev/testing/testStore';
import { addPhotos } from '@/lib/domain/photos/commands';
import { listPhotos } from '@/lib/domain/photos/selectors';

import { addLogEntries, addLogEntry, deleteLogEntry, updateLogEntry } from './commands';
import { saveLogEntry } from './saveLogEntry';
import { listTankEntries } from './selectors';

function setUp() {
  const builder = new FishRoomBuilder(new Date(2027, 0, 10, 12));
  return { builder, tankId: builder.addTank('A1') };
}

it('adds a maintenance entry dated now by default, with the temperature rounded', () => {
  const { builder, tankId } = setUp();
  builder.runCommand(addLogEntry, { tankId, tempC: 25.5556, date: undefined });
  expect(listTankEntries(builder.records, tankId)).toMatchObject([
    { type: 'maintenance', date: builder.now.toISOString(), tempC: 25.6 },
  ]);
});

it('accepts a reading of 0 as the only value', () => {
  const { builder, tankId } = setUp();
  expect(builder.runCommand(addLogEntry, { tankId, ammoniaPpm: 0 }).logEntry).toHaveLength(1);
});

it.each([
  [{ text: '  ' }, 'no value and no text'],
  [{ ph: 15 }, 'logEntry.ph'],
  [{ waterChangePct: 0 }, 'logEntry.waterChangePct'],
  [{ tempC: 78 }, 'logEntry.tempC'],
])('rejects %j', (fields, message) => {
  const { builder, tankId } = setUp();
  expect(() => builder.runCommand(addLogEntry, { tankId, ...fields })).toThrow(message);
});

it('rejects an id that is already stored', () => {
  const { builder, tankId } = setUp();
  const entry = { id: builder.generateId(), tankId, ph: 7 };
  builder.runCommand(addLogEntry, entry);
  expect(() => builder.runCommand(addLogEntry, entry)).toThrow('already exists');
});

it('rejects a bulk entry when one tank is unknown', () => {
  const { builder, tankId } = setUp();
  const entries = [tankId, builder.generateId()].map((id) => ({ tankId: id, ph: 7 }));
  expect(() => builder.runCommand(addLogEntries, entries)).toThrow('not found');
});

it('clears a field set to null and keeps an omitted one', () => {
  const { builder, tankId } = setUp();
  const entryId = builder.addLogEntry(tankId, { ph: 7, khDegrees: 4 });
  builder.runCommand(updateLogEntry, { entryId, ph: null });
  expect(builder.records.logEntry.get(entryId)).toMatchObject({ ph: null, khDegrees: 4 });
});

it('deletes an entry with its photos', () => {
  const { builder, tankId } = setUp();
  const entryId = builder.addLogEntry(tankId, { ph: 7 });
  const photos = [{ id: builder.generateId() }];
  builder.runCommand(addPhotos, { ownerType: 'log', ownerId: entryId, photos });
  builder.runCommand(deleteLogEntry, { entryId });
  expect(listTankEntries(builder.records, tankId)).toEqual([]);
  expect(listPhotos(builder.records, entryId)).toEqual([]);
});

it('saves a new entry and its photos as one change', () => {
  const { builder, tankId } = setUp();
  const entryId = builder.generateId();
  const photoEdits = { addedPhotos: [{ id: builder.generateId() }], removedPhotoIds: [] };
  const submission = { entryId, isNew: true, fields: { tankId, ph: 7 }, photoEdits };
  expect(builder.runCommand(saveLogEntry, submission)).toMatchObject({
    logEntry: [{ id: entryId }],
    photo: [{ ownerId: entryId }],
  });
});

it('stores and reopens five years of weekly entries for 60 tanks within the storage limits', async () => {
  const builder = new FishRoomBuilder();
  const tankIds = Array.from({ length: 60 }, (_, index) => builder.addTank(`Tank ${index}`));
  const entries = tankIds.flatMap((tankId) =>
    Array.from({ length: 260 }, (_, weekCount) => ({
      tankId,
      date: subWeeks(builder.now, weekCount).toISOString(),
      waterChangePct: 30,
      ph: 7.2,
    }))
  );
  const storage = await createStorageWithRecords(builder.records);
  await (await openTestStore({ storage })).commit(addLogEntries, entries);
  const records = await (await openTestStore({ storage })).readAllRecords();
  expect(tankIds.map((id) => listTankEntries(records, id).length)).toEqual(Array(60).fill(260));
});

test('a water change in 30 tanks touches at most 3 shards', () => {
  const builder = new FishRoomBuilder();
  const tankIds = Array.from({ length: 30 }, () => builder.addTank('Jar'));

  builder.runCommand(
    addLogEntries,
    tankIds.map((tankId) => ({ tankId, waterChangePct: 50 }))
  );

  const { size, shards } = builder.records.logEntry;
  expect(size).toBe(30);
  expect(shards.filter((shard) => shard.size > 0).length).toBeLessThanOrEqual(3);
});
