import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Braces from 'lucide-react-native/icons/braces';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBackupExport } from '@/hooks/backup/useBackupExport';

import { TaskProgressCard } from './TaskProgressCard';

export function BackupSettings() {
  const navigation = useNavigation();
  const { status, exportBackup, cancelExport } = useBackupExport();
  return (
    <>
      <SectionHeader title="Backup" />
      {status ? (
        <TaskProgressCard status={status} onCancel={cancelExport} />
      ) : (
        <RowGroup>
          <ListRow
            title="Save a backup"
            subtitle="All records and photos, as a ZIP file"
            icon={Archive}
            tone="green"
            onPress={() => exportBackup('zip')}
          />
          <ListRow
            title="Export records"
            subtitle="A JSON file, without the photos"
            icon={Braces}
            tone="blue"
            onPress={() => exportBackup('json')}
          />
          <ListRow
            title="Restore"
            subtitle="From a file or a snapshot"
            icon={ArchiveRestore}
            tone="violet"
            hasChevron
            onPress={() => navigation.navigate('Restore')}
          />
        </RowGroup>
      )}
    </>
  );
}
