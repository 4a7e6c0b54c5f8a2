import type { DeviceLocale } from '@/lib/services/locale';
import { applyImportPlan } from '@/lib/domain/spreadsheets/commands';
import { planImport } from '@/lib/domain/spreadsheets/plan';
import { guessLayout } from '@/lib/transfer/spreadsheets/layout';
import { parseTable } from '@/lib/transfer/spreadsheets/parseTable';
import { readStock } from '@/lib/transfer/spreadsheets/readStock';
import { createFormatter } from '@/lib/utils/formatter';

import type { FishRoomBuilder } from './FishRoomBuilder';
import { US_LOCALE } from './locales';

/** Reads `text` with the guessed columns. */
export async function readSheet(text: string, locale: DeviceLocale = US_LOCALE) {
  const table = await parseTable(text);
  return readStock(table, guessLayout(table), createFormatter(locale));
}

export async function importSheet(builder: FishRoomBuilder, text: string, locale?: DeviceLocale) {
  const plan = await planImport(builder.records, await readSheet(text, locale));
  return builder.runCommand(applyImportPlan, plan);
}
