import type { LogEntry, Tank, TargetRange } from '@/lib/domain/schemas';

/** The water parameters of a maintenance entry, in display order. */
export const READINGS = [
  'ph',
  'tempC',
  'ammoniaPpm',
  'nitritePpm',
  'nitratePpm',
  'ghDegrees',
  'khDegrees',
  'tdsPpm',
] as const;

export type Reading = (typeof READINGS)[number];

interface ReadingDefinition {
  label: string;
  /** Empty for pH, and for temperature, whose unit is a setting. */
  unit: string;
}

export const READING_DEFINITIONS: Record<Reading, ReadingDefinition> = {
  ph: { label: 'pH', unit: '' },
  tempC: { label: 'Temperature', unit: '' },
  ammoniaPpm: { label: 'Ammonia', unit: 'ppm' },
  nitritePpm: { label: 'Nitrite', unit: 'ppm' },
  nitratePpm: { label: 'Nitrate', unit: 'ppm' },
  ghDegrees: { label: 'GH', unit: 'dGH' },
  khDegrees: { label: 'KH', unit: 'dKH' },
  tdsPpm: { label: 'TDS', unit: 'ppm' },
};

/** `unrated` means that the tank has no range for the reading. */
export type ReadingStatus = 'inRange' | 'low' | 'high' | 'unrated';

export interface ReadingValue {
  reading: Reading;
  value: number;
}

export type TankTargets = Pick<Tank, 'tempMinC' | 'tempMaxC' | 'targetRanges'>;

const TOXIN_RANGE: TargetRange = { min: 0, max: 0 };

export function isToxin(reading: Reading): reading is 'ammoniaPpm' | 'nitritePpm' {
  return reading === 'ammoniaPpm' || reading === 'nitritePpm';
}

/** Zero for ammonia and nitrite; otherwise the range that the keeper set, or null. */
export function getTargetRange(tank: TankTargets, reading: Reading): TargetRange | null {
  if (isToxin(reading)) return TOXIN_RANGE;
  const range =
    reading === 'tempC' ? { min: tank.tempMinC, max: tank.tempMaxC } : tank.targetRanges[reading];
  return range && (range.min !== null || range.max !== null) ? range : null;
}

export function getReadingStatus(
  tank: TankTargets,
  reading: Reading,
  value: number
): ReadingStatus {
  const range = getTargetRange(tank, reading);
  if (!range) return 'unrated';
  if (range.min !== null && value < range.min) return 'low';
  return range.max !== null && value > range.max ? 'high' : 'inRange';
}

export function isOutOfRange(status: ReadingStatus): status is 'low' | 'high' {
  return status === 'low' || status === 'high';
}

/** The readings that `entry` holds, in display order. */
export function listReadingValues(entry: Pick<LogEntry, Reading>): ReadingValue[] {
  return READINGS.flatMap((reading) => {
    const value = entry[reading];
    return value === null ? [] : [{ reading, value }];
  });
}
