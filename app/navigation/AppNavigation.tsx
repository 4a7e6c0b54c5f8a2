import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import { BackgroundTasks } from '@/app/BackgroundTasks';
import { useNavigationTheme } from '@/components/ui/theme';

import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
