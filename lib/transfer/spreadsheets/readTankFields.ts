import { MAX_CAPACITY_LITERS, MAX_LABEL_LENGTH, RANGES } from '@/lib/domain/limits';
import type { ImportedTankFields } from '@/lib/domain/spreadsheets/importedStock';
import {
  CAPACITY_SYMBOLS,
  convertToCelsius,
  convertToLiters,
  TEMPERATURE_SYMBOLS,
} from '@/lib/utils/units';

import { inferTemperatureUnit } from './conventions';
import { RowError } from './errors';
import {
  findVolumeUnit,
  parseCapacity,
  parseSignedDecimal,
  parseTemperature,
  toStoredCapacity,
  type VolumeUnit,
} from './measures';
import type { RowReader } from './RowReader';

/** `20L` is 20 liters, or the US "20 long" tank of 20 gallons. */
const LONG_TANK = /^(?:20|29|30|33|40)L$/;

function resolveCapacityUnit(row: RowReader, cellUnit: VolumeUnit | undefined): VolumeUnit {
  const { conventions, format, addAssumption } = row.sheet;
  const statedUnit = findVolumeUnit(row.getCell('capacityUnit')) ?? conventions.capacityHeaderUnit;
  if (LONG_TANK.test(row.getCell('capacity'))) {
    if (statedUnit) return statedUnit;
    if (format.capacityUnit === 'USgal') {
      const message = `${row.describeCell('capacity')} is read as liters. For a long tank in gallons, write “long”.`;
      addAssumption('long tank', message);
    }
  }
  const unit = cellUnit ?? statedUnit ?? conventions.capacityCellUnit;
  if (unit) return unit;
  const symbol = CAPACITY_SYMBOLS[format.capacityUnit];
  addAssumption(
    'capacity',
    `Capacities with no unit are read as ${symbol}, your unit in Settings.`
  );
  return format.capacityUnit;
}

function readCapacity(row: RowReader): ImportedTankFields {
  const capacity = row.parseOptional('capacity', 'a volume', parseCapacity);
  if (!capacity) return {};
  const fields = toStoredCapacity(capacity.value, resolveCapacityUnit(row, capacity.unit));
  const liters = convertToLiters(fields.capacityValue, fields.capacityUnit);
  if (liters <= 0) row.rejectCell('capacity', 'must be more than 0');
  row.assertInRange('capacity', liters, { min: 0, max: MAX_CAPACITY_LITERS }, ' L');
  return fields;
}

/** In °C. */
function readTemperature(
  row: RowReader,
  field: 'temperature' | 'temperatureMin' | 'temperatureMax'
) {
  const range = row.parseOptional(field, 'a temperature', parseTemperature);
  if (!range) return undefined;
  const { conventions, format, addAssumption } = row.sheet;
  const provenUnit =
    range.unit ??
    conventions.temperatureHeaderUnit ??
    inferTemperatureUnit(range.max) ??
    conventions.temperatureCellUnit;
  const unit = provenUnit ?? format.temperatureUnit;
  if (!provenUnit) {
    addAssumption(
      'temperature',
      `${row.describeCell(field)} is read as ${TEMPERATURE_SYMBOLS[unit]}.`
    );
  }
  const [min, max] = [convertToCelsius(range.min, unit), convertToCelsius(range.max, unit)];
  for (const celsius of [min, max]) {
    row.assertInRange(field, celsius, RANGES.tempC, ' °C (32 to 104 °F)');
  }
  return { min, max };
}

function readLightingNumber(row: RowReader, field: 'lightingWatts' | 'photoperiodH') {
  const value = row.parseOptional(field, 'a number', (text, decimalMark) =>
    parseSignedDecimal(text.replace(/ ?(?:w|watts?|h|hrs?|hours?)$/i, ''), decimalMark)
  );
  if (value !== undefined) row.assertInRange(field, value, RANGES[field]);
  return value;
}

/** Only the fields that the row states. */
export function readTankFields(row: RowReader): ImportedTankFields {
  const range = readTemperature(row, 'temperature');
  const tempMinC = (readTemperature(row, 'temperatureMin') ?? range)?.min;
  const tempMaxC = (readTemperature(row, 'temperatureMax') ?? range)?.max;
  if (tempMinC !== undefined && tempMaxC !== undefined && tempMinC > tempMaxC) {
    throw new RowError('The lowest temperature is above the highest.');
  }
  const fields: ImportedTankFields = {
    ...readCapacity(row),
    tempMinC,
    tempMaxC,
    lightingType: row.getLabel('lightingType', MAX_LABEL_LENGTH) || undefined,
    lightingWatts: readLightingNumber(row, 'lightingWatts'),
    photoperiodH: readLightingNumber(row, 'photoperiodH'),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
