import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { markSold, undoSale } from '@/lib/domain/sales/commands';
import { NO_FISH } from '@/lib/domain/stock/counts';

import { createNumberedTanks, deleteTanks, restoreTank, updateTank } from './commands';
import { findTank, selectTanks } from './selectors';

const listNames = (builder) => selectTanks(builder.records).map((tank) => tank.name);

test.each([
  [{ capacityValue: 0 }, /capacityValue/],
  [{ capacityValue: 26_421, capacityUnit: 'USgal' }, /exceeds 100000 L/],
  [{ tempMaxC: 40.1 }, /tempMaxC/],
  [{ tempMinC: 26, tempMaxC: 25 }, /tempMinC 26 exceeds tempMaxC 25/],
  [{ photoperiodH: 25 }, /photoperiodH/],
])('a tank with %j is rejected', (fields, expectedMessage) => {
  expect(() => new FishRoomBuilder().addTank('Tank', fields)).toThrow(expectedMessage);
});

test('an edit is later than what it edited when the clock has gone back', () => {
  const builder = new FishRoomBuilder(new Date('2027-01-10T12:00:00Z'));
  const tankId = builder.addTank('Tank');
  builder.now = new Date('2027-01-01T00:00:00Z');

  builder.runCommand(updateTank, { tankId, name: 'Renamed' });

  expect(findTank(builder.records, tankId).updatedAt).toBe('2027-01-10T12:00:00.001Z');
});

test.each([
  ['Jar', ['Jar 1', 'Jar 2', 'Jar 3']],
  ['Rack A9', ['Rack A9', 'Rack A10', 'Rack A11']],
  ['083', ['083', '084', '085']],
])('numbered tanks continue from "%s"', (name, expectedNames) => {
  const builder = new FishRoomBuilder();
  builder.runCommand(createNumberedTanks, { name, tankCount: 3 });
  expect(listNames(builder)).toEqual(expectedNames);
});

test('numbered tanks skip the names that the room has', () => {
  const builder = new FishRoomBuilder();
  builder.addTank('jar 2');
  builder.runCommand(createNumberedTanks, { name: 'Jar', tankCount: 2 });
  expect(listNames(builder)).toEqual(['Jar 1', 'jar 2', 'Jar 3']);
});

test('deleting several tanks is refused when one holds fish', () => {
  const builder = new FishRoomBuilder();
  const tankIds = [builder.addTank('Empty'), builder.addTank('Stocked')];
  builder.addGroup(tankIds[1], { male: 2 });

  expect(() => builder.runCommand(deleteTanks, { tankIds })).toThrow(/holds 2 fish/);
});

test('a restored tank still has its log', () => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Tank');
  builder.addLogEntry(tankId, { ph: 7 });
  builder.runCommand(deleteTanks, { tankIds: [tankId] });

  builder.runCommand(restoreTank, { tankId });

  expect(listNames(builder)).toEqual(['Tank']);
  expect(builder.records.logEntry.listUndeleted()).toMatchObject([{ tankId, ph: 7 }]);
});

test('a deleted tank is shown again when an undone sale returns fish to it', () => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Tank');
  const groupId = builder.addGroup(tankId, { male: 2 });
  const counts = { ...NO_FISH, male: 2 };
  const { sale } = builder.runCommand(markSold, { groupId, counts, price: 9, currency: 'USD' });
  builder.runCommand(deleteTanks, { tankIds: [tankId] });

  builder.runCommand(undoSale, { saleId: sale[0].id });

  expect(listNames(builder)).toEqual(['Tank']);
});
