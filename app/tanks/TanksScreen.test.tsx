import { screen, userEvent } from '@testing-library/react-native';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';

const listTankNames = () => screen.queryAllByText(/^Rack /).map((text) => text.props.children);

async function openAllTanks() {
  const builder = new FishRoomBuilder();
  const roomId = builder.addRoom('Garage');
  builder.addGroup(builder.addTank('Rack A10', { roomId }), { male: 4 }, { commonName: 'Endler' });
  builder.addTank('Rack A2', { roomId });
  builder.addTank('Rack B1');
  await (await renderApp(builder.records)).openScreen('Tanks');
}

test('tanks are listed in natural order', async () => {
  await openAllTanks();
  expect(listTankNames()).toEqual(['Rack A2', 'Rack A10', 'Rack B1']);
});

test('a room chip filters the list', async () => {
  await openAllTanks();
  await userEvent.press(screen.getByRole('radio', { name: 'Unassigned' }));
  expect(listTankNames()).toEqual(['Rack B1']);
});

test('search finds a tank by its fish', async () => {
  await openAllTanks();
  await userEvent.paste(screen.getByPlaceholderText('Search tanks or fish'), 'endler');
  expect(listTankNames()).toEqual(['Rack A10']);
});

test('bulk delete names the tank that still holds fish', async () => {
  await openAllTanks();
  await userEvent.longPress(screen.getByText('Rack A2'));
  await userEvent.press(screen.getByRole('button', { name: 'Select all' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(
    await screen.findByText('Rack A10 still holds 4 fish. Move them first.')
  ).toBeOnTheScreen();
});
