import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/registerApp';

import { browserFiles } from '../stand-ins/browserFiles';
import { browserSharing } from '../stand-ins/browserSharing';
import { browserTokenStorage } from '../stand-ins/browserTokenStorage';
import { createFakePush } from '../stand-ins/fakePush';
import { SvgMapView } from '../stand-ins/map/SvgMapView';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev');

registerApp({
  apiUrl,
  MapView: SvgMapView,
  tokenStorage: browserTokenStorage,
  keyValueStorage: AsyncStorage,
  files: browserFiles,
  sharing: browserSharing,
  // A browser's WebSocket cannot send headers.
  createSocket: (url, token) => new WebSocket(`${url}?token=${encodeURIComponent(token)}`),
  push: createFakePush(),
  crashReporter: { start: () => undefined, reportCrash: (error) => console.error(error) },
  setSystemAppearance: (appearance) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
});
