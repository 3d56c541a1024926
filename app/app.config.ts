import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import firebase from './firebase-files';

const { SERVER_URL, PHONE_TRIAL, APP_ID = 'org.sundayschool.app' } = process.env;

if (SERVER_URL && !SERVER_URL.startsWith('https://') && !PHONE_TRIAL) {
  throw new Error('SERVER_URL must start with https://');
}

const splash = { image: './assets/splash.png', imageWidth: 160 };

const crashReports: ExpoConfig['plugins'] =
  firebase.android || firebase.ios
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
      ]
    : [];

const config: ExpoConfig = {
  name: 'Sunday School',
  slug: 'sunday-school',
  scheme: 'sundayschool',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebase.ios,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#f8f5f2' },
    // A cloud backup would carry the token and the children's names off the phone.
    allowBackup: false,
    permissions: ['POST_NOTIFICATIONS', 'VIBRATE'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    googleServicesFile: firebase.android,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { ...splash, backgroundColor: '#f8f5f2', dark: { ...splash, backgroundColor: '#0f1117' } },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#5d8bf4' }],
    ['expo-localization', { supportedLocales: ['en', 'pt'] }],
    'expo-background-task',
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...crashReports,
  ],
  extra: {
    serverUrl: SERVER_URL,
    crashReports: { android: !!firebase.android, ios: !!firebase.ios },
  },
};

export default config;
