import { normalizeText } from '@/lib/utils/text';

/**
 * Each field's name for the keeper, and its normalized headers from the most to the least
 * specific. Fields claim columns in this order, so a header such as `location` or `species` goes
 * to its second field only when the first one found a better column.
 */
const FIELD_DEFINITIONS = {
  commonName: [
    'Species',
    'common name|fish name|english name|common|species common name|fish species|fish type|type of fish|species name|fish|species|livestock|inhabitant|occupant|resident|animal|fish shrimp|shrimp|species strain|species variety|fischart|fisch|art|soort|espece|especie|stock|content|breed|name|item|type|description',
  ],
  tank: [
    'Tank',
    'tank|tank name|tank number|tank no|tank nr|tank num|tank id|tank label|tank code|tank ref|aquarium|aquarium name|aquarium number|aquarium no|tank jar|tank tub|jar|jar number|jar no|tub|pond|vat|container|enclosure|becken|bac|bak|acuario|name|location|rack|position|label|id|no',
  ],
  room: [
    'Room',
    'room|room name|fish room|fishroom|raum|zimmer|piece|ruimte|sala|location|room location|tank location|area|zone|building|site|place|where|standort|section',
  ],
  rack: ['Rack or shelf', 'rack|rack name|rack number|rack no|stand|shelf|system|regal'],
  tankOrdinal: ['Same-name tank', 'same name tank'],
  scientificName: [
    'Scientific name',
    'scientific name|scientific|latin name|latin|sci name|binomial|genus species|taxon|wissenschaftlicher name|species|species name',
  ],
  genus: ['Genus', 'genus|genus name|gattung|genero'],
  epithet: ['Species after the genus', 'epithet|specific epithet|species epithet'],
  variant: [
    'Variant',
    'variant|strain|variety|strain variety|variety strain|strain name|morph|color morph|colour morph|line|bloodline|color|colour|color form|colour form|form|pattern|variante|zuchtform|stamm|breed|type',
  ],
  male: ['Males', 'male|m|boy|adult male|mannchen|macho|mannetje'],
  female: ['Females', 'female|f|fem|girl|adult female|weibchen|w|femelle|hembra|vrouwtje'],
  unsexed: [
    'Unsexed',
    'unsexed|u|unknown|unk|unknown sex|sex unknown|not sexed|undetermined|unsexed fry|fry unsexed|unsexed juvenile|unsexed juvie|unbestimmt|non sexe',
  ],
  fry: ['Fry', 'fry|babies|baby|shrimplet|larvae'],
  juveniles: ['Juveniles', 'juvenile|juv|juvie|juvi|young|growout|grow out|jungfische|jungtiere'],
  adults: ['Adults', 'adult'],
  pairs: ['Pairs', 'pair|breeding pair'],
  trios: ['Trios', 'trio|breeding trio'],
  quantity: [
    'Number of fish',
    'remaining|quantity|qty|count|fish count|number of fish|no of fish|no fish|of fish|num fish|how many|head count|headcount|qty in stock|in stock|on hand|stock count|population|m f u|m f|anzahl|aantal|quantite|cantidad|number|num|amount|total fish|total count|total qty|total|stock|fish|no',
  ],
  sex: ['Sex', 'sex|gender|m f|sex m f|geschlecht|sexe'],
  ageClass: [
    'Age',
    'age class|age group|life stage|stage|maturity|age|size age|age size|alter|size',
  ],
  bornAt: [
    'Birth date',
    'born|birth date|birthdate|date of birth|dob|d o b|date born|born on|birthday|birth|hatched|hatch date|date hatched|hatched on|drop date|geboren|geburtsdatum',
  ],
  source: [
    'Source',
    'source|breeder|supplier|seller|vendor|origin|from|bought from|purchased from|acquired from|got from|where from|store|shop|herkunft|quelle',
  ],
  costEach: [
    'Cost each',
    'cost|unit cost|paid|price paid|purchase price|cost price|buy price|bought for|einkaufspreis|kosten',
  ],
  askingPrice: [
    'Asking price',
    'asking price|asking|sale price|selling price|sell price|sell for|list price|price|unit price|retail price|retail|verkaufspreis|preis|prix|prijs|precio',
  ],
  priceUnit: [
    'What the price is for',
    'price unit|price per|priced per|sold as|sold per|sold by|sold in|per',
  ],
  listForSale: ['Listed for sale', 'listed for sale|list for sale'],
  saleQuantity: ['Number listed', 'number listed'],
  capacity: [
    'Capacity',
    'capacity|volume|vol|water volume|tank size|aquarium size|gallon|gal|us gal|us gallon|liter|litre|ltr|l|volumen|inhalt|inhoud|size',
  ],
  capacityUnit: ['Capacity unit', 'capacity unit|volume unit|size unit|unit'],
  temperatureMin: [
    'Lowest temperature',
    'min temperature|min temp|temp min|temperature min|minimum temperature|minimum temp|low temp|temp low',
  ],
  temperatureMax: [
    'Highest temperature',
    'max temperature|max temp|temp max|temperature max|maximum temperature|maximum temp|high temp|temp high',
  ],
  temperature: [
    'Temperature',
    'temperature|temp|water temp|water temperature|target temp|target temperature|temp range|temperature range|temperatur|temperatuur|temperatura',
  ],
  lightingType: ['Lighting', 'lighting|light|lighting type|light type'],
  lightingWatts: ['Lighting watts', 'lighting watt|light watt|watt|wattage'],
  photoperiodH: ['Hours of light', 'photoperiod|light hour|hours of light|lighting hour'],
  tankNotes: ['Tank notes', 'tank note|tank comment'],
  notes: ['Notes', 'note|comment|remark|memo|description|detail|notizen|bemerkung'],
} as const satisfies Record<string, [label: string, headers: string]>;

