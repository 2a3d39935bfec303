import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import type { Services } from '../types';
import { crashlyticsReporter } from './crashReporter';
import { nativeFiles } from './files';
import { NativeMapView } from './map/NativeMapView';
import { disabledPush } from './push';
import { nativeSharing } from './sharing';
import { createNativeSocket } from './socket';
import { secureTokenStorage } from './tokenStorage';

export const nativeServices: Omit<Services, 'apiUrl'> = {
  MapView: NativeMapView,
  tokenStorage: secureTokenStorage,
  keyValueStorage: AsyncStorage,
  files: nativeFiles,
  sharing: nativeSharing,
  createSocket: createNativeSocket,
  push: disabledPush,
  crashReporter: crashlyticsReporter,
  setSystemAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
