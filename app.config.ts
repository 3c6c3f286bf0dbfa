import type { ExpoConfig } from 'expo/config';

/** Must be the paid app's, or its buyers are not recognised. See docs/releasing.md. */
const BUNDLE_ID = 'app.doorbook';

const SAGE = '#428269';

const CAMERA_REASON =
  'Doorbook uses the camera to photograph documents, receipts and inspections. The photos stay on this device.';
const PHOTOS_REASON =
  'Doorbook attaches the photos that you choose to documents, receipts and inspections. They stay on this device.';

/** Asked for by Expo's template or by a library, and needed by no feature. */
const UNNEEDED_ANDROID_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, which expo-notifications brings along.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Apple's codes for why React Native and Expo use each of these on the device. */
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const config: ExpoConfig = {
  name: 'Doorbook',
  slug: 'doorbook',
  scheme: 'doorbook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: '1',
    supportsTablet: true,
    // The share sheet's Save Image needs this.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Doorbook saves a photo to your library when you choose Save Image.',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([api, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNNEEDED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: SAGE,
    },
  },
  plugins: [
    // First in this list, which makes its changes the last to be applied.
    './plugins/with-no-push',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F8F9FB',
        dark: { backgroundColor: '#0F0F0F' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: SAGE }],
    // The barcode scanner would link Google's ML Kit, which sends diagnostics.
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: PHOTOS_REASON,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
