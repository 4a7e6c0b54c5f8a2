import fc from 'fast-check';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { createIndex } from './selectors';
import { deleteTanks, updateTank } from './tanks/commands';

function buildRooms() {
  const builder = new FishRoomBuilder();
  const roomIds = ['A', 'B', 'C'].map((name) => builder.addRoom(name));
  return { builder, roomIds, listTanksByRoom: createIndex('tank', (tank) => tank.roomId) };
}

test('an index equals a scan of the table, whichever version is read next', () => {
  const { builder, roomIds, listTanksByRoom } = buildRooms();
  const versions = [builder.records];
  for (let index = 0; index < 30; index++) {
    const tankId = builder.addTank('Tank', { roomId: roomIds[index % 3] });
    versions.push(builder.records);
    if (index % 2) builder.runCommand(updateTank, { tankId, roomId: roomIds[0] });
    if (index % 5 === 0) builder.runCommand(deleteTanks, { tankIds: [tankId] });
    versions.push(builder.records);
  }

  fc.assert(
    fc.property(fc.constantFrom(...versions), fc.constantFrom(...roomIds), (records, roomId) => {
      const expected = records.tank.listUndeleted().filter((tank) => tank.roomId === roomId);
      expect(new Set(listTanksByRoom(records, roomId))).toEqual(new Set(expected));
    }),
    { seed: 1 }
  );
});

test('a list keeps its identity while other keys change', () => {
  const { builder, roomIds, listTanksByRoom } = buildRooms();
  builder.addTank('First', { roomId: roomIds[0] });
  const list = listTanksByRoom(builder.records, roomIds[0]);

  builder.addTank('Second', { roomId: roomIds[1] });

  expect(listTanksByRoom(builder.records, roomIds[0])).toBe(list);
});
