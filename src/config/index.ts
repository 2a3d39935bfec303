import Constants from 'expo-constants';

/** The values that app.config.js puts into `extra`. */
interface BuildConfig {
  isCrashReportingEnabled?: boolean;
  privacyPolicyUrl?: string;
  supportEmail?: string;
  supportPhone?: string;
}

export const config = {
  ...(Constants.expoConfig?.extra as BuildConfig | undefined),
  version: Constants.expoConfig?.version,
};
