import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Egg from 'lucide-react-native/icons/egg';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

const SECTIONS = {
  breeding: [
    {
      routeName: 'SalesHistory',
      icon: HandCoins,
      tone: 'green',
      title: 'Sales history',
      subtitle: 'By period, species and channel',
    },
    {
      routeName: 'Breeding',
      icon: Egg,
      tone: 'violet',
      title: 'Breeding',
      subtitle: 'Broods, survival, best pairs',
    },
    {
      routeName: 'OnlineListings',
      icon: Store,
      tone: 'orange',
      title: 'Online listings',
      subtitle: 'Show buyers what’s for sale',
    },
  ],
  tools: [
    {
      routeName: 'Assistant',
      icon: Sparkles,
      tone: 'blue',
      title: 'Assistant',
      subtitle: 'Say it, then confirm it',
    },
    {
      routeName: 'TankLabels',
      icon: QrCode,
      tone: 'cyan',
      title: 'Tank labels',
      subtitle: 'Print, stick on, scan to log',
    },
  ],
  records: [
    {
      routeName: 'Settings',
      icon: Settings,
      tone: 'gray',
      title: 'Settings',
      subtitle: 'Units, iCloud, backup, import',
    },
    { routeName: 'ArchivedGroups', icon: Archive, tone: 'gray', title: 'Archived groups' },
    { routeName: 'DeletedTanks', icon: Trash, tone: 'gray', title: 'Deleted tanks' },
  ],
} as const;

export function MoreScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader eyebrow="Shoalbook" title="More" />
      <ScreenScrollView>
        {Object.entries(SECTIONS).map(([sectionName, entries]) => (
          <RowGroup key={sectionName}>
            {entries.map(({ routeName, ...entry }) => (
              <ListRow
                key={routeName}
                {...entry}
                hasChevron
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </RowGroup>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
