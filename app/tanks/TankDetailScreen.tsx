import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useWindowDimensions } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { LogTab } from '@/components/logs/LogTab';
import { TankPhotosTab } from '@/components/photos/TankPhotosTab';
import { InhabitantsTab } from '@/components/stock/InhabitantsTab';
import { MissingTankView } from '@/components/tanks/MissingTankView';
import { TankInfoTab } from '@/components/tanks/TankInfoTab';
import { HeaderStats } from '@/components/ui/HeaderStats';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { TabStrip } from '@/components/ui/TabStrip';
import { UNASSIGNED_NAME } from '@/hooks/rooms/useRoomOptions';
import { useFormat } from '@/hooks/useFormat';
import { useRememberTank } from '@/hooks/useLastTankTracking';
import { useRecords } from '@/hooks/useRecords';
import type { Tank } from '@/lib/domain/schemas';
import { countFishInTank, findRoomOfTank, findTank } from '@/lib/domain/tanks/selectors';
import { TEMPERATURE_SYMBOLS } from '@/lib/utils/units';

const TABS = [
  { value: 'inhabitants', label: 'Inhabitants' },
  { value: 'log', label: 'Log' },
  { value: 'photos', label: 'Photos' },
  { value: 'info', label: 'Info' },
] as const;

/** Below this height, in text-scaled points, the figures would leave the tabs too little room. */
const MIN_HEIGHT_FOR_STATS = 520;

function TankStats({ tank }: { tank: Tank }) {
  const format = useFormat();
  const fishCount = useRecords((records) => countFishInTank(records, tank.id));
  const temperatureRange = format.formatTemperatureRange(tank.tempMinC, tank.tempMaxC);
  return (
    <HeaderStats
      stats={[
        { label: 'Fish', value: fishCount },
        {
          label: 'Capacity',
          value: tank.capacityValue
            ? format.formatCapacity(tank.capacityValue, tank.capacityUnit)
            : '–',
        },
        {
          label: `Target, ${TEMPERATURE_SYMBOLS[format.temperatureUnit]}`,
          value: temperatureRange ? `${temperatureRange}°` : '–',
        },
      ]}
    />
  );
}

export function TankDetailScreen({ route, navigation }: ScreenProps<'TankDetail'>) {
  const { tankId, tab = 'inhabitants' } = route.params;
  const { height, fontScale } = useWindowDimensions();
  const tank = useRecords((records) => findTank(records, tankId));
  const roomName =
    useRecords((records) => tank && findRoomOfTank(records, tank)?.name) ?? UNASSIGNED_NAME;
  useRememberTank(tank?.id);

  if (!tank) return <MissingTankView tankId={tankId} />;
  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={roomName}
        title={tank.name}
        actions={
          <>
            <HeaderButton
              icon={QrCode}
              label="Tank label"
              onPress={() => navigation.navigate('TankLabels', { tankIds: [tankId] })}
            />
            <HeaderButton
              icon={Pencil}
              label="Edit tank"
              onPress={() => navigation.navigate('TankForm', { tankId })}
            />
          </>
        }
      >
        {height / fontScale >= MIN_HEIGHT_FOR_STATS && <TankStats tank={tank} />}
      </ScreenHeader>
      <TabStrip
        tabs={TABS}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {tab === 'inhabitants' && <InhabitantsTab tankId={tankId} />}
      {tab === 'log' && <LogTab tankId={tankId} />}
      {tab === 'photos' && <TankPhotosTab tankId={tankId} />}
      {tab === 'info' && <TankInfoTab tank={tank} roomName={roomName} />}
    </Screen>
  );
}
