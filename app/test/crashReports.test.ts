import { recordError } from '@react-native-firebase/crashlytics';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import Constants from 'expo-constants';
import { reportError, startCrashReports } from '../src/device/crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

test('reports are silent without the config files, and hold no token or personal detail with them', async () => {
  startCrashReports();
  reportError(new Error('Dropped'));
  expect(recordError).not.toHaveBeenCalled();

  const uncaught = jest.fn();
  ErrorUtils.setGlobalHandler(uncaught);
  Constants.expoConfig.extra.crashReports = { ios: true, android: true };
  startCrashReports();
  await waitFor(() => expect(ErrorUtils.getGlobalHandler()).not.toBe(uncaught));
  const token = 'T'.repeat(43);
  reportError(
    new AxiosError('Could not save Ana Souza\n    at her class', '500', {
      headers: { authorization: `Bearer ${token}` },
    }),
  );
  reportError(new TypeError(`Cannot read ${token} of ana@example.org`));
  ErrorUtils.getGlobalHandler()(new Error('Ana Souza broke it'), true);
  const sent = [...recordError.mock.calls.map(([, error]) => error), uncaught.mock.calls[0][0]];
  expect(sent.map(({ message }) => message)).toEqual(['AxiosError', 'Cannot read … of …', 'Error']);
  expect(sent[1].stack).toContain('crashReports.test');
  expect(JSON.stringify(sent.map((error) => [{ ...error }, error.stack]))).not.toMatch(
    /Ana|her class|TTTT|example\.org/,
  );

  recordError.mockImplementation(() => {
    throw new Error('Unreachable');
  });
  expect(() => reportError(new Error('Again'))).not.toThrow();
});
