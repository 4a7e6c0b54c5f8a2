import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { createTestServices } from '@/dev/testing/testServices';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { recordLoss } from '@/lib/domain/stock/adjustments';
import { listActiveGroupsInTank, requireGroup } from '@/lib/domain/stock/selectors';

const NEON_TETRA = {
  speciesRef: 'sp_1',
  commonName: 'Neon tetra',
  scientificName: 'Paracheirodon innesi',
};

async function openForm(getParams = ({ otherTankId }) => ({ tankId: otherTankId }), backend = {}) {
  const fixture = new StockFixture(createCounts(2, 2, 0), {
    scientificName: 'Poecilia reticulata',
  });
  const app = await renderApp(fixture.records, createTestServices(backend));
  await app.openScreen('GroupForm', getParams(fixture));
  const listNewGroups = () => listActiveGroupsInTank(app.getRecords(), fixture.otherTankId);
  return { ...app, fixture, listNewGroups };
}

async function saveWithOneFish(buttonName = 'Save group') {
  await pressControl('Increase Unsexed');
  await pressControl(buttonName);
  await screen.findByText(/^Added 1 /);
}

test('a chosen match saves its scientific name and reference', async () => {
  const { listNewGroups } = await openForm(undefined, { searchSpecies: async () => [NEON_TETRA] });
  await fillField('Species', 'neons');
  await pressControl('Neon tetra, Paracheirodon innesi');
  await saveWithOneFish();
  expect(listNewGroups()).toMatchObject([NEON_TETRA]);
});

test('a species that the table lacks saves as typed', async () => {
  const { listNewGroups } = await openForm(undefined, { searchSpecies: async () => [] });
  await fillField('Species', 'Pond mix No. 2');
  await screen.findByText(/^No match in the species list/);
  await saveWithOneFish();
  expect(listNewGroups()).toMatchObject([
    { commonName: 'Pond mix No. 2', scientificName: null, speciesRef: null },
  ]);
});

test('offline, the recorded species are suggested', async () => {
  await openForm();
  await fillField('Species', 'gup');
  await screen.findByText(/^Species lookup isn’t available/);
  expect(screen.getByRole('button', { name: 'Guppy, Poecilia reticulata' })).toBeOnTheScreen();
});

test('replacing a chosen species clears its scientific name', async () => {
  await openForm();
  await fillField('Species', 'gup');
  await pressControl('Guppy, Poecilia reticulata');
  await fillField('Species', 'Molly');
  expect(screen.getByLabelText('Scientific name')).toHaveDisplayValue('');
});

test('an empty form shows an error at each required field', async () => {
  await openForm(() => undefined);
  await pressControl('Save group');
  expect(await screen.findByText('Choose a tank.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the species.')).toBeOnTheScreen();
  expect(screen.getByText('Enter at least 1 fish.')).toBeOnTheScreen();
});

test('a double tap on Save creates one group', async () => {
  const { listNewGroups } = await openForm();
  await fillField('Species', 'Molly');
  await pressControl('Increase Male');
  const button = screen.getByRole('button', { name: 'Save group' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Added 1 Molly');
  expect(listNewGroups()).toHaveLength(1);
});

test('Save and add another clears the form', async () => {
  await openForm();
  await fillField('Species', 'Molly');
  await saveWithOneFish('Save and add another');
  expect(screen.getByLabelText('Species')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Unsexed')).toHaveDisplayValue('0');
});

test('an edit keeps a count that changed while the form was open', async () => {
  const {
    fixture: { groupId },
    getRecords,
    runtime,
  } = await openForm(({ groupId }) => ({ groupId }));
  await act(() =>
    runtime.recordStore.commit(recordLoss, { groupId, counts: createCounts(1, 0, 0) })
  );
  await fillField('Variant', 'Blue');
  await pressControl('Save group');
  await screen.findByText('Group saved');
  expect(requireGroup(getRecords(), groupId)).toMatchObject({ variant: 'Blue', total: 3 });
});
