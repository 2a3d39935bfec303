// @ts-check
const createAppConfig = require('../../app.config');

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function createPhoneConfig() {
  const config = createAppConfig();
  return {
    ...config,
    extra: {
      ...config.extra,
      privacyPolicyUrl: 'https://example.com/privacy',
      supportEmail: 'support@example.com',
      supportPhone: '+233200000000',
    },
  };
};
