import type { NumberRange } from '@/lib/domain/limits';
import type { Formatter } from '@/lib/utils/formatter';
import type { DecimalMark } from '@/lib/utils/numbers';

import { BLANK_MARKER, unescapeText } from './cellText';
import type { Conventions } from './conventions';
import { quoteText, RowError } from './errors';
import { getFieldLabel, type Field } from './headers';
import { getColumnName, type Layout } from './layout';
import { isAmbiguousNumber } from './measures';

const FULL_WIDTH_FORM = /[\uff00-\uffef]/;

export interface SheetContext {
  layout: Layout;
  columnIndexes: ReadonlyMap<string, number>;
  conventions: Conventions;
  format: Formatter;
  /** The code and the symbol of the keeper's currency. */
  currencyNames: readonly string[];
  /** The results of `parseOptional` by field and text, which repeat from row to row. */
  parsedValues: Map<string, unknown>;
  /** Records what was assumed for the whole spreadsheet, once per `topic`. */
  addAssumption: (topic: string, message: string) => void;
}

/** The values that the headings above a row give to its blank cells. */
export type Section = Partial<Record<Field, string>>;

/** Reads one row's cells by field, and collects what they add to the notes. */
export class RowReader {
  /** In the keeper's words: cells that were kept in the notes because they could not be read. */
  readonly warnings: string[] = [];
  private readonly noteLines: string[] = [];

  constructor(
    readonly sheet: SheetContext,
    private readonly cells: readonly string[],
    readonly section: Section = {}
  ) {}

  omitSection(): RowReader {
    return new RowReader(this.sheet, this.cells);
  }

  hasColumn(field: Field): boolean {
    return this.sheet.columnIndexes.has(field);
  }

  /** Still escaped, so that markers can be told from names. */
  getRawCell(field: Field): string {
    return this.cells[this.sheet.columnIndexes.get(field) ?? -1] || (this.section[field] ?? '');
  }

  /** Empty for a placeholder such as `-` or `n/a`. */
  getCell(field: Field): string {
    const text = this.getRawCell(field);
    return !text || BLANK_MARKER.test(text) ? '' : unescapeText(text);
  }

  getLabel(field: Field, maxLength: number): string {
    const text = this.getCell(field).replace(/\s+/g, ' ');
    if (text.length > maxLength) this.rejectCell(field, `is longer than ${maxLength} characters`);
    return text;
  }

  /** "Price “ask”", with the spreadsheet's own header. */
  describeCell(field: Field): string {
    return `${this.getHeader(field)} ${quoteText(this.getCell(field))}`;
  }

  rejectCell(field: Field, cause: string): never {
    throw new RowError(`${this.describeCell(field)} ${cause}.`);
  }

  assertInRange(field: Field, value: number, { min, max }: NumberRange, unit = ''): void {
    if (value >= min && value <= max) return;
    const { formatNumber } = this.sheet.format;
    this.rejectCell(field, `is outside ${formatNumber(min)} to ${formatNumber(max)}${unit}`);
  }

  keepAsNote(field: Field): void {
    this.noteLines.push(`${this.getHeader(field)}: ${this.getCell(field)}`);
  }

  keepWithWarning(field: Field, cause: string): void {
    this.keepAsNote(field);
    this.warnings.push(`${this.describeCell(field)} ${cause}, so it’s kept as a note.`);
  }

  /** Parses an optional cell. Text that `parse` rejects is kept in the notes, with a warning. */
  parseOptional<Value>(
    field: Field,
    expectation: string,
    parse: (text: string, decimalMark: DecimalMark) => Value | undefined
  ): Value | undefined {
    const text = this.getCell(field);
    if (!text) return undefined;
    const { conventions, parsedValues, addAssumption } = this.sheet;
    const provenMark = conventions.getDecimalMark(field);
    const decimalMark = provenMark ?? conventions.fallbackDecimalMark;
    const key = `${field}\n${text}`;
    if (!parsedValues.has(key)) {
      const narrowText = FULL_WIDTH_FORM.test(text) ? text.normalize('NFKC') : text;
      parsedValues.set(key, parse(narrowText, decimalMark));
    }
    const value = parsedValues.get(key) as Value | undefined;
    if (value === undefined) {
      this.keepWithWarning(field, `isn’t ${expectation}`);
    } else if (!provenMark && isAmbiguousNumber(text)) {
      const meaning = text.includes(decimalMark) ? 'a decimal number' : 'thousands';
      addAssumption(`number ${field}`, `${this.describeCell(field)} is read as ${meaning}.`);
    }
    return value;
  }

  /** Returns and clears the lines that `keepAsNote` added. */
  takeNoteLines(): string[] {
    return this.noteLines.splice(0);
  }

  /** "Header: value" for each column that has no field. */
  listExtraLines(): string[] {
    return this.sheet.layout.columns.flatMap((column, index) => {
      const text = this.cells[index] ?? '';
      if (column.role !== 'extra' || /^[-–—]*$/.test(text)) return [];
      return `${column.header && `${getColumnName(column, index)}: `}${unescapeText(text)}`;
    });
  }

  private getHeader(field: Field): string {
    const column = this.sheet.layout.columns[this.sheet.columnIndexes.get(field) ?? -1];
    return column?.header.replace(/\s+/g, ' ') || getFieldLabel(field);
  }
}
