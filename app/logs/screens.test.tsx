import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { listTankEntries } from '@/lib/domain/logs/selectors';

async function setUp() {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Rack A1');
  const getDate = (daysAgo: number) => subDays(builder.now, daysAgo).toISOString();
  builder.addLogEntry(tankId, { date: getDate(3), ph: 6.8, waterChangePct: 30 });
  builder.addLogEntry(tankId, { date: getDate(2), type: 'note', text: 'Moved the cave' });
  const entryId = builder.addLogEntry(tankId, { date: getDate(1), ph: 7.2 });
  const services = createTestServices();
  const app = await renderApp(builder.records, services);
  return {
    ...app,
    services,
    tankId,
    entryId,
    listEntries: () => listTankEntries(app.getRecords(), tankId),
  };
}

const pressButton = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const fillField = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

describe('Log Entry Form', () => {
  it('shows the last value of a reading', async () => {
    const { openScreen, tankId } = await setUp();
    await openScreen('LogEntryForm', { tankId });
    expect(screen.getByText('Last 7.2 · Yesterday')).toBeOnTheScreen();
  });

  it('shows the value before the edited entry', async () => {
    const { openScreen, tankId, entryId } = await setUp();
    await openScreen('LogEntryForm', { tankId, entryId });
    expect(screen.getByText(/^Last 6\.8/)).toBeOnTheScreen();
  });

  it('adds one entry on a double tap', async () => {
    const { openScreen, tankId, listEntries } = await setUp();
    await openScreen('LogEntryForm', { tankId });
    await fillField('GH', '8');
    const button = screen.getByRole('button', { name: 'Save entry' });
    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
    await screen.findByText('Maintenance logged in Rack A1');
    expect(listEntries().filter((entry) => entry.ghDegrees === 8)).toHaveLength(1);
  });

  it('keeps the input when the disk is full', async () => {
    const { openScreen, tankId, services } = await setUp();
    await openScreen('LogEntryForm', { tankId });
    await fillField('GH', '8');
    services.storage.isFull = true;
    await pressButton('Save entry');
    await screen.findByText(/^Couldn’t save/);
    expect(screen.getByLabelText('GH')).toHaveDisplayValue('8');
  });

  it('deletes the edited entry', async () => {
    const { openScreen, tankId, entryId, getRecords } = await setUp();
    await openScreen('LogEntryForm', { tankId, entryId });
    await pressButton('Delete entry');
    await waitFor(() => expect(getRecords().logEntry.get(entryId)?.deleted).toBe(true));
  });
});

describe('Log tab', () => {
  it('filters by type', async () => {
    const { openScreen, tankId } = await setUp();
    await openScreen('TankDetail', { tankId, tab: 'log' });
    fireEvent.press(screen.getByRole('radio', { name: 'Notes' }));
    expect(screen.getByText('Moved the cave')).toBeOnTheScreen();
    expect(screen.queryByText('30% water change')).toBeNull();
  });

  it('steps through the chart with a screen reader', async () => {
    const { openScreen, tankId } = await setUp();
    await openScreen('TankDetail', { tankId, tab: 'log' });
    const chart = screen.getByLabelText('pH chart');
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(chart).toHaveAccessibilityValue({ text: /^pH 6\.8/ });
  });
});

describe('tank row', () => {
  it('shows the days since the last water change', async () => {
    await setUp();
    expect(screen.getByText('Changed 3 days ago')).toBeOnTheScreen();
  });

  it('flags the latest reading once it is outside a target range', async () => {
    const { openScreen, tankId } = await setUp();
    await openScreen('TargetRanges', { tankId });
    await fillField('pH max', '7');
    await pressButton('Save ranges');
    expect(await screen.findByLabelText('pH 7.2, out of range')).toBeOnTheScreen();
  });
});

it('rejects a target range whose maximum is below its minimum', async () => {
  const { openScreen, tankId } = await setUp();
  await openScreen('TargetRanges', { tankId });
  await fillField('GH min', '8');
  await fillField('GH max', '4');
  await pressButton('Save ranges');
  expect(screen.getByText('Max can’t be below the minimum.')).toBeOnTheScreen();
});

it('saves the chosen tasks with a preset in the maintenance sheet', async () => {
  const { openScreen, tankId, listEntries } = await setUp();
  await openScreen('LogMaintenance', { tankIds: [tankId] });
  await pressButton('Rinsed filter');
  await pressButton('Cleaned glass');
  await pressButton('50% water change');
  await screen.findByText('50% water change logged in Rack A1');
  expect(listEntries()[0]).toMatchObject({
    waterChangePct: 50,
    text: 'Rinsed filter, cleaned glass',
  });
});
