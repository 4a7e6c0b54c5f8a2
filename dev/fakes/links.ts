import type { LinkSource } from '@/lib/services/links';

/** `openUrl` acts as the OS does when a link is opened. */
export function createFakeLinks(): LinkSource & { openUrl(url: string): void } {
  const listeners = new Set<(url: string) => void>();
  return {
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
