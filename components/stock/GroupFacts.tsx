import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import Waves from 'lucide-react-native/icons/waves';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describeOfferedCount } from '@/hooks/listings/wording';
import { useListForSale } from '@/hooks/stock/useListForSale';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import type { StockGroup } from '@/lib/domain/stock/selectors';
import { findTank } from '@/lib/domain/tanks/selectors';
import { joinDetails } from '@/lib/utils/text';

/** The group's tank, its listing switch, and the optional fields that have a value. */
export function GroupFacts({ group }: { group: StockGroup }) {
  const navigation = useNavigation();
  const format = useFormat();
  const setListForSale = useListForSale();
  const tank = useRecords((records) => findTank(records, group.tankId));
  const { askingPrice, bornAt, costEach, notes, source, total } = group;
  const offer = joinDetails(
    describeOfferedCount(group, format),
    askingPrice === null ? 'No asking price' : `${format.formatMoney(askingPrice)} each`
  );

  return (
    <RowGroup>
      {tank ? (
        <ListRow
          icon={Waves}
          tone="cyan"
          title={tank.name}
          subtitle={total > 0 ? 'Tank' : 'Last tank'}
          hasChevron
          onPress={() => navigation.navigate('TankDetail', { tankId: tank.id })}
        />
      ) : (
        <DetailRow label="Last tank" value="Deleted" />
      )}
      {total > 0 && (
        <SwitchRow
          icon={Tag}
          tone="orange"
          label="List for sale"
          description={offer}
          value={group.listForSale}
          onChange={(isListed) => setListForSale([group.id], isListed)}
        />
      )}
      {!!bornAt && (
        <DetailRow label="Born" value={format.formatDate(bornAt, { dateStyle: 'medium' })} />
      )}
      {!!source && <DetailRow label="Source" value={source} />}
      {costEach !== null && (
        <DetailRow label="Cost" value={`${format.formatMoney(costEach)} each`} />
      )}
      {!!notes && (
        <View className="gap-0.5 px-3.5 py-3">
          <AppText color="muted">Notes</AppText>
          <AppText selectable>{notes}</AppText>
        </View>
      )}
    </RowGroup>
  );
}
