import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';

import {
  listSpeciesSections,
  searchGroups,
  searchRecordedSpecies,
  selectOverviewGroups,
} from './search';
import { selectActiveGroups } from './selectors';

const fixture = new StockFixture(createCounts(2, 2, 0), { variant: 'Blue' });
fixture.addGroup(
  fixture.otherTankId,
  { unsexed: 6 },
  { commonName: 'guppy', variant: 'Red', scientificName: 'Poecilia reticulata' }
);
fixture.addGroup(fixture.otherTankId, { unsexed: 1 }, { commonName: 'Acará', variant: 'Wild' });
const groups = selectActiveGroups(fixture.records);

test.each([
  ['ACARA', ['Wild']],
  ['poecilia', ['Red']],
  ['guppy red tank', ['Red']],
  ['piranha', []],
])('the query %p finds the variants %p', (query, expectedVariants) => {
  expect(searchGroups(fixture.records, groups, query).map((group) => group.variant)).toEqual(
    expectedVariants
  );
});

test('species totals ignore the case of the name', () => {
  expect(listSpeciesSections(groups)).toMatchObject([
    { name: 'Acará', fishCount: 1 },
    { name: 'Guppy', fishCount: 10 },
  ]);
});

test('a recorded species is suggested once, with its scientific name', () => {
  expect(searchRecordedSpecies(fixture.records, 'gup')).toMatchObject([
    { scientificName: 'Poecilia reticulata' },
  ]);
});

test('the groups of one variant are listed in the natural order of their tanks', () => {
  const builder = new StockFixture(createCounts(1, 0, 0));
  builder.addGroup(builder.addTank('Rack 10'), { male: 10 });
  builder.addGroup(builder.addTank('Rack 2'), { male: 2 });
  expect(selectOverviewGroups(builder.records).map((group) => group.total)).toEqual([2, 10, 1]);
});
