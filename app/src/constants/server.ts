import Constants from 'expo-constants';

const configured = Constants.expoConfig?.extra?.serverUrl as string | undefined;

/** The server that the build names, if any. Only a development build may name one without https. */
export const PRESET_SERVER: string | undefined =
  typeof configured === 'string' && (configured.startsWith('https://') || (configured && __DEV__))
    ? new URL(configured).origin
    : undefined;
