import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { SHEET_ROUTE_OPTIONS } from '@/components/ui/SheetScreen';

import { STACK_SCREENS, type RootRoutes } from './routes';
import type { ScreenDefinition } from './screenDefinitions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const PRESENTATION_OPTIONS: Record<ScreenDefinition['presentation'], NativeStackNavigationOptions> =
  {
    detail: {},
    form: { presentation: 'fullScreenModal' },
    sheet: SHEET_ROUTE_OPTIONS,
  };

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(STACK_SCREENS).map(([name, { component, presentation }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
          options={PRESENTATION_OPTIONS[presentation]}
        />
      ))}
    </Stack.Navigator>
  );
}
