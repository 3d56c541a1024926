import Constants from 'expo-constants';

const configured = (Constants.expoConfig?.extra?.serverUrl as string | undefined) ?? '';

/** Empty where the build names no server or, in a release, one without https. */
export const SERVER_URL =
  __DEV__ || configured.startsWith('https://') ? configured.replace(/\/+$/, '') : '';
