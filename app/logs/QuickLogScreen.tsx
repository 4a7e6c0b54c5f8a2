import BellPlus from 'lucide-react-native/icons/bell-plus';
import Camera from 'lucide-react-native/icons/camera';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Pressable } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { GroupChoiceList } from '@/components/logs/GroupChoiceList';
import { TankPicker } from '@/components/logs/TankPicker';
import { WaterChangePresets } from '@/components/logs/WaterChangePresets';
import { ActionGrid, ActionTile } from '@/components/ui/ActionTile';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { getFieldBoxClass } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { MessageView } from '@/components/ui/MessageView';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useChosenTank } from '@/hooks/logs/useChosenTank';
import { useLogMaintenance } from '@/hooks/logs/useLogMaintenance';
import { useAllRecords } from '@/hooks/useRecords';
import type { LogEntryType } from '@/lib/domain/logs/entryFields';
import { listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

const GROUP_CHOICE_TITLES = {
  MarkSold: 'Which fish did you sell?',
  RecordLoss: 'Which fish did you lose?',
};
type GroupRoute = keyof typeof GROUP_CHOICE_TITLES;

export function QuickLogScreen({ route, navigation }: ScreenProps<'QuickLog'>) {
  const records = useAllRecords();
  const logMaintenance = useLogMaintenance();
  const { tank, chooseTank } = useChosenTank(route.params?.tankId);
  const [pendingRoute, setPendingRoute] = useState<GroupRoute | null>(null);

  if (!tank) {
    return (
      <SheetScreen title="Quick log">
        <MessageView
          isPlain
          title="Add a tank first"
          message="Then a water change, a test or a sale takes a tap or two from here."
          action={{
            label: 'Add a tank',
            icon: Plus,
            onPress: () => navigation.replace('TankForm'),
          }}
        />
      </SheetScreen>
    );
  }

  const tankId = tank.id;
  const groups = listActiveGroupsInTank(records, tankId);
  const openEntryForm = (type: LogEntryType) =>
    navigation.replace('LogEntryForm', { tankId, type });
  const openGroupForm = () => navigation.replace('GroupForm', { tankId });

  function openForGroup(routeName: GroupRoute) {
    if (groups.length === 1 && groups[0]) navigation.replace(routeName, { groupId: groups[0].id });
    else setPendingRoute(routeName);
  }

  if (pendingRoute) {
    return (
      <SheetScreen
        isList
        title={GROUP_CHOICE_TITLES[pendingRoute]}
        subtitle={tank.name}
        footer={<Button variant="secondary" label="Back" onPress={() => setPendingRoute(null)} />}
      >
        <GroupChoiceList
          groups={groups}
          onSelect={(groupId) => navigation.replace(pendingRoute, { groupId })}
          onAddFish={openGroupForm}
        />
      </SheetScreen>
    );
  }

  return (
    <SheetScreen title="Quick log">
      <TankPicker
        tankId={tankId}
        onChange={chooseTank}
        accessory={
          <IconButton
            variant="field"
            icon={ScanLine}
            label="Scan a tank label"
            onPress={() => navigation.replace('ScanLabel')}
          />
        }
      />
      <WaterChangePresets
        tankId={tankId}
        onSelect={async (waterChangePct) => {
          if (await logMaintenance([tank], { waterChangePct })) navigation.goBack();
        }}
      />
      <ActionGrid>
        <ActionTile
          label="Water test"
          icon={FlaskConical}
          tone="green"
          onPress={() => openEntryForm('maintenance')}
        />
        <ActionTile
          label="Breeding"
          icon={Egg}
          tone="violet"
          onPress={() => openEntryForm('breeding')}
        />
        <ActionTile
          label="Note"
          icon={NotebookPen}
          tone="gray"
          onPress={() => openEntryForm('note')}
        />
        <ActionTile
          label="Photo"
          icon={Camera}
          tone="orange"
          onPress={() => navigation.replace('AddPhoto', { ownerType: 'tank', ownerId: tankId })}
        />
        <ActionTile label="Add fish" icon={Fish} tone="blue" onPress={openGroupForm} />
        <ActionTile
          label="Sale"
          icon={HandCoins}
          tone="green"
          onPress={() => openForGroup('MarkSold')}
        />
        <ActionTile
          label="Loss"
          icon={HeartCrack}
          tone="red"
          onPress={() => openForGroup('RecordLoss')}
        />
        <ActionTile
          label="Reminder"
          icon={BellPlus}
          tone="amber"
          onPress={() => navigation.replace('ReminderForm', { tankId })}
        />
      </ActionGrid>
      <Pressable
        role="button"
        onPress={() => navigation.replace('Assistant')}
        className={`active:opacity-70 ${getFieldBoxClass(false)}`}
      >
        <AppIcon icon={Sparkles} />
        <AppText color="muted" className="shrink">
          Or tell the assistant…
        </AppText>
      </Pressable>
    </SheetScreen>
  );
}
