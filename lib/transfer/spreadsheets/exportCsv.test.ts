import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { GERMAN_LOCALE, US_LOCALE } from '@/dev/testing/locales';
import { importSheet } from '@/dev/testing/spreadsheets';
import { countChanges, type Records } from '@/lib/domain/records';
import { markSold } from '@/lib/domain/sales/commands';
import { createFormatter } from '@/lib/utils/formatter';

import { exportCsv, type CsvKind } from './exportCsv';

async function exportText(kind: CsvKind, records: Records, locale = US_LOCALE) {
  const cache = createMemoryFileStore();
  await exportCsv({ kind, records, format: createFormatter(locale), cache, now: new Date() });
  return Buffer.concat([...cache.files.values()]).toString();
}

function buildFishRoom() {
  const builder = new FishRoomBuilder(new Date(2027, 0, 10, 20, 30));
  const roomId = builder.addRoom('Café; "back"');
  builder.addRoom('Spare');
  const tankId = builder.addTank('083', {
    ...{ roomId, capacityValue: 112.125, tempMinC: 24.3, tempMaxC: 25.6, notes: '- left\n- right' },
    ...{ lightingType: 'LED', lightingWatts: 18, photoperiodH: 7.5 },
  });
  const groupId = builder.addGroup(
    tankId,
    { male: 2, female: 3, unsexed: 1200 },
    {
      ...{ variant: '=1+1', scientificName: 'Poecilia reticulata', ageClass: 'juvenile' },
      ...{ bornAt: '2026-01-02', source: '@club', costEach: 0, askingPrice: 1234.5 },
      ...{ listForSale: true, saleQuantity: 4, notes: ', "odd",\n\'text,' },
    }
  );
  builder.now = new Date(2027, 0, 10, 20, 31);
  builder.addTank('083', { roomId, capacityValue: 10, capacityUnit: 'USgal' });
  builder.addGroup(builder.addTank('Total'), { male: 1 }, { commonName: 'Empty', variant: '"' });
  return { builder, tankId, groupId };
}

/** The stored fields of rooms, tanks and groups, without ids and timestamps. */
function listFields(records: Records) {
  const omitIds = (key: string, value: unknown) =>
    /^(?:id|\w+Id|createdAt|updatedAt|date)$/.test(key) ? undefined : value;
  return (['room', 'tank', 'stockGroup', 'stockAdjustment'] as const).map((type) =>
    records[type]
      .listAll()
      .map((record) => JSON.stringify(record, omitIds))
      .sort()
  );
}

describe.each([US_LOCALE, GERMAN_LOCALE])('stock exported in $languageTag', (locale) => {
  test('imports into an empty database unchanged', async () => {
    const { builder } = buildFishRoom();
    const otherBuilder = new FishRoomBuilder();
    await importSheet(otherBuilder, await exportText('stock', builder.records, locale), locale);
    expect(listFields(otherBuilder.records)).toEqual(listFields(builder.records));
  });

  test('changes nothing in the database that it came from', async () => {
    const { builder } = buildFishRoom();
    const text = await exportText('stock', builder.records, locale);
    expect(countChanges(await importSheet(builder, text, locale))).toBe(0);
  });
});

test('formula-like and number-like text is escaped', async () => {
  const text = await exportText('stock', buildFishRoom().builder.records);
  for (const cell of [",'=1+1,", ",'@club,", ",'083,", ',"\'- left']) expect(text).toContain(cell);
});

test('a decimal comma locale gets semicolons, after a byte order mark', async () => {
  const text = await exportText('stock', buildFishRoom().builder.records, GERMAN_LOCALE);
  expect(text).toMatch(/^\ufeffRoom;Tank;/);
  expect(text).toContain(';1234,5;');
});

test('a sale is one row with its total and currency', async () => {
  const { builder, groupId } = buildFishRoom();
  const counts = { male: 1, female: 2, unsexed: 0 };
  builder.runCommand(markSold, { groupId, counts, price: 19.5, currency: 'USD' });
  expect(await exportText('sales', builder.records)).toContain(
    `\r\n2027-01-10,"Café; ""back""",'083,Guppy,'=1+1,1,2,0,3,19.5,USD,,\r\n`
  );
});

test('a log entry has its local time and the keeper’s temperature unit', async () => {
  const { builder, tankId } = buildFishRoom();
  builder.addLogEntry(tankId, { waterChangePct: 30, ph: 6.8, tempC: 25.6 });
  const text = await exportText('logs', builder.records);
  expect(text).toContain('Water change (%),pH,Temperature (°F)');
  expect(text).toMatch(/\n2027-01-10 20:31,.*,maintenance,30,6.8,78,/);
});

test('no file is written for a table with no rows', async () => {
  expect(await exportText('sales', new FishRoomBuilder().records)).toBe('');
});

test.each([{ variant: 'Breeding pair' }, { notes: 'Priced per pair' }])(
  'the exported prices of a group with %j import unchanged',
  async (fields) => {
    const builder = new FishRoomBuilder();
    const prices = { costEach: 8, askingPrice: 20 };
    builder.addGroup(builder.addTank('A1'), { male: 2, female: 2 }, { ...fields, ...prices });
    const text = await exportText('stock', builder.records);
    const { stockGroup } = await importSheet(new FishRoomBuilder(), text);
    expect(stockGroup).toMatchObject([prices]);
  }
);
