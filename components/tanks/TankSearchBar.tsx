import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { View } from 'react-native';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { HeaderButton } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import type { TankOrder } from '@/lib/domain/tanks/search';

const ORDER_OPTIONS: { value: TankOrder; label: string }[] = [
  { value: 'name', label: 'Name' },
  { value: 'waterChange', label: 'Longest since a water change' },
  { value: 'fishCount', label: 'Most fish' },
  { value: 'capacity', label: 'Largest' },
];

/** The search field and the sort button, for a screen's header. */
export function TankSearchBar({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}) {
  const order = useSetting('tankOrder');
  const updateSettings = useUpdateSettings();
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchField placeholder="Search tanks or fish" value={query} onChangeText={onChange} />
      </View>
      <HeaderButton
        icon={ArrowUpDown}
        label="Sort tanks"
        onPress={() => setIsChoosingOrder(true)}
      />
      <OptionSheet
        isVisible={isChoosingOrder}
        title="Sort tanks"
        options={ORDER_OPTIONS}
        value={order}
        onSelect={(tankOrder) => updateSettings({ tankOrder })}
        onClose={() => setIsChoosingOrder(false)}
      />
    </View>
  );
}
