import { registerRootComponent } from 'expo';
import { createElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import type { Services } from '@/lib/services/services';

const API_PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? 8000);

/** Imports are dynamic because each side's modules throw on the other platform. */
async function createServices(): Promise<Services> {
  return Platform.OS === 'web'
    ? (await import('./browser/start')).startInBrowser(API_PORT)
    : (await import('./phone/start')).startOnPhone(API_PORT);
}

const servicesPromise = createServices();

function DevApp() {
  const [services, setServices] = useState<Services>();
  useEffect(() => void servicesPromise.then(setServices), []);
  return services ? createElement(App, { services }) : null;
}

registerRootComponent(DevApp);
