import { z } from 'zod';

import {
  MAX_CAPACITY_LITERS,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TANKS_PER_BATCH,
  RANGES,
} from '@/lib/domain/limits';
import type { Tank } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';
import {
  createNumberField,
  createRequiredTextField,
  createTemperatureField,
  createTextField,
} from '@/lib/utils/formFields';
import { parseDecimal } from '@/lib/utils/numbers';
import {
  CAPACITY_SYMBOLS,
  convertCapacity,
  convertFromCelsius,
  type CapacityUnit,
  type TemperatureUnit,
} from '@/lib/utils/units';

type TankFormSchema = ReturnType<typeof createTankFormSchema>;
export type TankFormInput = z.input<TankFormSchema>;
export type TankFormOutput = z.output<TankFormSchema>;

/** A space and the digits that numbering appends to a name. */
const NUMBER_SUFFIX_LENGTH = 5;

function createCapacityField(format: Formatter, unit: CapacityUnit) {
  const max = convertCapacity(MAX_CAPACITY_LITERS, 'L', unit);
  const maxText = `${format.formatNumber(Math.floor(max))} ${CAPACITY_SYMBOLS[unit]}`;
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseDecimal(text, format.decimalMark);
    if (value !== null && value > 0 && value <= max) return value;
    context.addIssue({ code: 'custom', message: `Enter a number above 0, up to ${maxText}.` });
    return z.NEVER;
  });
}

/** The schema depends on the units and the tank count that the form currently holds. */
export function createTankFormSchema(
  format: Formatter,
  current: { capacityUnit: CapacityUnit; temperatureUnit: TemperatureUnit; tankCount: number }
) {
  const maxNameLength = MAX_NAME_LENGTH - (current.tankCount > 1 ? NUMBER_SUFFIX_LENGTH : 0);
  const tankCountMessage = `Enter a whole number from 1 to ${MAX_TANKS_PER_BATCH}.`;
  return z
    .object({
      name: createRequiredTextField(maxNameLength, 'Give the tank a name.'),
      roomId: z.string().nullable(),
      capacityValue: createCapacityField(format, current.capacityUnit),
      capacityUnit: z.enum(['L', 'USgal']),
      tempMinC: createTemperatureField(format, current.temperatureUnit),
      tempMaxC: createTemperatureField(format, current.temperatureUnit),
      temperatureUnit: z.enum(['C', 'F']),
      lightingType: createTextField(MAX_LABEL_LENGTH),
      lightingWatts: createNumberField(format, RANGES.lightingWatts),
      photoperiodH: createNumberField(format, RANGES.photoperiodH),
      notes: createTextField(MAX_NOTES_LENGTH),
      tankCount: z
        .int(tankCountMessage)
        .min(1, tankCountMessage)
        .max(MAX_TANKS_PER_BATCH, tankCountMessage),
    })
    .superRefine(({ tempMinC, tempMaxC, temperatureUnit }, context) => {
      if (tempMinC === null || tempMaxC === null || tempMinC <= tempMaxC) return;
      const minimum = format.formatTemperature(tempMinC, temperatureUnit);
      const message = `Max can’t be below the minimum of ${minimum}.`;
      context.addIssue({ code: 'custom', path: ['tempMaxC'], message });
    });
}

export function formatTemperatureInput(
  format: Formatter,
  celsius: number | null | undefined,
  unit: TemperatureUnit
): string {
  return typeof celsius === 'number' ? format.formatInput(convertFromCelsius(celsius, unit)) : '';
}

export function getTankFormDefaults(format: Formatter, tank: Partial<Tank>): TankFormInput {
  return {
    name: tank.name ?? '',
    roomId: tank.roomId ?? null,
    capacityValue: format.formatInput(tank.capacityValue),
    capacityUnit: tank.capacityValue && tank.capacityUnit ? tank.capacityUnit : format.capacityUnit,
    tempMinC: formatTemperatureInput(format, tank.tempMinC, format.temperatureUnit),
    tempMaxC: formatTemperatureInput(format, tank.tempMaxC, format.temperatureUnit),
    temperatureUnit: format.temperatureUnit,
    lightingType: tank.lightingType ?? '',
    lightingWatts: format.formatInput(tank.lightingWatts),
    photoperiodH: format.formatInput(tank.photoperiodH),
    notes: tank.notes ?? '',
    tankCount: 1,
  };
}
