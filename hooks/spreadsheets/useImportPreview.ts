import { useEffect, useState } from 'react';

import { useCreateSnapshot } from '@/hooks/backup/useCreateSnapshot';
import { showError } from '@/hooks/errorMessages';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { applyImportPlan } from '@/lib/domain/spreadsheets/commands';
import {
  planImport,
  summarizePlan,
  type ImportPlan,
  type PlanSummary,
} from '@/lib/domain/spreadsheets/plan';
import type { Layout } from '@/lib/transfer/spreadsheets/layout';
import type { Table } from '@/lib/transfer/spreadsheets/parseTable';
import { readStock, type StockReading } from '@/lib/transfer/spreadsheets/readStock';
import type { Formatter } from '@/lib/utils/formatter';

export interface ImportPreview {
  reading: StockReading;
  plan: ImportPlan;
  summary: PlanSummary;
}

/** "3 tanks and 1,244 fish"; empty when nothing is new. */
export function describeAdditions(summary: PlanSummary, format: Formatter): string {
  const parts = [
    summary.tankCount > 0 && format.formatCount(summary.tankCount, 'tank'),
    summary.fishCount > 0 && format.formatCount(summary.fishCount, 'fish', 'fish'),
  ].filter(Boolean);
  if (parts.length > 0) return parts.join(' and ');
  return summary.roomCount > 0 ? format.formatCount(summary.roomCount, 'room') : '';
}

/** `preview` is undefined until it is computed for `layout`. */
export function useImportPreview(table: Table, layout: Layout) {
  const records = useAllRecords();
  const format = useFormat();
  const createSnapshot = useCreateSnapshot();
  const runCommand = useCommand({ isSingleUse: true });
  const [isImporting, setIsImporting] = useState(false);
  const [result, setResult] = useState<{ layout: Layout; preview: ImportPreview }>();

  useEffect(() => {
    if (isImporting) return;
    let isCurrent = true;
    async function computePreview() {
      const reading = await readStock(table, layout, format);
      if (!isCurrent) return;
      const plan = await planImport(records, reading);
      if (isCurrent)
        setResult({ layout, preview: { reading, plan, summary: summarizePlan(plan) } });
    }
    computePreview().catch(showError);
    return () => {
      isCurrent = false;
    };
  }, [table, layout, format, records, isImporting]);

  const preview = result?.layout === layout ? result.preview : undefined;

  /** Writes a snapshot and then commits the preview. Resolves with true on success. */
  async function commitImport(): Promise<boolean> {
    if (!preview) return false;
    setIsImporting(true);
    try {
      await createSnapshot();
      const message = `Imported ${describeAdditions(preview.summary, format)}`;
      if (await runCommand(applyImportPlan, preview.plan, { message })) return true;
    } catch (error) {
      showError(error);
    }
    setIsImporting(false);
    return false;
  }

  return { preview, isImporting, commitImport };
}
