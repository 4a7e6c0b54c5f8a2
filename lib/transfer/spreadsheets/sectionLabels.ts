import { MAX_NAME_LENGTH } from '@/lib/domain/limits';
import { normalizeText } from '@/lib/utils/text';

import { BLANK_MARKER, DITTO_MARKER, EMPTY_TANK_MARKER } from './cellText';

const ROOM_PREFIX = /^(?:(?:fish ?)?room|location|area|raum)\s*(?::|\s[-–]\s)\s*(?=\S)/i;
const DECORATION = /^[-–—=#*_~[\s]+|[-–—=#*_~\]:\s]+$/g;
const COUNT_SUFFIX = /\s*\(\d+ (?:tanks?|aquariums?)\)$/i;
const ROOM_NAME =
  /(?:room|raum|zimmer|\b(?:garage|basement|cellar|shed|office|kitchen|lounge|den|study|studio|attic|loft|hall(?:way)?|porch|patio|garden|(?:green|fish)?house|conservatory|barn|workshop|shop|hatchery|annexe?|upstairs|downstairs|(?:out|in)(?:side|doors?)|unassigned|keller|buro))(?: #?(?:\d+|[a-z]))?$/;
const RACK_NAME = /^(?:(?:rack|shelf|regal) #?\w{1,3}|[a-z]+ rack)$/;
const TANK_NAME =
  /\d|^.{1,2}$|\b(?:tank|aquarium|becken|tub|jar|pond|vat|sump|nano|cube|display|show|community|planted|hospital|quarantine|qt|isolation|spare|breed(?:er|ing)|grow[ -]?out|fry|nursery)\b/;
const FISH_CATEGORY =
  /\b(?:livebearers|cichlids|catfish|tetras|barbs|bettas|guppies|plecos|corys|corydoras|killifish|killies|rainbowfish|shrimps?|snails|invert(?:ebrate)?s)$/;

/** The only cell of a row, which can be a section heading or an empty tank. */
export interface Label {
  /** Without decoration. */
  name: string;
  /** What the name's own words suggest. */
  meaning: 'room' | 'rack' | 'tank' | 'category' | 'unknown';
  /** True for `Room: Annex`, `== Annex ==`, `[Annex]` and `Annex:`. */
  isMarked: boolean;
}

function findMeaning(words: string): Label['meaning'] {
  if (RACK_NAME.test(words)) return 'rack';
  if (ROOM_NAME.test(words)) return 'room';
  if (TANK_NAME.test(words) || EMPTY_TANK_MARKER.test(words)) return 'tank';
  return FISH_CATEGORY.test(words) ? 'category' : 'unknown';
}

/** Undefined unless `cells` hold one name, or `Room:` and a name. */
export function parseLabel(cells: readonly string[]): Label | undefined {
  const texts = cells.filter((text) => !BLANK_MARKER.test(text));
  // Some programs repeat a merged cell's text in each of its columns.
  const isMerged = texts.length > 2 && texts.every((text) => text === texts[0]);
  const filledCells = isMerged ? texts.slice(0, 1) : texts;
  if (filledCells.length > (/^room:$/i.test(filledCells[0] ?? '') ? 2 : 1)) return undefined;
  const text = filledCells.join(' ');
  if (DITTO_MARKER.test(text) || text.startsWith("'")) return undefined;

  const bareText = text.replace(DECORATION, '').replace(COUNT_SUFFIX, '').replace(/\s+/g, ' ');
  const name = bareText.replace(ROOM_PREFIX, '');
  if (!name || name.length > MAX_NAME_LENGTH) return undefined;
  const meaning = name === bareText ? findMeaning(normalizeText(name)) : 'room';
  // `#3` is a tank, and the asterisk of `QT*` refers to a footnote.
  const isMarked =
    name !== text.replace(/\s+/g, ' ').replace(/ ?\*+$/, '') &&
    !(meaning === 'tank' && /\d/.test(name));
  return { name, meaning, isMarked };
}

/** Equal for names of one series, such as `Rack A1` and `Rack B12`. */
export function getNamePattern(name: string): string {
  return name
    .toLowerCase()
    .replace(/\d+/g, '#')
    .replace(/\b[a-z]\b/g, '@');
}
