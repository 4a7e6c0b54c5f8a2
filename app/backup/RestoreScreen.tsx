import { useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { RestoreFlowView } from '@/components/backup/RestoreFlowView';
import { RestoreSources } from '@/components/backup/RestoreSources';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRestoreFlow } from '@/hooks/backup/useRestoreFlow';
import { useRestoreTarget } from '@/hooks/backup/useRestoreTarget';

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>) {
  const flow = useRestoreFlow(useRestoreTarget());
  const snapshotFileName = route.params?.snapshotFileName;
  const chooseSnapshot = useEffectEvent(flow.chooseSnapshot);
  useEffect(() => {
    if (snapshotFileName) void chooseSnapshot(snapshotFileName);
  }, [snapshotFileName]);

  function showRooms() {
    // The keeper may have left while the commit ran.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Rooms' });
  }

  return (
    <Screen>
      <ScreenHeader leading="back" eyebrow="You see the changes first" title="Restore" />
      <RestoreFlowView flow={flow} onRestored={showRooms}>
        <RestoreSources flow={flow} />
      </RestoreFlowView>
    </Screen>
  );
}
