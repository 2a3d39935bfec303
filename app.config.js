// @ts-check
const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'com.soma.vendor';

/**
 * Returns an absolute path, because the Expo roots in dev/ reuse this configuration.
 *
 * @param {string} fileName
 */
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function createAppConfig() {
  return {
    name: 'Soma',
    slug: 'soma',
    scheme: 'soma',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    android: { package: APPLICATION_ID },
    ios: { bundleIdentifier: APPLICATION_ID },
    plugins: ['expo-router'],
  };
};
