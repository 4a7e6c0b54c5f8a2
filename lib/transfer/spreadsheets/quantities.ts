import type { AgeClass, Counts } from '@/lib/domain/schemas';
import { addCounts, mapCounts, NO_FISH } from '@/lib/domain/stock/counts';
import { parseDecimal } from '@/lib/utils/numbers';

export const PAIR: Counts = { male: 1, female: 1, unsexed: 0 };
export const TRIO: Counts = { male: 1, female: 2, unsexed: 0 };
const UNSEXED: Counts = { ...NO_FISH, unsexed: 1 };

/** What one of each unit holds. */
const UNITS: [RegExp, Counts][] = [
  [/^(?:m|males?|boys?|♂+)$/, { ...NO_FISH, male: 1 }],
  [/^(?:f|w|fem|females?|girls?|♀+)$/, { ...NO_FISH, female: 1 }],
  [/^(?:(?:breeding |bonded |proven )?pairs?|prs?|paare?)$/, PAIR],
  [/^(?:breeding )?trios?$/, TRIO],
  [/^rev(?:erse)?\.? trios?$/, { male: 2, female: 1, unsexed: 0 }],
  [/^doz(?:en)?$/, { ...NO_FISH, unsexed: 12 }],
  [
    /^(?:u|j|\?|unk(?:nown)?|un-?sexed|mix(?:ed)?|both|m ?[/&+] ?f|fry|babies|juv(?:enile|ie)?s?|young|adults?|fish|shrimps?|snails?|pcs|each|x)$/,
    UNSEXED,
  ],
];
const AGE_CLASS_PATTERNS: [RegExp, AgeClass][] = [
  [/^(?:fry|bab(?:y|ies)|larvae?|newborns?|shrimplets?|wr?igglers?)$/i, 'fry'],
  [
    /^(?:juv\.?|juv(?:enile|ie|i)s?|young|sub[ -]?adults?|grow[ -]?outs?|jungfische?)$/i,
    'juvenile',
  ],
  [/^(?:(?:young )?adults?|mature|breeders?|breeding|full[ -]grown)$/i, 'adult'],
];
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD = new RegExp(`\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g');
const APPROXIMATION =
  /^(?:[~≈>]|about|approx\.?|around|ca?\.|ca|est\.?)\s*|\s*(?:\+|-?ish|or so|approx\.?)$/g;
const BREEDER_NOTATION = /^(\d+)([./])(\d+)\2(\d+)$/;
const SHORT_BREEDER_NOTATION = /^(\d{1,2})[./:](\d{1,2})$/;
/** `2 (pair)` can be two fish or two pairs. */
const AMBIGUOUS_SET_COUNT = /^(?!1\b)\d+ ?\(\D*(?:pair|trio)\)/i;
const MAX_QUANTITY_LENGTH = 80;

export interface Quantity {
  counts: Counts;
  /** False for a bare number, whose gender comes from its column or from a sex column. */
  hasUnit: boolean;
  /** True when the counts lose part of the text's meaning, as with `30+` or `20 fry`. */
  isLossy: boolean;
}

export function multiplyCounts(counts: Counts, factor: number): Counts {
  return mapCounts((gender) => counts[gender] * factor);
}

/** The fish in one `male`, `pair`, `trio` and so on. */
export function parseUnit(text: string): Counts | undefined {
  const word = text.toLowerCase().replace(/\ufe0f|\.$/g, '');
  return UNITS.find(([pattern]) => pattern.test(word))?.[1];
}

export function parseAgeClass(text: string): AgeClass | undefined {
  return AGE_CLASS_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
}

/** `1,200` and `1.200` are both 1200, because a count is whole. */
export function parseCount(text: string): number | undefined {
  const value = parseDecimal(text, text.includes(',') ? '.' : ',');
  return value !== null && Number.isInteger(value) ? value : undefined;
}

export function isBreederNotation(text: string): boolean {
  return BREEDER_NOTATION.test(text) && parseCount(text) === undefined;
}

/** Reads terms such as `5M/7F`, `♂2 ♀3`, `2 pairs + 10 fry` or `trio`. */
function parseTerms(text: string): Counts | undefined {
  const tokens = text
    .split(/(\d+(?:[.,]\d+)*)|[/+&,;()]|\band\b/)
    .map((token) => token?.replace(/^[\s:=]+|[\s:=]+$/g, '').replace(/^[x×] (?=\D)|^an? /, ''))
    .filter((token) => !!token);
  const isUnitFirst = !/^\d/.test(tokens[0] ?? '') && /^\d/.test(tokens.at(-1) ?? '');
  if (isUnitFirst) tokens.reverse();

  let counts: Counts | undefined;
  for (let index = 0; index < tokens.length; index++) {
    const hasFactor = /^\d/.test(tokens[index] ?? '');
    const factor = hasFactor ? parseCount(tokens[index++] ?? '') : 1;
    const word = tokens[index] ?? '';
    const unit = parseUnit(word);
    // Without a number, `males`, `fry` and `mixed` give no count.
    if (!unit || factor === undefined || (!hasFactor && (unit === UNSEXED || word.endsWith('s')))) {
      return undefined;
    }
    counts = addCounts(counts ?? NO_FISH, multiplyCounts(unit, factor));
  }
  return counts;
}

/** `2.3` is 2 males and 3 females only where `isBreederColumn` rules out a decimal number. */
export function parseQuantity(source: string, isBreederColumn = false): Quantity | undefined {
  if (source.length > MAX_QUANTITY_LENGTH || AMBIGUOUS_SET_COUNT.test(source)) return undefined;
  const lowerCaseText = source.toLowerCase().replace(/\s/g, ' ');
  const exactText = lowerCaseText.replace(APPROXIMATION, '');
  const isLossy = exactText !== lowerCaseText || /fry|juv|bab|young/.test(exactText);
  const text = exactText
    .replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(/^[x×] ?(?=\d)| ?[x×]$| (?:fish|pcs)$/, '');

  const [, shortMale, shortFemale] = (isBreederColumn && SHORT_BREEDER_NOTATION.exec(text)) || [];
  const notation = shortMale ? `${shortMale}.${shortFemale}.0` : text;
  if (isBreederNotation(notation)) {
    const [male = 0, female = 0, unsexed = 0] = notation.split(/[./]/).map(Number);
    return { counts: { male, female, unsexed }, hasUnit: true, isLossy };
  }
  const count = parseCount(text);
  if (count !== undefined)
    return { counts: { ...NO_FISH, unsexed: count }, hasUnit: false, isLossy };
  const counts = parseTerms(text);
  return counts && { counts, hasUnit: true, isLossy };
}
