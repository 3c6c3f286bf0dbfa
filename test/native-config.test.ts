import { execFileSync } from 'node:child_process';

import packageJson from '@/package.json';

function runJson(cli, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(
    execFileSync(process.execPath, [require.resolve(cli), ...args, '--json'], { env }),
  );
}

const linkedModules = (platform) =>
  runJson('expo/bin/autolinking', 'resolve', '--platform', platform);

// Introspection runs every config plugin, as a native build does.
const config = runJson('expo/bin/cli', 'config', '--type', 'introspect');
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const metaData = Object.fromEntries(
  application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
);

test("Android's cloud backup is off", () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test("Android's manifest keeps only the permissions that features need", () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS asks only for the camera and photos, each with a reason in our words', () => {
  const reasons = Object.entries(config.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(reasons)).toEqual({
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Doorbook saves a photo/),
    NSCameraUsageDescription: expect.stringMatching(/^Doorbook uses the camera/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Doorbook attaches the photos/),
  });
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('neither platform can get a push token', () => {
  expect(config.ios.entitlements).toEqual({});
  expect(metaData.firebase_messaging_auto_init_enabled).toBe('false');
});

test('the app checks for no updates', () => {
  expect(metaData['expo.modules.updates.ENABLED']).toBe('false');
  expect(packageJson.dependencies).not.toHaveProperty('expo-updates');
});

test("the camera is built from source on Android, since its prebuilt copy brings Google's ML Kit", () => {
  expect(linkedModules('android').configuration.buildFromSource).toContain('expo-camera');
  expect(config._internal.modResults.android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
});

test.each(['apple', 'android'])('autolinking finds the billing module for %s', (platform) => {
  expect(linkedModules(platform).modules.map(({ packageName }) => packageName)).toContain(
    'store-billing',
  );
});
