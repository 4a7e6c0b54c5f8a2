import { visitItems, type SlicedTask } from '@/lib/domain/slicedTask';
import type { Formatter } from '@/lib/utils/formatter';
import type { DecimalMark } from '@/lib/utils/numbers';
import type { TemperatureUnit } from '@/lib/utils/units';

import { findDateOrder, type DateOrder } from './dates';
import { findKnownHeader, type Field } from './headers';
import type { Layout } from './layout';
import {
  findDecimalMark,
  findTemperatureUnit,
  findVolumeUnit,
  parseCapacity,
  parseTemperature,
  type VolumeUnit,
} from './measures';
import type { Table } from './parseTable';
import { findHeaderBasis, type PriceBasis } from './prices';
import { isBreederNotation } from './quantities';

const TEMPERATURE_FIELDS = ['temperature', 'temperatureMin', 'temperatureMax'] as const;
export const DECIMAL_FIELDS = [
  ...['askingPrice', 'costEach', 'capacity', 'lightingWatts', 'photoperiodH'],
  ...TEMPERATURE_FIELDS,
] as const satisfies Field[];
/** No tank is above 40 °C or below 32 °F, so only a value between them can be in either unit. */
const FREEZING_FAHRENHEIT = 32;
const MAX_CELSIUS = 40;

/** What the spreadsheet itself proves about its notation. Undefined where it proves nothing. */
export interface Conventions {
  /** From the field's own column, or else from all numeric columns. */
  getDecimalMark: (field: Field) => DecimalMark | undefined;
  fallbackDecimalMark: DecimalMark;
  dateOrders: DateOrder[];
  capacityHeaderUnit: VolumeUnit | undefined;
  capacityCellUnit: VolumeUnit | undefined;
  temperatureHeaderUnit: TemperatureUnit | undefined;
  temperatureCellUnit: TemperatureUnit | undefined;
  priceHeaderBases: Record<'askingPrice' | 'costEach', PriceBasis | undefined>;
  isBreederColumn: boolean;
  /** True when the sex column is headed `Unit`, so that `2` with `pair` is two pairs. */
  isUnitColumn: boolean;
  /** True when a room is written only on its first row, so that a blank cell continues it. */
  isRoomContinued: boolean;
}

function listDistinct<Value>(values: (Value | undefined)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== undefined);
}

function findUnanimous<Value>(values: (Value | undefined)[]): Value | undefined {
  const distinctValues = listDistinct(values);
  return distinctValues.length === 1 ? distinctValues[0] : undefined;
}

export function inferTemperatureUnit(value: number): TemperatureUnit | undefined {
  return value > MAX_CELSIUS ? 'F' : value < FREEZING_FAHRENHEIT ? 'C' : undefined;
}

export function* detectConventions(
  table: Table,
  layout: Layout,
  format: Formatter
): SlicedTask<Conventions> {
  const rows = table.rows.slice(layout.dataIndex);
  const getHeader = (field: Field) =>
    layout.columns.find(({ role }) => role === field)?.header ?? '';
  function listCells(field: Field): string[] {
    const index = layout.columns.findIndex(({ role }) => role === field);
    return index < 0 ? [] : rows.map(({ cells }) => cells[index] ?? '');
  }

  /** The distinct results of `parse` for the cells of `fields`. */
  function* parseCells<Value>(
    fields: readonly Field[],
    parse: (text: string) => Value | undefined
  ): SlicedTask<Value[]> {
    const values: (Value | undefined)[] = [];
    yield* visitItems(listDistinct(fields.flatMap(listCells)), (text) => values.push(parse(text)));
    return listDistinct(values);
  }

  const columnMarks = new Map<Field, DecimalMark | undefined>();
  for (const field of DECIMAL_FIELDS) {
    columnMarks.set(field, findUnanimous(yield* parseCells([field], findDecimalMark)));
  }
  const tableMark = findUnanimous([...columnMarks.values()]);
  const dateOrders = yield* parseCells(['bornAt'], findDateOrder);
  const capacityUnits = yield* parseCells(['capacity'], (text) => parseCapacity(text, '.')?.unit);
  const temperatureUnits = yield* parseCells(TEMPERATURE_FIELDS, (text) => {
    const range = parseTemperature(text, '.');
    return range && (range.unit ?? inferTemperatureUnit(range.max));
  });
  const breederResults = yield* parseCells(['quantity'], isBreederNotation);
  const rooms = listCells('room');
  const tanks = listCells('tank');

  return {
    getDecimalMark: (field) => columnMarks.get(field) ?? tableMark,
    fallbackDecimalMark: table.delimiter === ';' ? ',' : format.decimalMark,
    dateOrders,
    capacityHeaderUnit: findVolumeUnit(getHeader('capacity')),
    capacityCellUnit: findUnanimous(capacityUnits),
    temperatureHeaderUnit: findUnanimous(
      TEMPERATURE_FIELDS.map(getHeader).map(findTemperatureUnit)
    ),
    temperatureCellUnit: findUnanimous(temperatureUnits),
    priceHeaderBases: {
      askingPrice: findHeaderBasis(getHeader('askingPrice')),
      costEach: findHeaderBasis(getHeader('costEach')),
    },
    isBreederColumn:
      /\bm ?[./:] ?f\b/i.test(getHeader('quantity')) || breederResults.includes(true),
    isUnitColumn: findKnownHeader(getHeader('sex')) === 'unit',
    isRoomContinued: !rooms.some(
      (room, index) => room && room === rooms[index - 1] && tanks[index] && tanks[index - 1]
    ),
  };
}
