export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 100;

const SAVE_AS_CSV = 'Save or export the sheet as CSV, or copy its cells and paste them here.';

/** In the keeper's words. */
const FAILURE_TEXTS = {
  tooLarge: {
    title: 'That spreadsheet is larger than 10 MB',
    message: 'Split it into smaller files, and import them one by one.',
  },
  tooManyRows: {
    title: 'That spreadsheet has more than 20,000 rows',
    message: 'Split it into smaller files, and import them one by one.',
  },
  tooManyColumns: {
    title: 'That spreadsheet has more than 100 columns',
    message: 'Give each tank or group a row of its own, with the headings along the top.',
  },
  workbook: { title: 'That’s an Excel, Numbers or ZIP file', message: SAVE_AS_CSV },
  notText: { title: 'That isn’t a CSV file', message: SAVE_AS_CSV },
  empty: {
    title: 'That spreadsheet has no rows',
    message: 'It needs a row of headings, and a row for each tank or group.',
  },
  unreadable: {
    title: 'Couldn’t open that file',
    message: 'Check that it has finished downloading, then choose it again.',
  },
};

/** A spreadsheet that cannot be read at all. */
export class SpreadsheetError extends Error {
  override name = 'SpreadsheetError';

  constructor(
    readonly reason: keyof typeof FAILURE_TEXTS,
    message: string
  ) {
    super(message);
  }
}

export type FailureText = (typeof FAILURE_TEXTS)[keyof typeof FAILURE_TEXTS];

export function describeReadFailure(error: unknown): FailureText {
  return FAILURE_TEXTS[error instanceof SpreadsheetError ? error.reason : 'unreadable'];
}

/** A row that cannot be imported. `explanation` gives the cause in the keeper's words. */
export class RowError extends Error {
  override name = 'RowError';

  constructor(readonly explanation: string) {
    super('spreadsheet row is invalid');
  }
}

const MAX_QUOTED_LENGTH = 40;

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
