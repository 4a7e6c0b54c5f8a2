/** Text that the importer would take for an escape, or for a stray quotation mark. */
const MISREAD_PREFIX = /^(?:[',;]| +")/;
const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;
/** Text that Excel converts to a number or a date, such as `083`, `1-2`, `1.10` or `3E5`. */
const CONVERTIBLE_TEXT = /^(?:0\d+|\d{12,}|\d+e\d+|\d+(?:[-/.,:]\d+)+)$/i;

export const BLANK_MARKER = /^(?:[-–—]*|n\/?a|none|nil|null)$/i;
export const DITTO_MARKER = /^(?:["“”„〃^↑]+|''|’’|-?"-?|ditto|same|(?:same )?as above)$/i;
export const EMPTY_TANK_MARKER =
  /^[([]?(?:empty(?: tank)?|vacant|no fish|cycling|spare|unused|leer|leeg|vide)[)\]]?$/i;
export const TOTAL_LABEL =
  /^(?:(?:grand |sub[ -]?)?totals?(?: fish| stock| count)?|sum|summe|gesamt|totaal):?$/i;
/** A total label with a qualifier, such as `Total Garage` or `Rack A subtotal`. */
export const QUALIFIED_TOTAL_LABEL = /^(?:grand |sub[ -]?)?totals?\b|\b(?:sub)?totals?:?$/i;
export const COMMENT_PREFIX =
  /^(?:#\s*[a-z]{3}|\*|\/\/|(?:notes?|source|key|legend):|(?:last )?updated\b|(?:exported|generated|printed|prepared)\b|page \d|end of\b)/i;

const MARKERS = [
  BLANK_MARKER,
  DITTO_MARKER,
  EMPTY_TANK_MARKER,
  TOTAL_LABEL,
  QUALIFIED_TOTAL_LABEL,
  COMMENT_PREFIX,
];

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function escapeText(text: string): string {
  const needsPrefix = [MISREAD_PREFIX, FORMULA_PREFIX, CONVERTIBLE_TEXT].some((pattern) =>
    pattern.test(text)
  );
  return needsPrefix ? `'${text}` : text;
}

/** As `escapeText`, and also escapes a name that the importer would read as a marker. */
export function escapeName(name: string): string {
  return name && MARKERS.some((marker) => marker.test(name)) ? `'${name}` : escapeText(name);
}

/** Reverses `escapeText` and `escapeName`, and unwraps Excel's `="083"` text formula. */
export function unescapeText(text: string): string {
  if (text.startsWith("'") && escapeName(text.slice(1)) === text) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
