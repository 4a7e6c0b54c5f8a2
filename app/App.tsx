import '@/global.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RecoveryScreen } from '@/app/backup/RecoveryScreen';
import { AppNavigation } from '@/app/navigation/AppNavigation';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Services } from '@/lib/services/services';
import { createRuntime, type Runtime } from '@/lib/store/runtime';
import { pauseBackgroundWork } from '@/lib/utils/scheduling';

void preventAutoHideAsync();

/** A request's own result decides whether the server is reachable, not the network state. */
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
} as const;

/** Sees every touch and claims none. */
function observeTouch(): boolean {
  pauseBackgroundWork();
  return false;
}

export function AppRoot({ runtime }: { runtime: Runtime }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const status = useStore(runtime.recordStore.state, (state) => state.status);
  const appearance = useStore(runtime.settingsStore.state, (settings) => settings.appearance);
  const isOpening = status === 'opening';

  useEffect(() => {
    if (!isOpening) hideSplashScreen();
  }, [isOpening]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (isOpening) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView onStartShouldSetResponderCapture={observeTouch}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider appearance={appearance}>
                <ErrorBoundary>
                  {status === 'ready' ? <AppNavigation /> : <RecoveryScreen />}
                </ErrorBoundary>
                <ToastHost />
                <ConfirmationHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => {
    void runtime.settingsStore.load().then(runtime.recordStore.open);
  }, [runtime]);
  return <AppRoot runtime={runtime} />;
}
