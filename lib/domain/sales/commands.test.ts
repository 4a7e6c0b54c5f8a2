import { addMinutes } from 'date-fns/addMinutes';

import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { deleteTanks } from '@/lib/domain/tanks/commands';
import { findTank } from '@/lib/domain/tanks/selectors';

import { markSold, markSoldInBulk, undoSale, updateSale } from './commands';

const MINUTES_PER_DAY = 24 * 60;

let fixture;
let bag;
beforeEach(() => {
  fixture = new StockFixture(createCounts(2, 2, 0));
  bag = { groupId: fixture.groupId, counts: createCounts(2, 0, 0), price: 8, currency: 'USD' };
});

test('selling the last fish archives the group', () => {
  fixture.addSale(createCounts(2, 2, 0));
  expect(fixture.group).toMatchObject({ total: 0, status: 'archived' });
});

test('a sale that exceeds one bucket is rejected though the total suffices', () => {
  expect(fixture.getRejection(markSold, { ...bag, counts: createCounts(3, 0, 0) })).toEqual({
    code: 'countExceeded',
    gender: 'male',
    availableCount: 2,
  });
});

test('a negative price is rejected', () => {
  expect(fixture.getRejection(markSold, { ...bag, price: -2 })).toEqual({
    code: 'invalidField',
    field: 'price',
  });
});

test('bags that together exceed their group are rejected', () => {
  expect(fixture.getRejection(markSoldInBulk, [bag, bag]).code).toBe('countExceeded');
});

test.each([0, 20, 23])('a sale at %i:00 is dated by the local calendar', (hours) => {
  fixture.now = new Date(2027, 2, 10, hours);
  expect(fixture.runCommand(markSold, bag).sale[0].soldAt).toBe('2027-03-10');
});

test('an undo within 24 hours reactivates the group', () => {
  const saleId = fixture.addSale(createCounts(2, 2, 0), { soldAt: '2020-01-01' });
  fixture.now = addMinutes(fixture.now, MINUTES_PER_DAY - 1);
  fixture.runCommand(undoSale, { saleId });
  expect(fixture.group).toMatchObject({ ...createCounts(2, 2, 0), status: 'active' });
});

test('an undo after 24 hours is rejected', () => {
  const saleId = fixture.addSale(createCounts(1, 0, 0));
  fixture.now = addMinutes(fixture.now, MINUTES_PER_DAY + 1);
  expect(fixture.getRejection(undoSale, { saleId }).code).toBe('saleUndoExpired');
});

test('a second undo is rejected', () => {
  const saleId = fixture.addSale(createCounts(1, 0, 0));
  fixture.runCommand(undoSale, { saleId });
  expect(fixture.getRejection(undoSale, { saleId }).code).toBe('alreadyDone');
});

test('an undo shows the deleted tank that its fish return to', () => {
  const saleId = fixture.addSale(createCounts(2, 2, 0));
  fixture.runCommand(deleteTanks, { tankIds: [fixture.tankId] });
  fixture.runCommand(undoSale, { saleId });
  expect(findTank(fixture.records, fixture.tankId).name).toBe('Tank A');
});

test('the details stay editable after 24 hours', () => {
  const saleId = fixture.addSale(createCounts(1, 0, 0));
  const details = { price: 12.5, soldAt: '2027-01-02', channel: 'Shop', buyerNote: 'Paid cash' };
  fixture.now = addMinutes(fixture.now, 3 * MINUTES_PER_DAY);
  fixture.runCommand(updateSale, { saleId, ...details });
  expect(fixture.records.sale.get(saleId)).toMatchObject(details);
});
