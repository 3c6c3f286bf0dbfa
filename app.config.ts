import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.doorbook';

const config: ExpoConfig = {
  name: 'Doorbook',
  slug: 'doorbook',
  scheme: 'doorbook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#428269',
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F8F9FB',
        dark: { backgroundColor: '#0F0F0F' },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
