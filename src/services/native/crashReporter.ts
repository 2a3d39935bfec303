import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { config } from '@/config';

import type { CrashReporter } from '../types';

/** `getCrashlytics` throws in a build without Firebase's configuration files. */
export const crashlyticsReporter: CrashReporter = {
  start() {
    // Creating the instance installs the handlers for uncaught errors.
    if (config.isCrashReportingEnabled) getCrashlytics();
  },
  reportCrash(error) {
    if (config.isCrashReportingEnabled) recordError(getCrashlytics(), error);
  },
};
