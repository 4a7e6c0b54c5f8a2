import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Droplets from 'lucide-react-native/icons/droplets';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useListContentStyle } from '@/components/ui/layout';
import { SelectionBar } from '@/components/ui/SelectionBar';
import type { Selection } from '@/components/ui/useSelection';
import { useDeleteTanks } from '@/hooks/tanks/useDeleteTanks';
import type { Tank } from '@/lib/domain/schemas';

import { DeletedTanksLink } from './DeletedTanksLink';
import { TankRow } from './TankRow';

interface TankListProps {
  tanks: readonly Tank[];
  selection: Selection;
  header?: ReactElement;
  emptyView: ReactElement;
}

/** Tank rows, with the bulk actions of selection mode. */
export function TankList({ tanks, selection, header, emptyView }: TankListProps) {
  const navigation = useNavigation();
  const deleteTanks = useDeleteTanks();

  function openBulkAction(routeName: 'MoveTanks' | 'LogMaintenance' | 'TankLabels') {
    navigation.navigate(routeName, { tankIds: [...selection.selectedIds] });
    selection.exitSelection();
  }

  async function deleteSelectedTanks() {
    if (await deleteTanks(selection.selectedIds)) selection.exitSelection();
  }

  return (
    <>
      <FlatList
        data={tanks}
        extraData={selection}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useListContentStyle()}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        ListFooterComponent={selection.isActive ? undefined : DeletedTanksLink}
        renderItem={({ item }) => (
          <TankRow
            tank={item}
            isSelected={selection.getIsSelected(item.id)}
            onToggle={selection.toggleId}
          />
        )}
      />
      <SelectionBar
        selection={selection}
        actions={[
          {
            label: 'Log',
            icon: Droplets,
            tone: 'cyan',
            onPress: () => openBulkAction('LogMaintenance'),
          },
          {
            label: 'Move',
            icon: ArrowRightLeft,
            tone: 'blue',
            onPress: () => openBulkAction('MoveTanks'),
          },
          {
            label: 'Labels',
            icon: QrCode,
            tone: 'violet',
            onPress: () => openBulkAction('TankLabels'),
          },
          { label: 'Delete', icon: Trash, tone: 'red', onPress: deleteSelectedTanks },
        ]}
      />
    </>
  );
}
