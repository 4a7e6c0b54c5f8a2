import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';

import { listSpeciesSections, searchGroups, searchRecordedSpecies } from './search';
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
