import { US_LOCALE } from '@/dev/testing/locales';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { moveStock } from '@/lib/domain/stock/moves';
import { createFormatter } from '@/lib/utils/formatter';

import { describeAdjustment, describeAge } from './wording';

const format = createFormatter(US_LOCALE);

test.each([
  ['2027-01-10', 'Born today'],
  ['2027-01-09', '1 day old'],
  ['2026-12-06', '5 weeks old'],
  ['2026-05-10', '8 months old'],
  ['2024-12-01', '2 years old'],
])('on 2027-01-10, fish born on %s are %p', (bornAt, expectedText) => {
  expect(describeAge(bornAt, new Date(2027, 0, 10, 12), format)).toBe(expectedText);
});

test('each side of a transfer names the other tank', () => {
  const fixture = new StockFixture(createCounts(4, 6, 0));
  const move = {
    groupId: fixture.groupId,
    toTankId: fixture.otherTankId,
    counts: createCounts(1, 2, 0),
  };
  const { stockAdjustment } = fixture.runCommand(moveStock, move);
  expect(
    stockAdjustment.map((adjustment) => describeAdjustment(fixture.records, adjustment, format))
  ).toEqual(['Moved 1 male, 2 females to Tank B', 'Moved 1 male, 2 females from Tank A']);
});
