/** Settings that satisfy a release build's checks. Nothing connects to the address or uses the key. */
export const RELEASE_ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-key',
};
