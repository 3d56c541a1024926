// Stand-ins for the native modules. Everything above them, and the server, is real.
import { configure } from '@testing-library/react-native';
import './native/datePicker';
import './native/files';
import './native/modal';
import './native/network';
import './native/notifications';
import './native/system';

configure({ asyncUtilTimeout: 20_000 });

// Answers and polls arrive on their own time, as they do on a phone.
const logError = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act|act\(\.\.\.\)/.test(String(message)) || logError(message, ...rest);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});
