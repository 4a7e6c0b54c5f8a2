import { useEffect, useState } from 'react';

import { useCancellableTask } from '@/hooks/backup/useCancellableTask';
import { useCreateSnapshot } from '@/hooks/backup/useCreateSnapshot';
import { showError } from '@/hooks/errorMessages';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { createSlicedCommand } from '@/lib/domain/command';
import { scaleProgress, type ProgressListener } from '@/lib/domain/slicedTask';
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

/** The reading's progress bar moves in this many steps, since each one renders the screen. */
const PROGRESS_STEP_COUNT = 20;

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
  const { status: importStatus, runTask, cancelTask: cancelImport } = useCancellableTask();
  const [isImporting, setIsImporting] = useState(false);
  const [readProgress, setReadProgress] = useState(0);
  const [result, setResult] = useState<{ layout: Layout; preview: ImportPreview }>();

  useEffect(() => {
    if (isImporting) return;
    let isCurrent = true;
    let displayedProgress = 0;
    const onProgress: ProgressListener = (exactProgress) => {
      const progress = Math.floor(exactProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (isCurrent && progress !== displayedProgress) setReadProgress(progress);
      displayedProgress = progress;
    };
    async function computePreview() {
      const reading = await readStock(table, layout, format, scaleProgress(onProgress, 0, 0.7));
      if (!isCurrent) return;
      const plan = await planImport(records, reading, scaleProgress(onProgress, 0.7, 1));
      if (!isCurrent) return;
      setResult({ layout, preview: { reading, plan, summary: summarizePlan(plan) } });
      setReadProgress(0);
    }
    computePreview().catch(showError);
    return () => {
      isCurrent = false;
    };
  }, [table, layout, format, records, isImporting]);

  const preview = result?.layout === layout ? result.preview : undefined;

  async function writeImport({ plan, summary }: ImportPreview, onProgress: ProgressListener) {
    await createSnapshot('import', scaleProgress(onProgress, 0, 0.4));
    // The plan is not the input, which `runCommand` would serialize in one block.
    const command = createSlicedCommand<null>(
      (currentRecords, _input, context) =>
        applyImportPlan.createTask(currentRecords, plan, context),
      scaleProgress(onProgress, 0.4, 1)
    );
    return runCommand(command, null, {
      message: `Imported ${describeAdditions(summary, format)}`,
      onError(error) {
        // `runTask` must see a cancellation.
        throw error;
      },
    });
  }

  /** Writes a snapshot and then commits the preview. Resolves with true on success. */
  async function commitImport(): Promise<boolean> {
    if (!preview || isImporting) return false;
    setIsImporting(true);
    try {
      if (await runTask('Importing', (onProgress) => writeImport(preview, onProgress))) return true;
    } catch (error) {
      showError(error);
    }
    setIsImporting(false);
    return false;
  }

  return { preview, readProgress, isImporting, importStatus, commitImport, cancelImport };
}
