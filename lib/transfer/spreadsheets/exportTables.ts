import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { READING_DEFINITIONS, READINGS } from '@/lib/domain/logs/readings';
import { getReadingUnit, toDisplayValue } from '@/lib/domain/logs/readingText';
import type { Records } from '@/lib/domain/records';
import { selectRoomSummaries } from '@/lib/domain/rooms/selectors';
import { selectSales } from '@/lib/domain/sales/selectors';
import type { LogEntry, Room, Sale, Tank } from '@/lib/domain/schemas';
import { getRoomName, selectTankOrdinals } from '@/lib/domain/spreadsheets/tankKeys';
import { sumCounts } from '@/lib/domain/stock/counts';
import {
  getGroupName,
  listActiveGroupsInTank,
  type StockGroup,
} from '@/lib/domain/stock/selectors';
import type { Formatter } from '@/lib/utils/formatter';
import { compareStrings } from '@/lib/utils/text';
import { CAPACITY_SYMBOLS, TEMPERATURE_SYMBOLS } from '@/lib/utils/units';

import { escapeName, escapeText } from './cellText';

/** Strings are written as they are, so the keeper's text must be escaped first. */
export type ExportCell = string | number | Date | null | undefined;
type ExportColumn<Item> = [header: string, getCell: (item: Item) => ExportCell];

interface ExportTable {
  headers: string[];
  rows: ExportCell[][];
}

interface StockItem {
  room: Room | null;
  tank?: Tank;
  group?: StockGroup;
}

function buildTable<Item>(items: readonly Item[], columns: ExportColumn<Item>[]): ExportTable {
  return {
    headers: columns.map(([header]) => header),
    rows: items.map((item) => columns.map(([, getCell]) => getCell(item))),
  };
}

/** One item per active group, per empty tank and per empty room. */
function listStockItems(records: Records): StockItem[] {
  return selectRoomSummaries(records).flatMap(({ room, tanks }): StockItem[] => {
    if (tanks.length === 0) return [{ room }];
    return tanks.flatMap((tank) => {
      const groups = listActiveGroupsInTank(records, tank.id);
      return groups.length > 0 ? groups.map((group) => ({ room, tank, group })) : [{ room, tank }];
    });
  });
}

export function buildStockTable(records: Records, format: Formatter): ExportTable {
  const temperatureSymbol = TEMPERATURE_SYMBOLS[format.temperatureUnit];
  const convertTemperature = (celsius: number | null = null) =>
    celsius === null ? null : toDisplayValue(format, 'tempC', celsius);
  const ordinals = selectTankOrdinals(records);
  const ordinalColumns: ExportColumn<StockItem>[] = Array.from(ordinals.values()).includes(2)
    ? [['Same-name tank', ({ tank }) => tank && ordinals.get(tank.id)]]
    : [];

  return buildTable(listStockItems(records), [
    ['Room', ({ room }) => (room ? escapeName(room.name) : 'Unassigned')],
    ['Tank', ({ tank }) => tank && escapeName(tank.name)],
    ...ordinalColumns,
    ['Common name', ({ group }) => group && escapeName(group.commonName)],
    ['Scientific name', ({ group }) => escapeName(group?.scientificName ?? '')],
    ['Variant', ({ group }) => group && escapeName(group.variant)],
    ['Male', ({ group }) => group?.male],
    ['Female', ({ group }) => group?.female],
    ['Unsexed', ({ group }) => group?.unsexed],
    ['Total', ({ group }) => group?.total],
    ['Age', ({ group }) => group?.ageClass],
    ['Born', ({ group }) => group?.bornAt],
    ['Source', ({ group }) => group && escapeName(group.source)],
    [`Cost each (${format.currency})`, ({ group }) => group?.costEach],
    [`Asking price (${format.currency})`, ({ group }) => group?.askingPrice],
    ['Listed for sale', ({ group }) => group && (group.listForSale ? 'yes' : 'no')],
    ['Number listed', ({ group }) => group?.saleQuantity],
    ['Notes', ({ group }) => group && escapeText(group.notes)],
    ['Capacity', ({ tank }) => tank?.capacityValue],
    ['Capacity unit', ({ tank }) => tank && CAPACITY_SYMBOLS[tank.capacityUnit]],
    [`Min temperature (${temperatureSymbol})`, ({ tank }) => convertTemperature(tank?.tempMinC)],
    [`Max temperature (${temperatureSymbol})`, ({ tank }) => convertTemperature(tank?.tempMaxC)],
    ['Lighting', ({ tank }) => tank && escapeName(tank.lightingType)],
    ['Lighting watts', ({ tank }) => tank?.lightingWatts],
    ['Photoperiod (h)', ({ tank }) => tank?.photoperiodH],
    ['Tank notes', ({ tank }) => tank && escapeText(tank.notes)],
  ]);
}

/** Reads the raw table, because the sales and logs of a deleted tank keep its name. */
function listLocationColumns(records: Records): ExportColumn<{ tankId: string }>[] {
  const getRoomCell = (tank?: Tank) => tank && escapeText(getRoomName(records, tank));
  return [
    ['Room', ({ tankId }) => getRoomCell(records.tank.get(tankId))],
    ['Tank', ({ tankId }) => escapeText(records.tank.get(tankId)?.name ?? '')],
  ];
}

export function buildSalesTable(records: Records): ExportTable {
  const findSoldGroup = (sale: Sale) => records.stockGroup.get(sale.stockGroupId);
  return buildTable(selectSales(records), [
    ['Date', (sale) => sale.soldAt],
    ...listLocationColumns(records),
    ['Common name', (sale) => escapeText(findSoldGroup(sale)?.commonName ?? '')],
    ['Variant', (sale) => escapeText(findSoldGroup(sale)?.variant ?? '')],
    ['Male', (sale) => sale.male],
    ['Female', (sale) => sale.female],
    ['Unsexed', (sale) => sale.unsexed],
    ['Fish sold', sumCounts],
    ['Total price', (sale) => sale.price],
    ['Currency', (sale) => sale.currency],
    ['Channel', (sale) => escapeText(sale.channel)],
    ['Buyer note', (sale) => escapeText(sale.buyerNote)],
  ]);
}

export function buildLogTable(records: Records, format: Formatter): ExportTable {
  const entries = records.logEntry
    .listUndeleted()
    .sort((left, right) => compareStrings(right.date, left.date));
  const readingColumns = READINGS.map((reading): ExportColumn<LogEntry> => {
    const unit = getReadingUnit(format, reading);
    return [
      READING_DEFINITIONS[reading].label + (unit && ` (${unit})`),
      (entry) => (entry[reading] === null ? null : toDisplayValue(format, reading, entry[reading])),
    ];
  });
  function getBreedingGroupName({ breedingGroupId }: LogEntry): string {
    const group = breedingGroupId && records.stockGroup.get(breedingGroupId);
    return group ? escapeText(getGroupName(group)) : '';
  }

  return buildTable(entries, [
    ['Date', (entry) => new Date(entry.date)],
    ...listLocationColumns(records),
    ['Type', (entry) => entry.type],
    ['Water change (%)', (entry) => entry.waterChangePct],
    ...readingColumns,
    ['Breeding group', getBreedingGroupName],
    [
      'Breeding event',
      ({ breedingEvent }) => breedingEvent && BREEDING_EVENT_LABELS[breedingEvent],
    ],
    ['Count', (entry) => entry.count],
    ['Notes', (entry) => escapeText(entry.text)],
  ]);
}
