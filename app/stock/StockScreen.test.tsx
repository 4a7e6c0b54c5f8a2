import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { pressControl } from '@/dev/testing/userActions';
import { selectActiveGroups } from '@/lib/domain/stock/selectors';

async function openStock() {
  const fixture = new StockFixture(createCounts(2, 2, 0), { variant: 'Blue' });
  fixture.addGroup(fixture.otherTankId, { unsexed: 6 }, { variant: 'Red' });
  fixture.addGroup(fixture.otherTankId, { unsexed: 3 }, { commonName: 'Molly' });
  const groupId = fixture.addGroup(fixture.tankId, { male: 1 }, { commonName: 'Betta' });
  fixture.addSale(createCounts(1, 0, 0), { groupId });
  const app = await renderApp(fixture.records);
  await app.openScreen('Tabs', { screen: 'Stock' });
  return app;
}

test('active groups are totalled per species and overall', async () => {
  await openStock();
  expect(screen.getByText('13 fish · 2 species')).toBeOnTheScreen();
  expect(screen.getByText('10 fish')).toBeOnTheScreen();
});

test('a search shows the total of its matches', async () => {
  await openStock();
  await userEvent.paste(screen.getByLabelText('Search species, variant or tank'), 'molly');
  expect(await screen.findByText('3 of 13 fish')).toBeOnTheScreen();
});

test('listing the selected groups ends the selection', async () => {
  const { getRecords } = await openStock();
  await pressControl('Select groups');
  await pressControl('Select all');
  await pressControl('List for sale');
  await screen.findByText('3 groups listed for sale');
  expect(selectActiveGroups(getRecords()).map((group) => group.listForSale)).toEqual([
    true,
    true,
    true,
  ]);
  expect(screen.queryByText('3 selected')).toBeNull();
});

test('a swipe action is also an accessibility action', async () => {
  await openStock();
  fireEvent(screen.getByRole('button', { name: /^Molly,/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Mark sold' },
  });
  expect(await screen.findByText('Molly in Tank B')).toBeOnTheScreen();
});

test('a sold-out group is found under Archived groups', async () => {
  await openStock();
  await pressControl(/^Archived groups/);
  expect(await screen.findByRole('button', { name: /^Betta,.*archived$/ })).toBeOnTheScreen();
});
