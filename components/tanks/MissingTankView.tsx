import Trash from 'lucide-react-native/icons/trash';

import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRestoreTank } from '@/hooks/tanks/useRestoreTank';
import { useRecords } from '@/hooks/useRecords';

/** Stands in for Tank Detail when the tank is deleted, or unknown on this device. */
export function MissingTankView({ tankId }: { tankId: string }) {
  const deletedTank = useRecords((records) => records.tank.get(tankId));
  const restoreTank = useRestoreTank();
  return (
    <Screen>
      <ScreenHeader leading="back" title={deletedTank?.name ?? 'Tank'} />
      <ScreenScrollView>
        {deletedTank ? (
          <MessageView
            icon={Trash}
            tone="gray"
            title="This tank was deleted"
            message="Its log and photos are kept. Restore the tank to see them."
            action={{ label: 'Restore tank', onPress: () => restoreTank(deletedTank) }}
          />
        ) : (
          <MessageView
            kind="noMatch"
            title="This tank isn’t in your records"
            message="It may belong to another keeper, or iCloud may not have brought it here yet."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
