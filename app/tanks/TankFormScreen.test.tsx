import { screen, userEvent } from '@testing-library/react-native';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { GERMAN_LOCALE, US_LOCALE } from '@/dev/testing/locales';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save tank' }));
const chooseUnit = (name) => userEvent.press(screen.getByRole('radio', { name }));

async function openFilledForm(texts, services = createTestServices()) {
  const app = await renderApp(undefined, services);
  await app.openScreen('TankForm');
  for (const [label, text] of Object.entries({ Name: 'Rack A1', ...texts })) {
    await userEvent.paste(screen.getByLabelText(new RegExp(`^${label}(,|$)`)), text);
  }
  return { ...app, listTanks: () => app.getRecords().tank.listAll() };
}

test.each([
  [{ Name: '   ' }, 'Give the tank a name.'],
  [{ Capacity: '6..5' }, 'Enter a number above 0, up to 26,420 US gal.'],
  [{ Capacity: '0' }, 'Enter a number above 0, up to 26,420 US gal.'],
  [{ Min: '25' }, 'Enter a number from 32 to 104.'],
  [{ Min: '77', Max: '72' }, 'Max can’t be below the minimum of 77 °F.'],
])('%j shows an error at the field and saves nothing', async (texts, expectedMessage) => {
  const { listTanks } = await openFilledForm(texts);
  await pressSave();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listTanks()).toEqual([]);
});

test.each([
  [US_LOCALE, 1000],
  [GERMAN_LOCALE, 1],
])('capacity "1,000" follows the device locale %#', async (locale, capacityValue) => {
  const { listTanks } = await openFilledForm(
    { Capacity: '1,000' },
    { ...createTestServices(), locale }
  );
  await pressSave();

  expect(listTanks()).toMatchObject([{ capacityValue }]);
});

test('a temperature typed before its unit is chosen is not converted', async () => {
  const { listTanks } = await openFilledForm({ Min: '33' });
  await chooseUnit('°C');
  await pressSave();

  expect(listTanks()).toMatchObject([{ tempMinC: 33 }]);
});

test('78 °F stays 25.6 °C when units are switched and saved three times', async () => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Rack A1', { tempMinC: 25.6 });
  const { openScreen, getRecords } = await renderApp(builder.records);

  for (let saveCount = 0; saveCount < 3; saveCount++) {
    await openScreen('TankForm', { tankId });
    expect(screen.getByLabelText('Min')).toHaveDisplayValue('78');
    await chooseUnit('°C');
    await pressSave();
    expect(getRecords().tank.get(tankId).tempMinC).toBe(25.6);
  }
});

test('a failed write shows an error and keeps the input', async () => {
  const services = createTestServices();
  await openFilledForm({}, services);
  services.storage.isFull = true;
  await pressSave();

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Rack A1')).toBeOnTheScreen();
});
