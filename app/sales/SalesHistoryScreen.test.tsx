import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { toCalendarDate } from '@/lib/utils/dates';

let fixture;
beforeEach(() => {
  fixture = new StockFixture(createCounts(0, 0, 50));
  fixture.addSale(createCounts(0, 0, 2), { price: 20, channel: 'Shop' });
});

const openHistory = async () => (await renderApp(fixture.records)).openScreen('SalesHistory');

test('the previous month lists only its own sales', async () => {
  fixture.addSale(createCounts(0, 0, 7), { soldAt: toCalendarDate(addMonths(new Date(), -1)) });
  await openHistory();
  await pressControl('Previous month');
  expect(screen.getByText('7 Guppy')).toBeOnTheScreen();
  expect(screen.queryByText('2 Guppy')).toBeNull();
});

test('each currency has its own total', async () => {
  fixture.addSale(createCounts(0, 0, 1), { price: 5, currency: 'EUR' });
  await openHistory();
  expect(screen.getByText('$20 + €5')).toBeOnTheScreen();
});

test('sales can be totalled by channel', async () => {
  fixture.addSale(createCounts(0, 0, 3), { channel: 'Shop' });
  await openHistory();
  await pressControl('By channel', 'radio');
  expect(screen.getByText('5 fish · 2 sales')).toBeOnTheScreen();
});

test('an edited price changes the total', async () => {
  await openHistory();
  await pressControl(/^2 Guppy,/);
  await fillField('Total price', '12.5');
  await pressControl('Save changes');
  expect(await screen.findByRole('button', { name: '2 Guppy, $12.50, Shop' })).toBeOnTheScreen();
});

test('only a sale recorded in the last 24 hours offers Undo', async () => {
  fixture.now = addDays(fixture.now, -2);
  const groupId = fixture.addGroup(fixture.tankId, { male: 1 }, { commonName: 'Betta' });
  fixture.addSale(createCounts(1, 0, 0), { groupId, soldAt: toCalendarDate(new Date()) });
  await openHistory();
  expect(screen.getByText('1 Betta')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Undo sale/ })).toHaveAccessibleName(
    'Undo sale of 2 Guppy'
  );
});
