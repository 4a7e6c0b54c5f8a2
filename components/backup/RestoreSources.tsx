import FolderOpen from 'lucide-react-native/icons/folder-open';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RestoreFlow } from '@/hooks/backup/useRestoreFlow';

import { SnapshotList } from './SnapshotList';

export function RestoreSources({ flow }: { flow: RestoreFlow }) {
  return (
    <>
      <SectionHeader title="From a backup" />
      <RowGroup>
        <ListRow
          title="Choose a file"
          subtitle="A ZIP or JSON file from Shoalbook"
          icon={FolderOpen}
          tone="green"
          hasChevron
          onPress={flow.chooseFile}
        />
      </RowGroup>
      <SectionHeader title="From a snapshot" />
      <SnapshotList onChoose={flow.chooseSnapshot} />
      <AppText variant="meta" className="px-1">
        Shoalbook takes a snapshot each day that you use it and keeps the last three. It also takes
        one after your latest change, and before an import or a restore. Snapshots hold no photo
        files.
      </AppText>
    </>
  );
}
