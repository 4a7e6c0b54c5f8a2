import { getCareSummary } from '@/lib/domain/logs/selectors';
import type { Records } from '@/lib/domain/records';

const DEFAULT_WATER_CHANGE_PCT = 25;
const WATER_CHANGE_PATTERN =
  /\b(p?wcs?|w\/c|water[ -]?changes?|change (the |of |[\d.,]+ ?(%|percent) )*water)\b/i;
const PERCENTAGE_PATTERN = /(\d+(?:[.,]\d+)?)\s*(?:%|percent)/i;

/**
 * `addReminder` has no `waterChangePct`, and a reminder without one neither logs a water change nor
 * is completed by one. Returns the percentage in `title`, else that of the tank's latest water
 * change, else the default; null when `title` is not a water change.
 */
export function inferWaterChangePct(
  records: Records,
  tankId: string,
  title: string
): number | null {
  if (!WATER_CHANGE_PATTERN.test(title)) return null;
  const statedPercentage = PERCENTAGE_PATTERN.exec(title)?.[1];
  if (statedPercentage) return Number(statedPercentage.replace(',', '.'));
  return (
    getCareSummary(records, tankId).lastWaterChange?.waterChangePct ?? DEFAULT_WATER_CHANGE_PCT
  );
}
