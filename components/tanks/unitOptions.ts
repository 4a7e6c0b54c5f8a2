import { CAPACITY_SYMBOLS, TEMPERATURE_SYMBOLS } from '@/lib/utils/units';

export const CAPACITY_UNIT_OPTIONS = (['L', 'USgal'] as const).map((value) => ({
  value,
  label: CAPACITY_SYMBOLS[value],
}));

export const TEMPERATURE_UNIT_OPTIONS = (['C', 'F'] as const).map((value) => ({
  value,
  label: TEMPERATURE_SYMBOLS[value],
}));
