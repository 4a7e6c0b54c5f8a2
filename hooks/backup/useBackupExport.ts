import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/lib/store/feedback';
import {
  exportJsonBackup,
  exportZipBackup,
  type BackupFormat,
} from '@/lib/transfer/backup/exportBackup';

import { describeExportError } from './backupMessages';
import { useCancellableTask } from './useCancellableTask';
import { useDeviceFields } from './useDeviceFields';

const EXPORTS = {
  zip: { title: 'Making your backup', writeFile: exportZipBackup },
  json: { title: 'Exporting your records', writeFile: exportJsonBackup },
};

/** Writes a backup file and opens the share sheet with it. */
export function useBackupExport() {
  const { recordStore, services } = useRuntime();
  const { formatCount } = useFormat();
  const deviceFields = useDeviceFields();
  const { status, runTask, cancelTask } = useCancellableTask();

  async function exportBackup(format: BackupFormat): Promise<void> {
    const { title, writeFile } = EXPORTS[format];
    try {
      const result = await runTask(title, async (onProgress) => {
        const records = await recordStore.readAllRecords();
        return writeFile({ ...services, records, deviceFields, now: new Date(), onProgress });
      });
      if (!result) return;
      await services.sharing.shareFile(result.file);
      if (result.missingPhotoCount === 0) return;
      showToast({
        message: `The backup leaves out ${formatCount(result.missingPhotoCount, 'photo')} that this device doesn’t hold.`,
        tone: 'info',
      });
    } catch (error) {
      showToast({ message: describeExportError(error), tone: 'error' });
    }
  }

  return { status, exportBackup, cancelExport: cancelTask };
}
