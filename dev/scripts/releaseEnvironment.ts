import { SAMPLE_CONTACTS } from './sampleContacts';

/** Settings that satisfy a release build's checks. The checks only read them. */
export const RELEASE_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-key',
  ...SAMPLE_CONTACTS,
};
