import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';

import { undoSale } from './commands';
import {
  getAskingTotal,
  selectChannels,
  selectSales,
  sumSales,
  sumSalesByChannel,
  sumSalesBySpecies,
} from './selectors';

const ONE_FISH = createCounts(0, 0, 1);

function buildSales(...sales) {
  const fixture = new StockFixture(createCounts(0, 0, 50));
  const saleIds = sales.map((fields) => fixture.addSale(ONE_FISH, fields));
  return { fixture, saleIds };
}

test('sales are listed by sale date, newest first', () => {
  const { fixture, saleIds } = buildSales({ soldAt: '2027-01-09' }, { soldAt: '2027-01-02' });
  expect(selectSales(fixture.records).map((sale) => sale.id)).toEqual(saleIds);
});

test('an undone sale is not listed', () => {
  const { fixture, saleIds } = buildSales({});
  fixture.runCommand(undoSale, { saleId: saleIds[0] });
  expect(selectSales(fixture.records)).toEqual([]);
});

test('totals are exact and per currency', () => {
  const { fixture } = buildSales({ price: 0.1 }, { price: 0.2 }, { price: 500, currency: 'JPY' });
  expect(sumSales(selectSales(fixture.records)).amounts).toEqual([
    { amount: 500, currency: 'JPY' },
    { amount: 0.3, currency: 'USD' },
  ]);
});

test('the variants of a species share one total', () => {
  const { fixture } = buildSales({});
  const groupId = fixture.addGroup(fixture.tankId, ONE_FISH, { variant: 'Red' });
  fixture.addSale(ONE_FISH, { groupId });
  expect(sumSalesBySpecies(fixture.records, selectSales(fixture.records))).toMatchObject([
    { name: 'Guppy', saleCount: 2 },
  ]);
});

test('channels that differ only in case share one total', () => {
  const { fixture } = buildSales({ channel: 'shop' }, { channel: 'Shop' });
  expect(sumSalesByChannel(selectSales(fixture.records))).toMatchObject([
    { name: 'Shop', saleCount: 2 },
  ]);
});

test('channels are suggested by frequency, without the empty one', () => {
  const { fixture } = buildSales(
    { channel: 'Auction' },
    { channel: 'Shop' },
    { channel: 'Shop' },
    {}
  );
  expect(selectChannels(fixture.records)).toEqual(['Shop', 'Auction']);
});

test('the asking total is rounded to the currency', () => {
  expect(getAskingTotal(1.1, createCounts(1, 2, 0), 'USD')).toBe(3.3);
});
