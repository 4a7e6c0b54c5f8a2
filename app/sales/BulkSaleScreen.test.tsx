import { screen } from '@testing-library/react-native';

import { TextField } from '@/components/ui/TextField';
import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { selectSales } from '@/lib/domain/sales/selectors';

async function openSheet() {
  const fixture = new StockFixture(createCounts(0, 0, 10), { askingPrice: 2 });
  const mollyId = fixture.addGroup(
    fixture.tankId,
    { male: 5 },
    { commonName: 'Molly', askingPrice: 3 }
  );
  const app = await renderApp(fixture.records);
  await app.openScreen('BulkSale', { groupIds: [fixture.groupId, mollyId] });
  return () => [...selectSales(app.getRecords())].sort((left, right) => left.price - right.price);
}

test('each bag starts at one fish and shares the channel', async () => {
  const listSales = await openSheet();
  await fillField('Channel', 'Spring auction');
  await pressControl('Sell 2 fish for $5.00');
  await screen.findByText('Sold 2 fish for $5.00');
  expect(listSales()).toMatchObject([
    { unsexed: 1, price: 2, channel: 'Spring auction' },
    { male: 1, price: 3, channel: 'Spring auction' },
  ]);
});

test('a removed bag is not sold', async () => {
  const listSales = await openSheet();
  await pressControl('Remove bag 1');
  await pressControl('Sell 1 fish for $3.00');
  await screen.findByText(/^Sold /);
  expect(listSales()).toMatchObject([{ male: 1, price: 3 }]);
});

test('a count error marks only its field as invalid', async () => {
  await openSheet();
  await fillField('Male, bag 2', '6');
  await pressControl(/^Sell /);
  await screen.findByText('This group has only 5 males.');
  const invalidFields = screen
    .UNSAFE_getAllByType(TextField)
    .filter(({ props }) => props.isInvalid);
  expect(invalidFields.map(({ props }) => props['aria-label'])).toEqual(['Male, bag 2']);
});

test('two bags of one group cannot together exceed it', async () => {
  const listSales = await openSheet();
  await fillField('Unsexed, bag 1', '6');
  await pressControl('Add another bag like bag 1');
  await pressControl('Sell 13 fish for $27.00');
  expect(
    await screen.findByText('Together, this group’s bags hold more fish than it has.')
  ).toBeOnTheScreen();
  expect(listSales()).toEqual([]);
});
