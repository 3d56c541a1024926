import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { scrub } from '../utils/scrub';

let record: ((error: Error) => void) | undefined;

/** Loads Crashlytics, in a build that has its config file. Importing it in any other would throw. */
export function startCrashReports(): void {
  const builtIn = Constants.expoConfig?.extra?.crashReports as Record<string, boolean> | undefined;
  if (!builtIn?.[Platform.OS]) return;
  try {
    const { getCrashlytics, recordError } =
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      require('@react-native-firebase/crashlytics') as typeof import('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);
    // Crashlytics has just made itself the handler of uncaught errors; they too go scrubbed.
    const handle = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handle(scrub(error), isFatal));
  } catch {
    // The app runs without reports.
  }
}

/** Reports an error without any token or personal detail. It never throws. */
export function reportError(error: unknown): void {
  try {
    record?.(scrub(error));
  } catch {
    // A report that cannot be made is dropped.
  }
}
