const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Returns the Metro configuration for an Expo root in dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The app's source is outside projectRoot. Unless it is watched, Metro serves stale code.
  config.watchFolders = [REPOSITORY_ROOT];
  return config;
}

module.exports = { createMetroConfig };
