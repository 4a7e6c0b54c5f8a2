// Prints what the importer reads from a spreadsheet on an en-US device, as JSON.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createReadableFile } from '@/dev/fakes/memoryFiles';
import { US_LOCALE } from '@/dev/testing/locales';
import type { ImportedTank } from '@/lib/domain/spreadsheets/importedStock';
import { describeReadFailure, SpreadsheetError } from '@/lib/transfer/spreadsheets/errors';
import { guessLayout, hasNameColumn } from '@/lib/transfer/spreadsheets/layout';
import { parseTable } from '@/lib/transfer/spreadsheets/parseTable';
import { readStock } from '@/lib/transfer/spreadsheets/readStock';
import { readText } from '@/lib/transfer/spreadsheets/readText';
import { createFormatter } from '@/lib/utils/formatter';

function flattenTank({ roomName, name, fields: { notes, ...fields } }: ImportedTank) {
  return { room: roomName || null, tank: name, ...fields, tankNotes: notes };
}

async function printPreview(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('usage: npm run --silent import:preview -- FILE');
  // npm runs scripts in the project's root, and sets INIT_CWD to the caller's directory.
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const table = await parseTable(
    await readText(createReadableFile(path.basename(filePath), bytes))
  );
  const layout = guessLayout(table);
  if (!hasNameColumn(layout)) throw new Error('no header names a tank or a species column');

  const reading = await readStock(table, layout, createFormatter(US_LOCALE));
  const preview = {
    rows: reading.rows.map(({ tank, group: { counts, ...group } }) => ({
      ...flattenTank(tank),
      ...group,
      ...counts,
    })),
    errors: reading.errors,
    emptyTanks: reading.tanks.filter((tank) => tank.groups.length === 0).map(flattenTank),
    warnings: reading.warnings,
    assumptions: reading.assumptions,
  };
  console.log(JSON.stringify(preview, null, 2));
}

printPreview(process.argv[2]).catch((error: Error) => {
  const { title, message } = describeReadFailure(error);
  console.error(error instanceof SpreadsheetError ? `${title}. ${message}` : error.message);
  process.exitCode = 1;
});
