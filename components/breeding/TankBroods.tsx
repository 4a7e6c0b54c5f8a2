import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { useRecords } from '@/hooks/useRecords';
import { listOpenBroodsInTank } from '@/lib/domain/breeding/selectors';

import { BroodRow } from './BroodRow';

/** The open broods of a tank. */
export function TankBroods({ tankId, className }: { tankId: string; className?: string }) {
  const broods = useRecords((records) => listOpenBroodsInTank(records, tankId));
  if (broods.length === 0) return null;
  return (
    <View className={className}>
      <RowGroup>
        {broods.map((brood) => (
          <BroodRow key={brood.id} brood={brood} />
        ))}
      </RowGroup>
    </View>
  );
}
