const MAX_CACHED_KEYS = 20_000;
const sortKeys = new Map<string, string>();

/** Lower case, without accents or repeated white space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

/** Keys are cached because Hermes calls into the OS for `normalize` and for `Intl.Collator`. */
export function getSortKey(name: string): string {
  let key = sortKeys.get(name);
  if (key === undefined) {
    if (sortKeys.size >= MAX_CACHED_KEYS) sortKeys.clear();
    key = normalizeText(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
    sortKeys.set(name, key);
  }
  return key;
}

/** Natural order, ignoring case and accents: A2 sorts before A10. */
export function compareNames(left: string, right: string): number {
  return left === right ? 0 : compareStrings(getSortKey(left), getSortKey(right));
}

/** Returns a test of whether text from `normalizeText` contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
