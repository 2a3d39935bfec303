// @ts-check
const createPhoneConfig = require('../phone/app.config');

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function createPreviewConfig() {
  const config = createPhoneConfig();
  return { ...config, platforms: ['web'], web: { output: 'single', favicon: config.icon } };
};
