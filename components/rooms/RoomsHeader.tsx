import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { HeaderStats } from '@/components/ui/HeaderStats';
import { HeaderButton, ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useRecords } from '@/hooks/useRecords';
import { selectOpenBroods } from '@/lib/domain/breeding/selectors';
import { countFish, selectActiveGroups } from '@/lib/domain/stock/selectors';
import { selectTanks } from '@/lib/domain/tanks/selectors';

export function RoomsHeader({ children, ...overrides }: Partial<ScreenHeaderProps>) {
  const navigation = useNavigation();
  const tankCount = useRecords((records) => selectTanks(records).length);
  const fishCount = useRecords((records) => countFish(selectActiveGroups(records)));
  const broodCount = useRecords((records) => selectOpenBroods(records).length);
  const hasTanks = tankCount > 0;

  return (
    <ScreenHeader
      eyebrow="Shoalbook"
      title="Rooms"
      actions={
        <>
          {hasTanks && (
            <HeaderButton
              icon={ScanLine}
              label="Scan a tank label"
              onPress={() => navigation.navigate('ScanLabel')}
            />
          )}
          {hasTanks && (
            <HeaderButton
              icon={Sparkles}
              label="Assistant"
              onPress={() => navigation.navigate('Assistant')}
            />
          )}
          <HeaderButton icon={Plus} label="Add" onPress={() => navigation.navigate('AddMenu')} />
        </>
      }
      {...overrides}
    >
      {hasTanks && (
        <HeaderStats
          stats={[
            { label: tankCount === 1 ? 'Tank' : 'Tanks', value: tankCount },
            { label: 'Fish', value: fishCount },
            { label: broodCount === 1 ? 'Brood' : 'Broods', value: broodCount },
          ]}
        />
      )}
      {children}
    </ScreenHeader>
  );
}
