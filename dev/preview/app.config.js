// @ts-check
const createAppConfig = require('../../app.config');

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function createPreviewConfig() {
  const config = createAppConfig();
  return { ...config, platforms: ['web'], web: { output: 'single', favicon: config.icon } };
};
