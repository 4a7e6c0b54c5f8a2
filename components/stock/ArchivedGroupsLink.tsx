import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';

import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { listArchivedGroups } from '@/lib/domain/stock/selectors';

/** Renders nothing when there are no archived groups. Without `tankId` it covers all tanks. */
export function ArchivedGroupsLink({ tankId }: { tankId?: string }) {
  const navigation = useNavigation();
  const { formatCount } = useFormat();
  const groupCount = useRecords((records) => listArchivedGroups(records, tankId).length);
  if (groupCount === 0) return null;
  return (
    <ListRow
      position="only"
      icon={Archive}
      tone="gray"
      title="Archived groups"
      subtitle={`${formatCount(groupCount, 'group')} with no fish left`}
      hasChevron
      onPress={() => navigation.navigate('ArchivedGroups', { tankId })}
    />
  );
}
