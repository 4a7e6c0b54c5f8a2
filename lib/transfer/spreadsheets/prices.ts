import { sumCounts } from '@/lib/domain/stock/counts';
import type { DecimalMark } from '@/lib/utils/numbers';

import { MAX_MEASURE_LENGTH, NUMBER, parseSignedDecimal } from './measures';
import { parseQuantity } from './quantities';

const CURRENCY = String.raw`[a-z]{0,2}[$€£¥₹]|usd|euros?|eur|gbp|cad|aud|nzd|chf|sek|nok|dkk|pln|jpy|kr\.?|zł`;
const MONEY = String.raw`(-)?(${CURRENCY})?\s*(${NUMBER})(?:[.,]-)?\s*(${CURRENCY})?`;
const MONEY_FIRST = new RegExp(String.raw`^${MONEY}\s*(.*)$`, 'i');
const MONEY_LAST = new RegExp(String.raw`^(.+?)\s*(?:\bfor\b|für|[/:=]|\s)\s*${MONEY}$`, 'i');
const BASIS_PREFIX = /^(?:\/|(?:per|pro|for)\b)?\s*(?:(?:an?|the|each) )?/i;
const EACH = /^(?:each|ea\.?)$/i;
const ONE_FISH = /^(?:fish|head|piece|pc|shrimp|snail|single|stück)$/i;
/** The headers of the stock export, whose prices are per fish whatever a group's name says. */
const EXPORTED_HEADER = /^(?:Asking price|Cost each) \([A-Z]{3}\)$/;

/** Each set's name, and its number of fish. */
const SETS: [RegExp, number][] = [
  [/(?:^|[^a-z])(?:pairs?|prs?|paare?)\b/i, 2],
  [/(?:^|[^a-z])trios?\b/i, 3],
  [/(?:^|[^a-z])doz(?:en)?\b/i, 12],
];

/** The number of fish that a price is for. `each` can mean each fish or each set. */
export type PriceBasis = number | 'each';

export interface Price {
  amount: number;
  currency: string | undefined;
  basis: PriceBasis | undefined;
}

/** The number of fish in each kind of set that `text` names: 2 for `3 pairs`. */
export function listSetSizes(text: string): number[] {
  return SETS.filter(([pattern]) => pattern.test(text)).map(([, size]) => size);
}

/** Reads `each`, `per fish`, `/pair`, `a trio`, `for 2 pairs` or `for 3`. */
export function parsePriceBasis(source: string): PriceBasis | undefined {
  const text = source.replace(/[()]/g, '').replace(BASIS_PREFIX, '');
  if (EACH.test(text)) return 'each';
  if (ONE_FISH.test(text)) return 1;
  const quantity = parseQuantity(text);
  if (!quantity || quantity.isLossy) return undefined;
  // `$5 male` does not price the group's other fish.
  if (quantity.hasUnit && listSetSizes(text).length === 0) return undefined;
  return sumCounts(quantity.counts) || undefined;
}

/** The basis that a header such as `Price per pair`, `Trio price` or `Cost each` states. */
export function findHeaderBasis(header: string): PriceBasis | undefined {
  const words = header.replace(/([a-z])([A-Z])|_/g, '$1 $2');
  if (EXPORTED_HEADER.test(header) || /(?:per |\/ ?)(?:fish|head)\b|stück/i.test(words)) return 1;
  return listSetSizes(words)[0] ?? (/\b(?:each|ea)\b/i.test(words) ? 'each' : undefined);
}

function createPrice(
  [sign = '', prefix, digits = '', suffix]: (string | undefined)[],
  basisText: string,
  decimalMark: DecimalMark
): Price | undefined {
  const amount = parseSignedDecimal(sign + digits, decimalMark);
  const currency = prefix ?? suffix;
  const basis = basisText ? parsePriceBasis(basisText) : undefined;
  if (amount === undefined || (basisText && !basis)) return undefined;
  return { amount, currency, basis };
}

/** Reads `$6.50`, `6,50 €`, `4 each`, `$20/pair`, `20 a pair`, `$10 for 3` or `3 for $10`. */
export function parsePrice(text: string, decimalMark: DecimalMark): Price | undefined {
  if (/^(?:free|gift)$/i.test(text)) return { amount: 0, currency: undefined, basis: 1 };
  if (text.length > MAX_MEASURE_LENGTH) return undefined;
  const leadingParts = MONEY_FIRST.exec(text) ?? [];
  const trailingParts = MONEY_LAST.exec(text) ?? [];
  const price =
    createPrice(leadingParts.slice(1, 5), leadingParts[5] ?? '', decimalMark) ??
    createPrice(trailingParts.slice(2), trailingParts[1] ?? '', decimalMark);
  // In `3 for 10` either number can be the amount, and `$10 (3)` does not say what 3 is.
  const hasBareCount =
    typeof price?.basis === 'number' && price.basis > 1 && !listSetSizes(text)[0];
  const isCountClear = !!price?.currency && /\b(?:for|per|pro)\b|für|[/=]/i.test(text);
  return hasBareCount && !isCountClear ? undefined : price;
}
