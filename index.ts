import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createCloudFiles } from '@/lib/services/expo/cloudFiles';
import { createDeviceServices } from '@/lib/services/expo/deviceServices';
import type { Services } from '@/lib/services/services';

const services: Services = {
  ...createDeviceServices(Constants.expoConfig?.extra?.apiUrl),
  storage: createAsyncStorage('shoalbook'),
  cloudFiles: createCloudFiles(),
};

registerRootComponent(() => createElement(App, { services }));
