import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { deleteRecord } from '@/lib/domain/command';
import { applyChanges } from '@/lib/domain/records';

import { deleteRoom, reorderRoom } from './commands';
import { selectRooms, selectRoomSummaries } from './selectors';

test.each(['   ', 'x'.repeat(61)])('the room name "%s" is rejected', (name) => {
  expect(() => new FishRoomBuilder().addRoom(name)).toThrow(/^room\.name/);
});

test('a room that holds tanks cannot be deleted', () => {
  const builder = new FishRoomBuilder();
  const roomId = builder.addRoom('Garage');
  builder.addTank('Tank', { roomId });

  expect(() => builder.runCommand(deleteRoom, { roomId })).toThrow(/holds 1 tanks/);
});

test('a room moves to the given index', () => {
  const builder = new FishRoomBuilder();
  const [, , roomId] = ['Office', 'Garage', 'Attic'].map((name) => builder.addRoom(name));

  builder.runCommand(reorderRoom, { roomId, index: 1 });

  expect(selectRooms(builder.records).map(({ name }) => name)).toEqual([
    'Office',
    'Attic',
    'Garage',
  ]);
});

test('a tank whose room another device deleted is listed under Unassigned', () => {
  const builder = new FishRoomBuilder();
  const roomId = builder.addRoom('Garage');
  builder.addGroup(builder.addTank('Tank', { roomId }), { unsexed: 7 });
  const tombstone = deleteRecord('room', builder.records.room.get(roomId), builder.context);

  const records = applyChanges(builder.records, { room: [tombstone] });

  expect(selectRoomSummaries(records)).toMatchObject([{ room: null, fishCount: 7 }]);
});
