import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Services } from '@/lib/services/services';
import { useConfirmationStore } from '@/lib/store/feedback';
import { createRuntime } from '@/lib/store/runtime';

import { createTestServices } from './testServices';

type TestRoutes = { Home: undefined; Subject: undefined };

const Stack = createNativeStackNavigator<TestRoutes>();

function BlankScreen() {
  return null;
}

/** Renders `Subject` as the second route of a stack, inside the app's providers. */
export function renderComponent(Subject: ComponentType, services: Partial<Services> = {}) {
  const navigationRef = createNavigationContainerRef<TestRoutes>();
  useConfirmationStore.setState({ request: null });
  render(
    <RuntimeContext value={createRuntime({ ...createTestServices(), ...services })}>
      <GestureHandlerRootView>
        <ThemeProvider appearance="light">
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Home" component={BlankScreen} />
              <Stack.Screen name="Subject" component={Subject} />
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
          <ConfirmationHost />
        </ThemeProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
  act(() => navigationRef.navigate('Subject'));
  return {
    navigationRef,
    getRouteNames: () => navigationRef.getRootState()?.routes.map((route) => route.name),
  };
}
