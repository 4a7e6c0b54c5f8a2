/** `sp.`, `cf. aeneus`, or a word with a Latin ending and an optional subspecies or locality. */
const EPITHET =
  /^(?:(?:spp?|spec|cf|aff)\b|[a-z]*(?:[aeiox]|[aeinopruy]s|um|[aeo]r|on)(?:$| [a-z]*(?:[aei]|[iu]s|um)$| ["'“‘(]))/i;
/** `Neon tetra` has two Latin endings, but a subspecies never follows a capital. */
const TWO_WORD_NAME = /^[A-Z][a-z]+ [A-Za-z][a-z]{2}/;
/** Common names that have a Latin ending. The capital separates `Discus` from the epithet. */
const COMMON_NAME =
  /^(?:[A-Z][a-z]+ies|(?:Betta|Danio|Discus|Endler|Gourami|Koi|Medaka|Neon|Oscar|Pleco|Rasbora|Tetra)s?)$/;

/** True for text that can follow a genus, such as `reticulata`, and false for `Guppy`. */
export function isEpithet(text: string): boolean {
  return EPITHET.test(text) && !TWO_WORD_NAME.test(text) && !COMMON_NAME.test(text);
}

/** True for `Poecilia wingei` and `P. wingei` with the genus `Poecilia`. */
export function startsWithGenus(species: string, genus: string): boolean {
  const prefixes = [`${genus} `, `${genus.charAt(0)}.`];
  return prefixes.some((prefix) => species.toLowerCase().startsWith(prefix.toLowerCase()));
}

/** `species` can be an epithet, or start with the genus. */
export function joinScientificName(genus: string, species: string): string {
  if (!genus) return species;
  const genusName = genus.charAt(0).toUpperCase() + genus.slice(1).toLowerCase();
  const epithet = startsWithGenus(species, genus) ? species.replace(/^[^ .]+[ .]+/, '') : species;
  // A code such as `L046` and a locality keep their case.
  return `${genusName} ${epithet.replace(/^[a-z]+\b/i, (word) => word.toLowerCase())}`.trim();
}
