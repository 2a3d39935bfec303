// @ts-check
const { withDangerousMod } = require('expo/config-plugins');

const DEVELOPMENT_HINT = 'For a development build, set APP_VARIANT=development.';

function assertHttpsApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `A release build requires an HTTPS EXPO_PUBLIC_API_URL, received "${apiUrl}". ${DEVELOPMENT_HINT}`,
    );
  }
}

function assertMapsApiKey() {
  if (!process.env.GOOGLE_MAPS_ANDROID_API_KEY) {
    throw new Error(
      `An Android release build requires GOOGLE_MAPS_ANDROID_API_KEY. ${DEVELOPMENT_HINT}`,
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
  const configWithAndroidChecks = withDangerousMod(config, [
    'android',
    (modConfig) => {
      assertHttpsApiUrl();
      assertMapsApiKey();
      return modConfig;
    },
  ]);
  return withDangerousMod(configWithAndroidChecks, [
    'ios',
    (modConfig) => {
      assertHttpsApiUrl();
      return modConfig;
    },
  ]);
};
