import type * as Crashlytics from '@react-native-firebase/crashlytics';

import { config } from '@/config';

import type { CrashReporter } from '../types';

/** Keeps the name and the stack frames. The message may quote a token or a recipient's details. */
function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);
  const redacted = new Error(thrown.name);
  const stack = (thrown.stack ?? '').replace(thrown.message, '');
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  redacted.stack = [thrown.name, ...frames].join('\n');
  return redacted;
}

function loadCrashlytics(): typeof Crashlytics {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws where Firebase is not linked.
  return require('@react-native-firebase/crashlytics') as typeof Crashlytics;
}

/** Does nothing in a build without Firebase's configuration files. */
export const crashlyticsReporter: CrashReporter = {
  start() {
    if (!config.isCrashReportingEnabled) return;
    // Creating the instance installs Crashlytics' handler for uncaught errors.
    loadCrashlytics().getCrashlytics();
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  },
  reportCrash(error) {
    if (!config.isCrashReportingEnabled) return;
    const { getCrashlytics, recordError } = loadCrashlytics();
    recordError(getCrashlytics(), redactError(error));
  },
};
