import Constants from 'expo-constants';

import { createDeviceServices } from '@/lib/services/expo/deviceServices';
import type { Services } from '@/lib/services/services';

import { createPhoneCloudFiles } from './cloudFiles';
import { loadDataSetOnce } from './dataSet';
import { createFileStorage } from './fileStorage';

/** The real services, but for the two that Expo Go lacks. */
export async function startOnPhone(apiPort: number): Promise<Services> {
  // The API runs on the machine that serves this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const deviceServices = createDeviceServices(`http://${hostname}:${apiPort}`);
  const services = {
    ...deviceServices,
    storage: createFileStorage(deviceServices.documents),
    cloudFiles: createPhoneCloudFiles(deviceServices.documents),
  };
  await loadDataSetOnce(services, process.env.EXPO_PUBLIC_DATA_SET ?? '');
  return services;
}
