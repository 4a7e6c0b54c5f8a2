/** Checks what `expo prebuild` generates, and the bundles of `npm run export:native`. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'plugins',
  'components/ui/palette.json',
];
const BUNDLE_DIRECTORY = 'dist/native/_expo/static/js';

const listMatches = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), (match) => match[1]).sort();

function runPrebuild(directory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

function checkIosProject(readText: (file: string) => string): void {
  const infoPlist = readText('ios/Shoalbook/Info.plist');
  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.match(infoPlist, /NSCameraUsageDescription<\/key>\s*<string>Shoalbook uses the camera/);
  assert.match(
    infoPlist,
    /NSPhotoLibraryUsageDescription<\/key>\s*<string>Shoalbook adds the photos/
  );
  assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>shoalbook</);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);

  const entitlements = readText('ios/Shoalbook/Shoalbook.entitlements');
  assert.deepEqual(listMatches(entitlements, /<key>([^<]+)</g), [
    'com.apple.developer.icloud-container-environment',
    'com.apple.developer.icloud-container-identifiers',
    'com.apple.developer.icloud-services',
    'com.apple.developer.ubiquity-container-identifiers',
  ]);
  assert.match(entitlements, /icloud-services<\/key>\s*<array>\s*<string>CloudDocuments</);
  assert.match(entitlements, /ubiquity-container-identifiers<\/key>\s*<array>\s*<string>iCloud\./);
}

function checkAndroidProject(readText: (file: string) => string): void {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const requestedPermission = /<uses-permission (?![^>]*"remove")[^>]*name="[\w.]+\.(\w+)"/g;
  assert.deepEqual(listMatches(manifest, requestedPermission), [
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  // Only the image picker of Android 12 and earlier needs the storage permissions.
  assert.doesNotMatch(manifest, /EXTERNAL_STORAGE"(?![^>]*maxSdkVersion="32")/);
  assert.match(manifest, /<data android:scheme="shoalbook"/);
  assert.match(manifest, /xmlns:tools=/);
  assert.deepEqual(
    listMatches(manifest, /<(?:service|meta-data) [^>]*name="([\w.]+)" tools:node="remove"/g),
    [
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.mlkit.vision.DEPENDENCIES',
    ]
  );

  const readRules = (attribute: string) => {
    const [resource] = listMatches(manifest, new RegExp(`android:${attribute}="@(xml/\\w+)"`, 'g'));
    return readText(`android/app/src/main/res/${resource}.xml`);
  };
  const [cloudRules = ''] = listMatches(
    readRules('dataExtractionRules'),
    /<cloud-backup>(.*)<\/cloud-backup>/g
  );
  for (const rules of [readRules('fullBackupContent'), cloudRules]) {
    assert.deepEqual(listMatches(rules, /<include (.*?) \/>/g), [
      'domain="file" path="snapshots/latest"',
    ]);
  }
}

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
  assert.ok(sources.includes('/app/App.tsx'), `the ${platform} source map lacks /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e)\/|react-native-web/.test(source)),
    []
  );
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'shoalbook-prebuild-'));
try {
  const readText = (file: string) => readFileSync(path.join(projectDirectory, file), 'utf8');
  runPrebuild(projectDirectory);
  checkIosProject(readText);
  checkAndroidProject(readText);
  ['ios', 'android'].forEach(checkBundle);
  console.log('The native projects and bundles are as expected.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
