import { screen, userEvent } from '@testing-library/react-native';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { selectRooms } from '@/lib/domain/rooms/selectors';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('a room shows its tank count and fish total', async () => {
  const builder = new FishRoomBuilder();
  const roomId = builder.addRoom('Garage');
  builder.addGroup(builder.addTank('A1', { roomId }), { male: 2, female: 3 });
  builder.addGroup(builder.addTank('A2', { roomId }), { unsexed: 10 });
  await renderApp(builder.records);

  expect(screen.getByRole('button', { name: 'Garage, 2 tanks, 15 fish' })).toBeOnTheScreen();
});

test('with tanks and no rooms, the tanks are listed directly', async () => {
  const builder = new FishRoomBuilder();
  builder.addTank('Living room');
  await renderApp(builder.records);

  expect(screen.getByText('Living room')).toBeOnTheScreen();
  expect(screen.queryByText('Unassigned')).toBeNull();
});

test('Undo in the toast removes a room that was just added', async () => {
  await renderApp();
  await pressButton('Add a room');
  await userEvent.paste(screen.getByLabelText(/^Name/), 'Garage');
  await pressButton('Save room');

  await pressButton('Undo');

  expect(await screen.findByText('Add your first room or tank')).toBeOnTheScreen();
});

test('rooms can be reordered', async () => {
  const builder = new FishRoomBuilder();
  builder.addRoom('Garage');
  builder.addRoom('Office');
  const { getRecords } = await renderApp(builder.records);

  await pressButton('Reorder rooms');
  await pressButton('Move Office up');

  expect(selectRooms(getRecords()).map(({ name }) => name)).toEqual(['Office', 'Garage']);
});
