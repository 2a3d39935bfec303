// @ts-check
const { withDangerousMod } = require('expo/config-plugins');

const SHARED_VARIABLES = ['PRIVACY_POLICY_URL', 'SUPPORT_EMAIL', 'SUPPORT_PHONE'];
const REQUIRED_VARIABLES = {
  android: ['GOOGLE_MAPS_ANDROID_API_KEY', ...SHARED_VARIABLES],
  ios: SHARED_VARIABLES,
};

/** @param {'android' | 'ios'} platform */
function assertReleaseSettings(platform) {
  const environment = process.env;
  const missingSettings = REQUIRED_VARIABLES[platform].filter((name) => !environment[name]);
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    missingSettings.push(`an HTTPS EXPO_PUBLIC_API_URL (received "${apiUrl}")`);
  }
  if (missingSettings.length > 0) {
    throw new Error(
      `A release build requires ${missingSettings.join(', ')}. ` +
        'For a development build, set APP_VARIANT=development.',
    );
  }
}

/**
 * Fails prebuild when a release setting is missing. Dangerous mods run only during prebuild, so
 * commands that merely read the configuration, such as `expo install`, work without the settings.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withReleaseChecks(config) {
  /** @type {import('expo/config-plugins').Mod<unknown>} */
  const checkSettings = (modConfig) => {
    assertReleaseSettings(modConfig.modRequest.platform);
    return modConfig;
  };
  const configWithAndroidCheck = withDangerousMod(config, ['android', checkSettings]);
  return withDangerousMod(configWithAndroidCheck, ['ios', checkSettings]);
};
