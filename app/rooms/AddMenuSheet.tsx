import Fish from 'lucide-react-native/icons/fish';
import Sheet from 'lucide-react-native/icons/sheet';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Droplet from 'lucide-react-native/icons/droplet';

import type { ScreenProps } from '@/app/navigation/routes';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useRecords } from '@/hooks/useRecords';
import { selectTanks } from '@/lib/domain/tanks/selectors';

export function AddMenuSheet({ navigation }: ScreenProps<'AddMenu'>) {
  const hasTanks = useRecords((records) => selectTanks(records).length > 0);
  return (
    <SheetScreen title="Add">
      <RowGroup>
        <ListRow
          icon={Droplet}
          tone="cyan"
          title="Tank"
          subtitle="One, or a rack of numbered ones"
          onPress={() => navigation.replace('TankForm')}
        />
        <ListRow
          icon={Warehouse}
          tone="violet"
          title="Room"
          subtitle="A room, a rack or a shelf"
          onPress={() => navigation.replace('RoomForm')}
        />
        {hasTanks && (
          <ListRow
            icon={Fish}
            tone="blue"
            title="Fish"
            subtitle="A new group in one of your tanks"
            onPress={() => navigation.replace('GroupForm')}
          />
        )}
        <ListRow
          icon={Sheet}
          tone="green"
          title="From a spreadsheet"
          subtitle="Rooms, tanks and fish at once"
          onPress={() => navigation.replace('SpreadsheetImport')}
        />
      </RowGroup>
    </SheetScreen>
  );
}
