import { showError } from '@/hooks/errorMessages';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/lib/store/feedback';
import { exportCsv, type CsvKind } from '@/lib/transfer/spreadsheets/exportCsv';

const EMPTY_MESSAGES: Record<CsvKind, string> = {
  stock: 'There are no tanks to export yet.',
  sales: 'There are no sales to export yet.',
  logs: 'There are no log entries to export yet.',
};

/** Returns a function that writes a CSV file and opens the share sheet with it. */
export function useCsvExport(kind: CsvKind): () => Promise<void> {
  const { recordStore, services } = useRuntime();
  const format = useFormat();
  return async () => {
    try {
      const records = await recordStore.readAllRecords();
      const { cache, sharing } = services;
      const file = await exportCsv({ kind, records, format, cache, now: new Date() });
      if (file) await sharing.shareFile(file);
      else showToast({ message: EMPTY_MESSAGES[kind], tone: 'info' });
    } catch (error) {
      showError(error);
    }
  };
}
