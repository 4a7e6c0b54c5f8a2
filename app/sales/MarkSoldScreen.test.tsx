import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { updateSale } from '@/lib/domain/sales/commands';
import { selectSales } from '@/lib/domain/sales/selectors';

async function openSheet(askingPrice = 6) {
  const fixture = new StockFixture(createCounts(8, 14, 0), { askingPrice });
  const app = await renderApp(fixture.records);
  await app.openScreen('MarkSold', { groupId: fixture.groupId });
  return () => selectSales(app.getRecords());
}

test('the price follows the quantity', async () => {
  await openSheet(7.5);
  await fillField('Male', '2');
  expect(screen.getByLabelText('Total price')).toHaveDisplayValue('22.50');
});

test('an edited price no longer follows the quantity', async () => {
  await openSheet();
  await fillField('Total price', '12,50');
  await pressControl('Increase Male');
  expect(screen.getByRole('button', { name: 'Sell 2 fish for $12.50' })).toBeOnTheScreen();
});

test('a double tap on Sell records one sale of one fish at the asking price', async () => {
  const listSales = await openSheet();
  const button = screen.getByRole('button', { name: 'Sell 1 fish for $6.00' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Sold 1 fish for $6.00');
  expect(listSales()).toMatchObject([{ female: 1, price: 6 }]);
});

test('the channel and the buyer note are saved', async () => {
  const listSales = await openSheet();
  await pressControl('Club auction', 'checkbox');
  await fillField('Buyer note', 'Lot 12');
  await pressControl(/^Sell /);
  await screen.findByText(/^Sold /);
  expect(listSales()).toMatchObject([{ channel: 'Club auction', buyerNote: 'Lot 12' }]);
});

test.each([
  ['Total price', '', 'Enter a price, or 0 for a gift.'],
  ['Total price', '6..5', 'Enter a number from 0 to 100,000,000.'],
  ['Male', '9', 'This group has only 8 males.'],
  ['Male', '1e3', 'Enter a whole number.'],
  ['Female', '0', 'Enter at least 1 fish.'],
])('%s %p is rejected at the field', async (label, text, expectedMessage) => {
  const listSales = await openSheet();
  await fillField(label, text);
  await pressControl(/^Sell /);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listSales()).toEqual([]);
});

test('Undo in the toast says why it is refused after the sale was edited', async () => {
  const fixture = new StockFixture(createCounts(8, 14, 0), { askingPrice: 6 });
  const { openScreen, getRecords, runtime } = await renderApp(fixture.records);
  await openScreen('MarkSold', { groupId: fixture.groupId });
  await pressControl(/^Sell /);
  await screen.findByText(/^Sold /);
  const [{ id: saleId }] = selectSales(getRecords());
  await act(() => runtime.recordStore.commit(updateSale, { saleId, price: 5 }));
  await pressControl('Undo');
  expect(await screen.findByText(/^This can’t be undone, because/)).toBeOnTheScreen();
});
