import { screen } from '@testing-library/react-native';

import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { selectOpenBroods } from '@/lib/domain/breeding/selectors';

let fixture: BreedingFixture;
beforeEach(() => {
  fixture = new BreedingFixture();
});

async function openScreen(name: keyof ReactNavigation.RootParamList, params?: object) {
  const app = await renderApp(fixture.records);
  await app.openScreen(name, params);
  return app;
}

it('shows the stage and day of an open brood on its tank row', async () => {
  fixture.advanceDays(-2);
  fixture.logEvent('eggs', 60);

  await renderApp(fixture.records);

  expect(await screen.findByText('Eggs, day 3')).toBeOnTheScreen();
});

describe('Brood Detail', () => {
  it('opens the reminder form for the expected hatch', async () => {
    fixture.advanceDays(-30);
    fixture.logEvent('eggs');
    fixture.advanceDays(5);
    fixture.logEvent('hatch');
    fixture.advanceDays(25);
    await openScreen('BroodDetail', { broodId: fixture.logEvent('eggs') });

    await pressControl('Remind me');

    expect(await screen.findByDisplayValue('Check for hatching')).toBeOnTheScreen();
  });

  it('moves the brood to the chosen tank', async () => {
    const broodId = fixture.logEvent('eggs');
    const app = await openScreen('BroodDetail', { broodId });

    await pressControl('Move tank');
    await pressControl(/^Tank B/, 'radio');

    expect(app.getRecords().brood.get(broodId)?.tankId).toBe(fixture.otherTankId);
  });

  it('offers to reopen a brood that was closed as failed', async () => {
    await openScreen('BroodDetail', { broodId: fixture.logEvent('eggs', 60) });

    await pressControl('Mark failed');

    expect(await screen.findByText('This brood failed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reopen brood' })).toBeOnTheScreen();
  });
});

it('starts a second brood from the log form when the keeper chooses New brood', async () => {
  fixture.logEvent('eggs');
  const app = await openScreen('LogEntryForm', { tankId: fixture.tankId, breedingEvent: 'eggs' });

  await pressControl('Brood, Eggs, day 1 · Tank A');
  await pressControl('New brood', 'radio');
  await pressControl('Save entry');

  expect(selectOpenBroods(app.getRecords())).toHaveLength(2);
});

it('notes that parents are siblings and still starts their brood', async () => {
  const app = await openScreen('BroodForm', { groupId: fixture.raiseFry() });
  expect(await screen.findByText('These fish are siblings')).toBeOnTheScreen();

  await pressControl('Start brood');

  expect(selectOpenBroods(app.getRecords())).toHaveLength(1);
});

it('asks for the tank of each sex that has fish in Sex and move', async () => {
  await openScreen('SexAndMove', { groupId: fixture.raiseFry() });

  await fillField('Male', '4');
  await pressControl('Sex and move 4 fish');

  expect(await screen.findAllByText('Choose a tank.')).toHaveLength(1);
});
