import Trash from 'lucide-react-native/icons/trash';
import { FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { getRowPosition, useListContentStyle } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TankIllustration } from '@/components/ui/TankIllustration';
import { waitForDoubleTapWindow } from '@/hooks/doubleTap';
import { useRestoreTank } from '@/hooks/tanks/useRestoreTank';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { selectDeletedTanks } from '@/lib/domain/tanks/selectors';

export function DeletedTanksScreen() {
  const { formatDay } = useFormat();
  const tanks = useRecords(selectDeletedTanks);
  const restoreTank = useRestoreTank();
  return (
    <Screen>
      <ScreenHeader leading="back" eyebrow="Logs and photos are kept" title="Deleted tanks" />
      <FlatList
        data={tanks}
        contentContainerStyle={useListContentStyle({ gap: 0 })}
        ListEmptyComponent={
          <MessageView
            icon={Trash}
            tone="gray"
            title="No deleted tanks"
            message="A tank that you delete waits here, so you can bring it back."
          />
        }
        renderItem={({ item: tank, index }) => (
          <ListRow
            position={getRowPosition(index, tanks.length)}
            leading={<TankIllustration id={tank.id} isEmpty className="size-11 rounded-xl" />}
            title={tank.name}
            subtitle={`Deleted · ${formatDay(tank.updatedAt)}`}
            trailingControl={
              <Button
                variant="secondary"
                size="compact"
                label="Restore"
                accessibilityLabel={`Restore ${tank.name}`}
                onPress={() => waitForDoubleTapWindow().then(() => restoreTank(tank))}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
