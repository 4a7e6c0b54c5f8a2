import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { recordLoss } from '@/lib/domain/stock/adjustments';

const findHistoryRow = (name) => screen.findByRole('button', { name });

async function openGroup(prepare = () => {}) {
  const fixture = new StockFixture(createCounts(3, 0, 7));
  prepare(fixture);
  const app = await renderApp(fixture.records);
  await app.openScreen('GroupDetail', { groupId: fixture.groupId });
}

const createLossStep = ({ groupId }, unsexed) => [
  recordLoss,
  { groupId, counts: createCounts(0, 0, unsexed) },
];

test('a loss starts at one fish and records its cause', async () => {
  await openGroup();
  await pressControl('Record loss');
  await pressControl('Jumped', 'checkbox');
  await pressControl('Record 1 fish lost');
  expect(await findHistoryRow('Lost 1 unsexed, Today · Jumped, leaving 9 fish')).toBeOnTheScreen();
});

test('a recount replaces the counts', async () => {
  await openGroup();
  await pressControl('Recount');
  await fillField('Unsexed', '2');
  await pressControl('Save recount');
  expect(
    await findHistoryRow('Recounted: 3 males, 2 unsexed, Today, leaving 5 fish')
  ).toBeOnTheScreen();
});

test('fish can be added as born in the tank', async () => {
  await openGroup();
  await pressControl('Add to group');
  await pressControl('Born here', 'radio');
  await pressControl('Add 1 fish');
  expect(await findHistoryRow('Born: 1 unsexed, Today, leaving 11 fish')).toBeOnTheScreen();
});

test('a gender change over the limit names the limit', async () => {
  await openGroup();
  await pressControl('Change gender');
  await fillField('Male', '8');
  expect(await screen.findByText('This group has only 7 unsexed fish.')).toBeOnTheScreen();
});

test('a history entry can be edited', async () => {
  await openGroup((fixture) => fixture.runCommand(...createLossStep(fixture, 5)));
  await pressControl(/^Lost 5 unsexed/);
  await fillField('Unsexed', '2');
  await pressControl('Save changes');
  expect(await findHistoryRow('Lost 2 unsexed, Today, leaving 8 fish')).toBeOnTheScreen();
});

test('a history entry can be deleted', async () => {
  await openGroup((fixture) => fixture.runCommand(...createLossStep(fixture, 5)));
  await pressControl(/^Lost 5 unsexed/);
  await pressControl('Delete entry');
  await findHistoryRow(/^Added 3 males/);
  expect(screen.queryByText(/^Lost 5/)).toBeNull();
});

test('deleting an entry that a later sale depends on explains the refusal', async () => {
  await openGroup((fixture) => fixture.addSale(createCounts(1, 0, 0)));
  await pressControl(/^Added 3 males/);
  await pressControl('Delete entry');
  expect(await screen.findByText(/^Later entries need those fish/)).toBeOnTheScreen();
});

test('a merge that exceeds the count prompts for a recount', async () => {
  await openGroup((fixture) =>
    fixture.runConcurrently(createLossStep(fixture, 5), createLossStep(fixture, 4))
  );
  expect(screen.getByText('Recount this group')).toBeOnTheScreen();
});

test('deleting a group with a sale shows it as archived', async () => {
  await openGroup((fixture) => fixture.addSale(createCounts(1, 0, 0)));
  await pressControl('Delete');
  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('deleting a group with no shared history leaves its screen', async () => {
  await openGroup();
  await pressControl('Delete');
  await screen.findByText('Guppy deleted');
  expect(screen.queryByText('This group is gone')).toBeNull();
  expect(screen.queryByText('History')).toBeNull();
});

test('a group that no longer exists shows a message', async () => {
  const app = await renderApp();
  await app.openScreen('GroupDetail', { groupId: '00000000-0000-4000-8000-000000000000' });
  expect(screen.getByText('This group is gone')).toBeOnTheScreen();
});
