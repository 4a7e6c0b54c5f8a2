import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { mergeRecords } from './merge';
import { countChanges } from './records';

const LATER = '2027-01-02T00:00:00.000Z';
const EARLIER = '2026-12-31T00:00:00.000Z';

function createFixture() {
  const builder = new FishRoomBuilder(new Date('2027-01-01T00:00:00.000Z'));
  const roomId = builder.addRoom('Garage');
  const room = builder.records.room.get(roomId)!;
  return { builder, room };
}

test('takes a later record with its own timestamps', () => {
  const { builder, room } = createFixture();
  const laterRoom = { ...room, name: 'Attic', updatedAt: LATER };
  expect(builder.runCommand(mergeRecords, { room: [laterRoom] }).room).toEqual([laterRoom]);
});

test('ignores an earlier tombstone', () => {
  const { builder, room } = createFixture();
  const tombstone = { ...room, deleted: true, updatedAt: EARLIER };
  expect(countChanges(builder.runCommand(mergeRecords, { room: [tombstone] }))).toBe(0);
});

test.each([
  ['Attic', 'Garage'],
  ['Shed', 'Shed'],
])('resolves a tie of %s with Garage to %s', (name, expectedName) => {
  const { builder, room } = createFixture();
  builder.runCommand(mergeRecords, { room: [{ ...room, name }] });
  expect(builder.records.room.get(room.id)?.name).toBe(expectedName);
});

test('treats a record with reordered keys as unchanged', () => {
  const { builder, room } = createFixture();
  const { id, ...fields } = room;
  expect(countChanges(builder.runCommand(mergeRecords, { room: [{ ...fields, id }] }))).toBe(0);
});

test('takes the latest of several incoming versions', () => {
  const { builder, room } = createFixture();
  const latest = { ...room, updatedAt: '2027-01-03T00:00:00.000Z' };
  const changes = builder.runCommand(mergeRecords, {
    room: [latest, { ...room, updatedAt: LATER }],
  });
  expect(changes.room).toEqual([latest]);
});
