import type { CrashReporter } from '@/adapters/crashReporter';

/** Uploads nothing. Uncaught errors stay with the development overlay. */
export const consoleCrashReporter: CrashReporter = {
  startReporting() {},
  setUserId() {},
  recordCrash: (error) => console.warn('Crash report:', error),
};
