import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { skipReminder } from '@/lib/domain/reminders/commands';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const fillField = (label, text) => userEvent.paste(screen.getByLabelText(label), text);

let builder;
let reminderId;
let dueAt;

beforeEach(() => {
  builder = new FishRoomBuilder();
  dueAt = addDays(builder.now, -1);
  reminderId = builder.addReminder('Water change', dueAt, {
    tankId: builder.addTank('A1'),
    repeat: 'weekly',
    createsMaintenance: true,
    waterChangePct: 30,
  });
});

async function openReminder() {
  const app = await renderApp(builder.records);
  await app.openScreen('ReminderForm', { reminderId });
  return { ...app, getReminder: () => app.getRecords().reminder.get(reminderId) };
}

test('with notifications denied, an overdue reminder is still flagged', async () => {
  const services = createTestServices();
  services.notifications.permission = 'denied';

  await renderApp(builder.records, services);

  expect(screen.getByText('1 reminder overdue')).toBeOnTheScreen();
  expect(screen.getByText('Water change overdue')).toBeOnTheScreen();
});

test('a double tap on Complete logs one entry', async () => {
  const { openScreen, getRecords } = await renderApp(builder.records);
  await openScreen('Tabs', { screen: 'Reminders' });
  const checkbox = screen.getByRole('checkbox', { name: /^Complete/ });

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);

  await screen.findByText(/^Done and logged/, {}, { timeout: 10_000 });
  expect(getRecords().logEntry.size).toBe(1);
});

test('unticking a done reminder reopens it', async () => {
  const doneId = builder.addReminder('Order food', dueAt, { done: true });
  const { openScreen, getRecords } = await renderApp(builder.records);
  await openScreen('Tabs', { screen: 'Reminders' });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Order food', checked: true }));

  await screen.findByText('Reopened', {}, { timeout: 10_000 });
  expect(getRecords().reminder.get(doneId).done).toBe(false);
});

test('the toast names the next day of the completed reminder, not of one that it satisfies', async () => {
  const { tankId } = builder.records.reminder.get(reminderId);
  const fields = { tankId, repeat: 'daily', createsMaintenance: true, waterChangePct: 10 };
  const dailyId = builder.addReminder('Small change', builder.now, fields);
  const { openScreen } = await renderApp(builder.records);
  await openScreen('ReminderForm', { reminderId: dailyId });

  await pressButton('Complete');

  expect(await screen.findByText('Done and logged · Next: Tomorrow')).toBeOnTheScreen();
});

test('a room reminder is saved with its room and its water change', async () => {
  const roomId = builder.addRoom('Garage');
  const { openScreen, getRecords } = await renderApp(builder.records);
  await openScreen('ReminderForm', { roomId });

  await pressButton('Water change');
  await pressButton('Save reminder');

  await screen.findByText('Reminder added');
  expect(getRecords().reminder.listAll()).toContainEqual(
    expect.objectContaining({ roomId, tankId: null, repeat: 'weekly', waterChangePct: 25 })
  );
});

test('a reminder can be corrected', async () => {
  const { getReminder } = await openReminder();

  await fillField(/^Water change$/, '50');
  await pressButton('Save reminder');

  await waitFor(() => expect(getReminder().waterChangePct).toBe(50));
});

test('a reminder can be deleted', async () => {
  const { getReminder } = await openReminder();

  await pressButton('Delete reminder');

  await waitFor(() => expect(getReminder().deleted).toBe(true));
});

test('Skip moves to the next occurrence and logs nothing', async () => {
  const { getReminder, getRecords } = await openReminder();

  await pressButton('Skip');

  await waitFor(() => expect(getReminder().dueAt).toBe(addDays(dueAt, 7).toISOString()));
  expect(getRecords().logEntry.size).toBe(0);
});

test('an impossible water change is an error at the field', async () => {
  await openReminder();

  await fillField(/^Water change$/, '300');
  await pressButton('Save reminder');

  expect(await screen.findByText('Enter a number from 1 to 100.')).toBeOnTheScreen();
});

test('an invalid value in a hidden field does not block saving', async () => {
  const { getReminder } = await openReminder();
  await fillField(/^Water change$/, '300');

  await userEvent.press(screen.getByRole('switch', { name: 'Log maintenance' }));
  await pressButton('Save reminder');

  await waitFor(() => expect(getReminder().createsMaintenance).toBe(false));
});

test('saving a title keeps a due time that changed while the form was open', async () => {
  const { runtime, getReminder } = await openReminder();
  await act(() =>
    runtime.recordStore.commit(skipReminder, { reminderId, dueAt: dueAt.toISOString() })
  );

  await fillField(/^Title/, 'Big change');
  await pressButton('Save reminder');

  await screen.findByText('Reminder saved');
  expect(getReminder().dueAt).toBe(addDays(dueAt, 7).toISOString());
});

test('the notification that launches the app opens its reminder', async () => {
  const services = createTestServices();
  services.notifications.tapNotification(reminderId);

  await renderApp(builder.records, services);

  expect(await screen.findByDisplayValue('Water change')).toBeOnTheScreen();
});

test('a shared notification opens the Reminders tab', async () => {
  const { runtime } = await renderApp(builder.records);

  await act(async () => runtime.services.notifications.tapNotification(null));

  expect(await screen.findByRole('button', { name: 'Add reminder' })).toBeOnTheScreen();
});
