import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';

import { SelectionBar } from '@/components/ui/SelectionBar';
import type { Selection } from '@/components/ui/useSelection';
import { useGroupChangeListener } from '@/hooks/stock/useGroupChangeListener';
import { useListForSale } from '@/hooks/stock/useListForSale';
import { useRecords } from '@/hooks/useRecords';

import { EVENT_APPEARANCES } from './appearance';

/** The bulk actions on groups. A saved action ends the selection, and a cancelled one keeps it. */
export function GroupSelectionBar({ selection }: { selection: Selection }) {
  const navigation = useNavigation();
  const setListForSale = useListForSale();
  const groupIds = [...selection.selectedIds];
  const areAllListed = useRecords(
    (records) =>
      groupIds.length > 0 && groupIds.every((id) => records.stockGroup.get(id)?.listForSale)
  );
  useGroupChangeListener(selection.selectedIds, selection.exitSelection);

  return (
    <SelectionBar
      selection={selection}
      actions={[
        {
          label: 'Mark sold',
          ...EVENT_APPEARANCES.sale,
          onPress: () => navigation.navigate('BulkSale', { groupIds }),
        },
        {
          label: 'Move',
          ...EVENT_APPEARANCES.move,
          onPress: () => navigation.navigate('MoveStock', { groupIds }),
        },
        {
          label: areAllListed ? 'Unlist' : 'List for sale',
          icon: Tag,
          tone: 'orange',
          onPress: () => setListForSale(groupIds, !areAllListed),
        },
      ]}
    />
  );
}
