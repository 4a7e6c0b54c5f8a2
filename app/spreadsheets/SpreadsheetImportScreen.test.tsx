import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createReadableFile } from '@/dev/fakes/memoryFiles';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { selectActiveGroups } from '@/lib/domain/stock/selectors';

const CELLS = 'Tank\tSpecies\tQty\tBloodstock\nA1\tGuppy\t5M/7F\tMoscow Blue';

async function previewCells(text: string, services = createTestServices()) {
  const builder = new FishRoomBuilder();
  builder.addTank('Hospital');
  const app = await renderApp(builder.records, services);
  await app.openScreen('SpreadsheetImport');
  await fillField('Cells', text);
  await pressControl('Preview');
  return app;
}

test('pasted cells are imported after a snapshot, and Undo removes them', async () => {
  const services = createTestServices();
  const { getRecords } = await previewCells(CELLS, services);

  await pressControl('Import 1 tank and 12 fish');
  await screen.findByText('Imported 1 tank and 12 fish');
  expect(selectActiveGroups(getRecords())).toMatchObject([{ male: 5, female: 7 }]);
  expect([...services.documents.files.keys()]).toContainEqual(expect.stringContaining('import'));

  await pressControl('Undo');
  await screen.findByText('Undone');
  expect(selectActiveGroups(getRecords())).toEqual([]);
});

test('a repeated failure scrolls to its banner again', async () => {
  await previewCells(',,,');
  await screen.findByText('That spreadsheet has no rows');
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressControl('Preview');

  expect(scrollTo).toHaveBeenCalledWith({ y: 0 });
});

test('nothing is imported when the snapshot cannot be written', async () => {
  const services = createTestServices();
  const { getRecords } = await previewCells(CELLS, services);
  services.documents.isFull = true;

  await pressControl('Import 1 tank and 12 fish');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(selectActiveGroups(getRecords())).toEqual([]);
});

describe('during an import', () => {
  /** Starts an import that blocks on its snapshot until `finishSnapshot` is called. */
  async function startBlockedImport() {
    const services = createTestServices();
    const { getRecords } = await previewCells(CELLS, services);
    const { move } = services.documents;
    let finishSnapshot = () => {};
    const pendingSnapshot = new Promise<void>((resolve) => (finishSnapshot = resolve));
    services.documents.move = (...paths) => pendingSnapshot.then(() => move(...paths));
    await pressControl('Import 1 tank and 12 fish');
    await screen.findByRole('progressbar', { name: 'Importing' });
    return { getRecords, finishSnapshot };
  }

  test.each(['Cancel', 'Back'])('%s adds nothing and returns to the preview', async (label) => {
    const { getRecords, finishSnapshot } = await startBlockedImport();

    await pressControl(label);
    finishSnapshot();

    expect(await screen.findByText('Guppy')).toBeOnTheScreen();
    expect(selectActiveGroups(getRecords())).toEqual([]);
  });

  test('the tabs are hidden', async () => {
    await startBlockedImport();
    expect(screen.queryByRole('tab', { name: 'Columns' })).toBeNull();
  });

  test('Cancel is disabled once the write has started', async () => {
    const services = createTestServices();
    await previewCells(CELLS, services);
    services.storage.setMany = () => new Promise(() => undefined);

    await pressControl('Import 1 tank and 12 fish');
    await screen.findByText('100%');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});

test('a changed column changes the preview', async () => {
  await previewCells(CELLS);

  await pressControl('Columns', 'tab');
  await pressControl('Bloodstock, Add to the notes');
  await pressControl('Variant', 'radio');
  await pressControl('Preview', 'tab');

  expect(await screen.findByText('Guppy · Moscow Blue')).toBeOnTheScreen();
});

test('going back from the preview keeps the pasted cells', async () => {
  await previewCells(CELLS);
  await screen.findByText('Guppy');

  await pressControl('Back');

  expect(screen.getByLabelText('Cells')).toHaveDisplayValue(/Moscow Blue/);
});

test('a workbook gets a message that says to save it as CSV', async () => {
  const file = createReadableFile('stock.xlsx', new Uint8Array());
  const services = { ...createTestServices(), filePicker: { pickFile: async () => file } };
  await (await renderApp(undefined, services)).openScreen('SpreadsheetImport');

  await pressControl('Choose a CSV file');

  expect(await screen.findByText(/Save or export the sheet as CSV/)).toBeOnTheScreen();
});