export type Field = keyof typeof FIELD_DEFINITIONS;
export const FIELDS = Object.keys(FIELD_DEFINITIONS) as Field[];

export function getFieldLabel(field: Field): string {
  return FIELD_DEFINITIONS[field][0];
}

export function listFieldHeaders(field: Field): string[] {
  return FIELD_DEFINITIONS[field][1].split('|');
}

const KNOWN_HEADERS = new Set(FIELDS.flatMap(listFieldHeaders));
const MAX_HEADER_LENGTH = 60;
const SYMBOL_HEADERS: [RegExp, string][] = [
  [/^#$/, 'no'],
  [/^\?$/, 'unknown'],
  [/^[#\s]*♂[\ufe0f♂]*$/, 'male'],
  [/^[#\s]*♀[\ufe0f♀]*$/, 'female'],
  [/^[°º]\s?[cf]$/i, 'temperature'],
];
/** A price per pair, or in all, is not a price per fish. See `findSetPriceHeader`. */
const BULK_QUALIFIER =
  /\b(?:price|cost|paid)\b.*\b(?:pairs?|pr|trios?|total|lot|bag|group|all|\d+)\b/;
const SET_QUALIFIER = /(?:\b(?:per|pro|for|an?) )*\b(?:pair|pr|paar|trio|dozen)\b/i;
/** `Qty (pairs)` counts pairs, so its parenthesis is no unit to ignore. */
const QUALIFIED_COUNT =
  /^(?:qty|quantity|count|number|no) ([mf]|(?:fe)?males?|unsexed|pairs?|trios?|fry|juveniles?|adults?)$/;
const QUALIFIER_PREFIX = /^(?:number of|no of|of|num|no|qty|total|current|approx|est|tank|fish) /;
const UNIT_SUFFIX =
  / (?:in )?(?:each|ea|per fish|per head|(?:pro )?stuck|count|qty|us gal(?:lons?)?|gal(?:lons?|s)?|g|l|lit(?:er|re)s?|(?:deg(?:rees)? )?[cf]|celsius|fahrenheit|usd|eur|gbp|cad|aud|nzd|chf|h|w)$/;

/** The known header that `text` stands for, ignoring case, punctuation, plurals and units. */
export function findKnownHeader(text: string): string | undefined {
  if (text.length > MAX_HEADER_LENGTH) return undefined;
  const symbolHeader = SYMBOL_HEADERS.find(([pattern]) => pattern.test(text))?.[1];
  if (symbolHeader) return symbolHeader;

  const splitWords = (value: string) =>
    normalizeText(value.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\(s\)/i, ''))
      .replace(/[^a-z0-9]+/g, ' ')
      .trim();
  const words = splitWords(text);
  if (BULK_QUALIFIER.test(words)) return undefined;
  const bareWords = splitWords(text.replace(/[([].*[)\]]/, '')).replace(UNIT_SUFFIX, '');
  const unqualifiedWords = bareWords.replace(QUALIFIER_PREFIX, '');
  const candidates = [words.replace(QUALIFIED_COUNT, '$1'), bareWords];
  // `Tank type` and `Fish size` do not mean `Type` and `Size`.
  if (!/^(?:type|size|cost|price|id|label|description|age)$/.test(unqualifiedWords)) {
    candidates.push(unqualifiedWords);
  }
  return candidates
    .flatMap((candidate) => [candidate, candidate.replace(/(\w{3})s$/, '$1')])
    .find((candidate) => KNOWN_HEADERS.has(candidate));
}

/** The known header that remains of `Price per pair` or `Trio price` without its set. */
export function findSetPriceHeader(text: string): string | undefined {
  const words = text.replace(/([a-z])([A-Z])|_/g, '$1 $2');
  const remainder = words.replace(SET_QUALIFIER, ' ');
  return remainder === words ? undefined : findKnownHeader(remainder.trim());
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.filter(Boolean).flatMap((cell) => findKnownHeader(cell) ?? [])).size;
}
