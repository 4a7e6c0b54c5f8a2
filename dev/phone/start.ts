import Constants from 'expo-constants';
import { DevSettings } from 'react-native';

import { resetFakeCloud } from '@/dev/fakes/cloudReset';
import { DATA_SET_NAMES, loadDataSet } from '@/dev/sampleData/dataSets';
import { createDeviceServices } from '@/lib/services/expo/deviceServices';
import type { Services } from '@/lib/services/services';

import { createPhoneCloudFiles } from './cloudFiles';
import { createFileStorage } from './fileStorage';

/** The real services, but for the two that Expo Go lacks. The dev menu loads the data sets. */
export function startOnPhone(apiPort: number): Services {
  // The API runs on the machine that serves this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const deviceServices = createDeviceServices(`http://${hostname}:${apiPort}`);
  const services = {
    ...deviceServices,
    storage: createFileStorage(deviceServices.documents),
    cloudFiles: createPhoneCloudFiles(deviceServices.documents),
  };
  for (const name of DATA_SET_NAMES) {
    DevSettings.addMenuItem(`Replace records with the ${name} data set`, async () => {
      await loadDataSet(services, name);
      await resetFakeCloud(services);
      DevSettings.reload();
    });
  }
  return services;
}
