import { AppState } from 'react-native';
import { useSyncExternalStore } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let now = new Date();
let stopClock: (() => void) | undefined;

function refreshNow(): void {
  now = new Date();
  listeners.forEach((listener) => listener());
}

function startClock(): () => void {
  const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', refreshNow);
  refreshNow();
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) stopClock = startClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** The current time to within 30 seconds, refreshed when the app returns to the foreground. */
export function useNow(): Date {
  return useSyncExternalStore(subscribe, () => now);
}
