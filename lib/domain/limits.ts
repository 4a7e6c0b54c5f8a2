export interface NumberRange {
  min: number;
  max: number;
}

/** Bounds shared by the record schemas, the forms and the importers. */
export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_FISH_COUNT = 1_000_000;
export const MAX_PRICE = 100_000_000;
export const MAX_CAPACITY_LITERS = 100_000;
export const MAX_TANKS_PER_BATCH = 200;

export const RANGES = {
  tempC: { min: 0, max: 40 },
  lightingWatts: { min: 0, max: 10_000 },
  photoperiodH: { min: 0, max: 24 },
  waterChangePct: { min: 1, max: 100 },
  ph: { min: 0, max: 14 },
  ammoniaPpm: { min: 0, max: 50 },
  nitritePpm: { min: 0, max: 50 },
  nitratePpm: { min: 0, max: 1000 },
  ghDegrees: { min: 0, max: 100 },
  khDegrees: { min: 0, max: 100 },
  tdsPpm: { min: 0, max: 60_000 },
  everyN: { min: 1, max: 365 },
  price: { min: 0, max: MAX_PRICE },
  fishCount: { min: 0, max: MAX_FISH_COUNT },
} as const satisfies Record<string, NumberRange>;
