import type { ExpoConfig } from 'expo/config';
import { networkInterfaces } from 'node:os';

import palette from './components/ui/palette.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.shoalbook';
const BRAND_COLOR = palette.light.primary;
const CAMERA_PERMISSION_TEXT =
  'Shoalbook uses the camera to photograph your tanks and fish, and to scan tank labels.';

/** A release needs an HTTPS `API_URL`. A debug build defaults to this machine's dev server. */
function getApiUrl(): string {
  const apiUrl = process.env.API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`a release build needs API_URL to start with https://, got ${apiUrl}`);
  }
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return apiUrl ?? `http://${lanInterface?.address ?? 'localhost'}:8000`;
}

const config: ExpoConfig = {
  name: 'Shoalbook',
  slug: 'shoalbook',
  version: '1.1.0',
  scheme: 'shoalbook',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: getApiUrl() },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android may deliver a reminder long after its time.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one sees the entitlement that expo-notifications adds.
    './plugins/withoutPushEntitlement',
    './plugins/withSnapshotBackup',
    './plugins/withoutMlKitTelemetry',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['react-native-cloud-storage', { iCloudContainerEnvironment: 'Production' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: 'Shoalbook adds the photos that you choose to your tanks and fish.',
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
};

export default config;
