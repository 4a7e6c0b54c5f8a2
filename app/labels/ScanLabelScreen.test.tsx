import { act, screen, userEvent } from '@testing-library/react-native';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { getTankLink } from '@/lib/domain/labels/tankLink';
import { deleteTanks } from '@/lib/domain/tanks/commands';

const builder = new FishRoomBuilder();
const tankId = builder.addTank('Rack A1', { roomId: builder.addRoom('Garage') });
const deletedTankId = builder.addTank('Hospital');
builder.runCommand(deleteTanks, { tankIds: [deletedTankId] });

test.each([
  ['https://example.com/menu', 'That isn’t a Shoalbook label'],
  [getTankLink(builder.generateId()), 'This tank isn’t in your records'],
  [getTankLink(deletedTankId), 'Hospital was deleted'],
])('scanning %s says "%s"', async (code, expectedMessage) => {
  await (await renderApp(builder.records)).openScreen('ScanLabel');

  await userEvent.paste(await screen.findByLabelText('Code in view'), code);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  const services = createTestServices();
  services.scanner.isAllowed = false;
  await (await renderApp(builder.records, services)).openScreen('ScanLabel');

  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('a label opened by the phone’s camera shows its tank', async () => {
  const services = createTestServices();
  await renderApp(builder.records, services);

  await act(async () => services.links.openUrl(getTankLink(tankId)));

  expect(await screen.findByRole('heading', { name: 'Rack A1' })).toBeOnTheScreen();
});
