import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

const STACK_FRAME_PATTERN = /^\s+at /;

export interface CrashReporter {
  /** Reports uncaught errors from now on. */
  startReporting(): void;
  setUserId(userId: string | null): void;
  /** Reports an error that an error boundary caught. */
  recordCrash(error: unknown): void;
}

/** Keeps the class and the stack frames. The message is dropped because it can quote user text. */
function redactError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const lines = stack.replace(message, '').split('\n');
  const frames = lines.filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

/** Returns null in a build without the Firebase service files, where the import would throw. */
function loadCrashlytics(): typeof CrashlyticsModule | null {
  if (!Constants.expoConfig?.extra?.isFirebaseLinked) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics');
}

export const nativeCrashReporter: CrashReporter = {
  startReporting() {
    // Creating the instance installs a global handler that uploads `error.message` verbatim.
    if (!loadCrashlytics()?.getCrashlytics()) return;
    const reportError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
  },

  setUserId(userId) {
    const crashlytics = loadCrashlytics();
    void crashlytics?.setUserId(crashlytics.getCrashlytics(), userId ?? '');
  },

  recordCrash(error) {
    const crashlytics = loadCrashlytics();
    crashlytics?.recordError(crashlytics.getCrashlytics(), redactError(error));
  },
};
