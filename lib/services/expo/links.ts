import { addEventListener, getInitialURL } from 'expo-linking';

import type { LinkSource } from '@/lib/services/links';

export const linkSource: LinkSource = {
  subscribe(listener) {
    void getInitialURL().then((url) => url && listener(url));
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
