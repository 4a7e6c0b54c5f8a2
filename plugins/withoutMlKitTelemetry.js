const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const REMOVED_NAMES_BY_TAG = {
  // Registers the backend that uploads ML Kit's metrics. Without one, the transport drops each event.
  service: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  // Makes Google Play services download its own scanner screen, which the app never opens.
  'meta-data': 'com.google.mlkit.vision.DEPENDENCIES',
};

/** Removes two elements that expo-camera's libraries merge into the Android manifest. */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [tag, name] of Object.entries(REMOVED_NAMES_BY_TAG)) {
      const otherElements = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
      application[tag] = [
        ...otherElements,
        { $: { 'android:name': name, 'tools:node': 'remove' } },
      ];
    }
    return modConfig;
  });
};
