import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Fish from 'lucide-react-native/icons/fish';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { createElement } from 'react';

import { MoreScreen } from '@/app/more/MoreScreen';
import { RemindersScreen } from '@/app/reminders/RemindersScreen';
import { RoomsScreen } from '@/app/rooms/RoomsScreen';
import { StockScreen } from '@/app/stock/StockScreen';
import { TabBar } from '@/components/ui/TabBar';
import { useOverdueCount } from '@/hooks/reminders/useOverdueCount';

import type { ScreenProps, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function createIconOptions(icon: LucideIcon) {
  return {
    tabBarIcon: ({ color, size }: { color: string; size: number }) =>
      createElement(icon, { color, size }),
  };
}

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>) {
  const overdueCount = useOverdueCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props} onQuickLogPress={() => navigation.navigate('QuickLog')} />
      )}
    >
      <Tab.Screen name="Rooms" component={RoomsScreen} options={createIconOptions(Warehouse)} />
      <Tab.Screen name="Stock" component={StockScreen} options={createIconOptions(Fish)} />
      <Tab.Screen
        name="Reminders"
        component={RemindersScreen}
        options={{ ...createIconOptions(Bell), tabBarBadge: overdueCount || undefined }}
      />
      <Tab.Screen name="More" component={MoreScreen} options={createIconOptions(LayoutGrid)} />
    </Tab.Navigator>
  );
}
