import type { ExpoConfig } from 'expo/config';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';
import firebase from './firebase-files';

// Expo reads these from the shell, and then from app/.env.
const { SERVER_URL, PHONE_TRIAL } = process.env;
const APP_ID = process.env.APP_ID || 'org.sundayschool.app';

/** The preset server. A build without one asks its user. */
function presetServer(): string | undefined {
  if (!SERVER_URL) return undefined;
  const url = URL.canParse(SERVER_URL) ? new URL(SERVER_URL) : undefined;
  if (url && url.href === `${url.origin}/` && (url.protocol === 'https:' || PHONE_TRIAL))
    return url.origin;
  throw new Error(
    'SERVER_URL must be https:// and a host with nothing after it, such as https://school.example.org',
  );
}

const supportedLocales = readdirSync(join(__dirname, '../core/src/languages')).flatMap(
  (file) => /(.+)\.json$/.exec(file)?.[1] ?? [],
);

/** Google Play takes an update only under a higher code. 1.2.3 gives 10203. */
const versionCode = version.split('.').reduce((code, part) => code * 100 + Number(part), 0);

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
    versionCode,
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
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#5d8bf4', defaultChannel: 'announcements' },
    ],
    ['expo-localization', { supportedLocales }],
    'expo-background-task',
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...crashReports,
  ],
  extra: {
    serverUrl: presetServer(),
    crashReports: { android: !!firebase.android, ios: !!firebase.ios },
  },
};

export default config;
