import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.eighthmile';
// The theme's ground. Expo reads this file without following imports of other TypeScript files.
const GROUND = '#070810';

const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const webBase = process.env.EIGHTH_MILE_WEB_BASE;

const config: ExpoConfig = {
  name: 'Eighth Mile',
  slug: 'eighth-mile',
  scheme: 'eighthmile',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP reaches a server on the local network, and nothing else.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: GROUND,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // Expo's template and netinfo ask for these, and the app has no use for them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: GROUND },
  plugins: [
    // The sitemap route would lie outside the age gate.
    ['expo-router', { sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Eighth Mile finds the stores near you. Your position is rounded to about 100 m before it is used.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: GROUND }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
  experiments: webBase ? { baseUrl: webBase } : {},
  extra: { hasAndroidMapKey: Boolean(androidMapKey) },
};

export default config;
