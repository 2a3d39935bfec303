/** Settings that satisfy a release build's checks. The checks only read them. */
export const RELEASE_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-key',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  SUPPORT_EMAIL: 'support@example.com',
  SUPPORT_PHONE: '+233200000000',
};
