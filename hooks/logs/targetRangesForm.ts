import { z } from 'zod';

import { getTargetRange, type TankTargets } from '@/lib/domain/logs/readings';
import { TARGET_READINGS } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';

import { createReadingField, buildObjectFromKeys, toReadingInput } from './formFields';

export const RANGED_READINGS = ['tempC', ...TARGET_READINGS] as const;

export function createTargetRangesSchema(format: Formatter) {
  const rangeSchemas = buildObjectFromKeys(RANGED_READINGS, (reading) => {
    const bound = createReadingField(format, reading);
    return z
      .object({ min: bound, max: bound })
      .refine(({ min, max }) => min === null || max === null || min <= max, {
        path: ['max'],
        message: 'Max can’t be below the minimum.',
      });
  });
  return z.object(rangeSchemas).transform(({ tempC, ...ranges }): TankTargets => ({
    tempMinC: tempC.min,
    tempMaxC: tempC.max,
    targetRanges: Object.fromEntries(
      Object.entries(ranges).filter(([, { min, max }]) => min !== null || max !== null)
    ),
  }));
}

export function toTargetRangesFormValues(format: Formatter, tank: TankTargets) {
  return buildObjectFromKeys(RANGED_READINGS, (reading) => {
    const range = getTargetRange(tank, reading);
    return {
      min: toReadingInput(format, reading, range?.min),
      max: toReadingInput(format, reading, range?.max),
    };
  });
}
