import Archive from 'lucide-react-native/icons/archive';
import Egg from 'lucide-react-native/icons/egg';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ListingStatusPill } from '@/components/listings/ListingStatusPill';
import { Pill, PillRow } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { selectBreedingGroupIds, type StockGroup } from '@/lib/domain/stock/selectors';

import { CountPills } from './CountPills';

function PricePill({ group: { askingPrice, listForSale } }: { group: StockGroup }) {
  const { formatShortMoney } = useFormat();
  const price = askingPrice === null ? '' : formatShortMoney(askingPrice);
  if (listForSale) return <Pill tone="green" icon={Tag} label={`For sale ${price}`.trim()} />;
  return price ? <Pill icon={Tag} label={price} accessibilityLabel={`Asking ${price}`} /> : null;
}

/** A group's counts and statuses. */
export function GroupPills({ group, hasCounts }: { group: StockGroup; hasCounts: boolean }) {
  const isBreeding = useRecords((records) => selectBreedingGroupIds(records).has(group.id));
  return (
    <PillRow className="mt-1.5">
      {hasCounts && <CountPills counts={group} />}
      {group.status === 'archived' ? (
        <Pill icon={Archive} label="Archived" />
      ) : (
        <PricePill group={group} />
      )}
      {isBreeding && <Pill tone="violet" icon={Egg} label="Breeding" />}
      {group.needsRecount && <Pill tone="amber" icon={TriangleAlert} label="Recount" />}
      <ListingStatusPill groupId={group.id} />
    </PillRow>
  );
}
