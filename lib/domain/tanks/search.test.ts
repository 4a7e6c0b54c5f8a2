import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { searchTanks, sortTanks } from './search';
import { selectTanks } from './selectors';

const builder = new FishRoomBuilder(new Date('2027-01-10T12:00:00Z'));
const cubeId = builder.addTank('Café cube', { capacityValue: 30 });
const rackId = builder.addTank('Rack A1', { capacityValue: 10, capacityUnit: 'USgal' });
builder.addTank('Spare');
builder.addGroup(cubeId, { unsexed: 5 }, { commonName: 'Cherry shrimp' });
builder.addGroup(rackId, { unsexed: 9 }, { variant: 'Moscow Blue' });
builder.addLogEntry(cubeId, { waterChangePct: 30, date: '2027-01-09T12:00:00.000Z' });
builder.addLogEntry(rackId, { waterChangePct: 30, date: '2027-01-02T12:00:00.000Z' });
const { records } = builder;
const listNames = (tanks) => tanks.map((tank) => tank.name);

test.each([
  ['CAFE', ['Café cube']],
  ['moscow guppy', ['Rack A1']],
  ['moscow shrimp', []],
])('searching for "%s" finds %j', (query, expectedNames) => {
  expect(listNames(searchTanks(records, selectTanks(records), query))).toEqual(expectedNames);
});

test.each([
  ['fishCount', ['Rack A1', 'Café cube', 'Spare']],
  ['capacity', ['Rack A1', 'Café cube', 'Spare']],
  ['waterChange', ['Spare', 'Rack A1', 'Café cube']],
])('sorting by %s gives %j', (order, expectedNames) => {
  expect(listNames(sortTanks(records, selectTanks(records), order))).toEqual(expectedNames);
});
