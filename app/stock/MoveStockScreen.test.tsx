import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

const LINEAGE_WARNING = 'These groups have different lineages';

let fixture;
beforeEach(() => {
  fixture = new StockFixture(createCounts(4, 6, 0));
});

async function startMoveToTankB(groupIds = [fixture.groupId]) {
  const app = await renderApp(fixture.records);
  await app.openScreen('MoveStock', { groupIds });
  await pressControl(/^To tank,/);
  await pressControl(/^Tank B/, 'radio');
  return () =>
    listActiveGroupsInTank(app.getRecords(), fixture.otherTankId).map((group) => group.total);
}

test('some fish move as a new group', async () => {
  const listDestinationTotals = await startMoveToTankB();
  await pressControl('Some', 'radio');
  await fillField('Female', '3');
  await pressControl('Move 3 fish');
  await screen.findByText('Moved 3 fish to Tank B');
  expect(listDestinationTotals()).toEqual([3]);
});

test('a group of the same lineage is joined without a warning', async () => {
  fixture.addGroup(fixture.otherTankId, { unsexed: 5 });
  const listDestinationTotals = await startMoveToTankB();
  await pressControl('Join 5 fish · Adult', 'radio');
  expect(screen.queryByText(LINEAGE_WARNING)).toBeNull();
  await pressControl('Move 10 fish');
  await screen.findByText('Moved 10 fish to Tank B');
  expect(listDestinationTotals()).toEqual([15]);
});

test('joining a group from another brood warns before saving', async () => {
  const broodId = fixture.addBrood(fixture.tankId, [fixture.groupId]);
  fixture.addGroup(fixture.otherTankId, { unsexed: 5 }, { broodId });
  await startMoveToTankB();
  await pressControl('Join 5 fish · Adult', 'radio');
  expect(screen.getByText(LINEAGE_WARNING)).toBeOnTheScreen();
});

test('a bulk move skips the groups that are already in the tank', async () => {
  const residentId = fixture.addGroup(fixture.otherTankId, { unsexed: 5 }, { commonName: 'Molly' });
  const listDestinationTotals = await startMoveToTankB([fixture.groupId, residentId]);
  await pressControl('Move 1 group');
  await screen.findByText('Moved 1 group to Tank B');
  expect(listDestinationTotals()).toEqual([10, 5]);
});
