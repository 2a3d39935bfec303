import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { nativeServices } from '@/services/native';

import { createFakePush } from '../stand-ins/fakePush';

/** The API runs on the computer that serves this bundle, unless EXPO_PUBLIC_API_URL names another. */
function getApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`
  );
}

registerApp({ ...nativeServices, apiUrl: getApiUrl(), push: createFakePush() });
