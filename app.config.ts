import type { ExpoConfig } from 'expo/config';

import englishNativeTexts from './assets/locales/en.json';

const env: Record<string, string | undefined> = process.env;

const BRAND_COLOR = '#D32F35';
const purposeTexts = englishNativeTexts.ios;
const applicationId = env.ARTEL_APPLICATION_ID ?? 'app.artel.portal';

const config: ExpoConfig = {
  name: 'Artel',
  slug: 'artel',
  scheme: 'artel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ru: './assets/locales/ru.json' },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/withAsyncStorageSize.js',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: purposeTexts.NSCalendarsUsageDescription,
        writeOnlyCalendarPermission: purposeTexts.NSCalendarsWriteOnlyAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: purposeTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    ARTEL_FIREBASE_API_KEY: env.ARTEL_FIREBASE_API_KEY,
    ARTEL_FIREBASE_PROJECT_ID: env.ARTEL_FIREBASE_PROJECT_ID,
    ARTEL_FUNCTIONS_REGION: env.ARTEL_FUNCTIONS_REGION,
    ARTEL_BUGSNAG_API_KEY: env.ARTEL_BUGSNAG_API_KEY,
  },
};

export default config;
