import fc from 'fast-check';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { compareNames, compareStrings } from '@/lib/utils/text';

import { createSortedList } from './sortedList';
import { deleteTanks, updateTank } from './tanks/commands';

const compareTanks = (left, right) =>
  compareNames(left.name, right.name) || compareStrings(left.id, right.id);

test('a sorted list equals a full sort of the table, whichever version is read next', () => {
  const builder = new FishRoomBuilder();
  const versions = [builder.records];
  for (let index = 0; index < 30; index++) {
    const tankId = builder.addTank(`Tank ${(index * 7) % 11}`);
    versions.push(builder.records);
    if (index % 2) builder.runCommand(updateTank, { tankId, name: `Jar ${index % 4}` });
    if (index % 5 === 0) builder.runCommand(deleteTanks, { tankIds: [tankId] });
    versions.push(builder.records);
  }
  const selectSortedTanks = createSortedList('tank', compareTanks);

  fc.assert(
    fc.property(fc.constantFrom(...versions), (records) => {
      expect(selectSortedTanks(records)).toEqual(records.tank.listAll().sort(compareTanks));
    }),
    { seed: 1 }
  );
});

test('a sorted list keeps its identity while other tables change', () => {
  const builder = new FishRoomBuilder();
  builder.addTank('First');
  const selectSortedTanks = createSortedList('tank', compareTanks);
  const list = selectSortedTanks(builder.records);

  builder.addRoom('Garage');

  expect(selectSortedTanks(builder.records)).toBe(list);
});
