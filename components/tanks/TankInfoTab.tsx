import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';

import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDeleteTanks } from '@/hooks/tanks/useDeleteTanks';
import { useFormat } from '@/hooks/useFormat';
import type { Tank } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';
import { CAPACITY_SYMBOLS, type CapacityUnit } from '@/lib/utils/units';

const NOT_SET = 'Not set';

/** In both units, the keeper's first. */
function describeTemperature(format: Formatter, celsius: number | null): string {
  if (celsius === null) return NOT_SET;
  const otherUnit = format.temperatureUnit === 'C' ? 'F' : 'C';
  return `${format.formatTemperature(celsius)} · ${format.formatTemperature(celsius, otherUnit)}`;
}

/** In both units, the keeper's first. The value is not rounded in the unit that it was entered in. */
function describeCapacity(format: Formatter, { capacityValue, capacityUnit }: Tank): string {
  if (capacityValue === null) return NOT_SET;
  const otherUnit: CapacityUnit = format.capacityUnit === 'L' ? 'USgal' : 'L';
  return [format.capacityUnit, otherUnit]
    .map((unit) =>
      unit === capacityUnit
        ? `${format.formatNumber(capacityValue)} ${CAPACITY_SYMBOLS[unit]}`
        : format.formatCapacity(capacityValue, capacityUnit, unit)
    )
    .join(' · ');
}

export function TankInfoTab({ tank, roomName }: { tank: Tank; roomName: string }) {
  const navigation = useNavigation();
  const format = useFormat();
  const deleteTanks = useDeleteTanks();
  const { lightingWatts, photoperiodH } = tank;

  async function deleteTank() {
    if (await deleteTanks([tank.id])) navigation.goBack();
  }

  return (
    <ScreenScrollView>
      <RowGroup>
        <DetailRow label="Name" value={tank.name} />
        <DetailRow label="Room" value={roomName} />
        <DetailRow label="Capacity" value={describeCapacity(format, tank)} />
        <DetailRow label="Min temperature" value={describeTemperature(format, tank.tempMinC)} />
        <DetailRow label="Max temperature" value={describeTemperature(format, tank.tempMaxC)} />
        <DetailRow label="Added" value={format.formatDay(tank.createdAt)} />
      </RowGroup>
      <SectionHeader title="Lighting" />
      <RowGroup>
        <DetailRow label="Type" value={tank.lightingType || NOT_SET} />
        <DetailRow
          label="Power"
          value={lightingWatts === null ? NOT_SET : `${format.formatNumber(lightingWatts)} W`}
        />
        <DetailRow
          label="Photoperiod"
          value={
            photoperiodH === null ? NOT_SET : `${format.formatCount(photoperiodH, 'hour')} a day`
          }
        />
      </RowGroup>
      {!!tank.notes && (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <AppText selectable>{tank.notes}</AppText>
          </Card>
        </>
      )}
      <RowGroup>
        <ListRow
          icon={Target}
          tone="green"
          title="Water targets"
          subtitle="Your ranges for pH, nitrate, GH, KH and TDS"
          hasChevron
          onPress={() => navigation.navigate('TargetRanges', { tankId: tank.id })}
        />
        <ListRow
          icon={Copy}
          tone="blue"
          title="Add tanks like this"
          hasChevron
          onPress={() => navigation.navigate('TankForm', { copiedTankId: tank.id })}
        />
        <ListRow icon={Trash} tone="red" title="Delete tank" onPress={deleteTank} />
      </RowGroup>
    </ScreenScrollView>
  );
}
