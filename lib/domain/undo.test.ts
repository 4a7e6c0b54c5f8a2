import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { addToGroup, recordLoss } from './stock/adjustments';
import { NO_FISH } from './stock/counts';
import { createTank, updateTank } from './tanks/commands';
import { findTank } from './tanks/selectors';
import { undoCommit } from './undo';

function commit(builder, command, input) {
  const previousRecords = builder.records;
  return { previousRecords, changes: builder.runCommand(command, input) };
}

test('undoing an edit restores the values with a later updatedAt', () => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Old');
  const edit = commit(builder, updateTank, { tankId, name: 'New' });

  builder.runCommand(undoCommit, edit);

  const tank = findTank(builder.records, tankId);
  expect(tank.name).toBe('Old');
  expect(tank.updatedAt > edit.changes.tank[0].updatedAt).toBe(true);
});

test('undoing a creation writes a tombstone', () => {
  const builder = new FishRoomBuilder();
  const creation = commit(builder, createTank, { name: 'Tank' });

  builder.runCommand(undoCommit, creation);

  expect(builder.records.tank.listAll()).toMatchObject([{ name: 'Tank', deleted: true }]);
});

test('undo is refused once the record has changed', () => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('First');
  const edit = commit(builder, updateTank, { tankId, name: 'Second' });
  builder.runCommand(updateTank, { tankId, name: 'Third' });

  expect(() => builder.runCommand(undoCommit, edit)).toThrow(/has changed since the commit/);
});

test('undo is refused once the record has gained a dependent', () => {
  const builder = new FishRoomBuilder();
  const creation = commit(builder, createTank, { name: 'Tank' });
  builder.addGroup(creation.changes.tank[0].id, { unsexed: 5 });

  expect(() => builder.runCommand(undoCommit, creation)).toThrow(/refers to a record/);
});

test('undoing an addition is refused once a later event has removed those fish', () => {
  const builder = new FishRoomBuilder();
  const groupId = builder.addGroup(builder.addTank('Tank'), { male: 1 });
  const counts = { ...NO_FISH, female: 4 };
  const addition = commit(builder, addToGroup, { groupId, counts });
  builder.runCommand(recordLoss, { groupId, counts });

  expect(() => builder.runCommand(undoCommit, addition)).toThrow(/exceed its count/);
});
