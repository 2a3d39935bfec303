// @ts-check
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises AsyncStorage's total size on Android. The default of 6 MB is too small for large drafts.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
