import AsyncStorage from '@react-native-async-storage/async-storage';

import { NativeMapView } from '@/services/native/map/NativeMapView';
import type { Credentials, FileService, Services, TokenStorage } from '@/services/types';

import { TestSocket } from './mocks/TestSocket';

export interface TestServices extends Services {
  /** Every socket that the app has created, oldest first. */
  sockets: TestSocket[];
}

function createTokenStorage(initialCredentials: Credentials | null): TokenStorage {
  let credentials = initialCredentials;
  return {
    load: async () => credentials,
    save: async (value) => {
      credentials = value;
    },
    clear: async () => {
      credentials = null;
    },
  };
}

function createFileService(): FileService {
  const cacheFiles = new Map<string, string>();
  return {
    readCacheFile: async (fileName) => cacheFiles.get(fileName) ?? null,
    writeCacheFile: async (fileName, text) => {
      cacheFiles.set(fileName, text);
    },
    clearCaches: jest.fn(async () => cacheFiles.clear()),
    pickDocument: jest.fn(async () => null),
    toUploadPart: jest.fn(async () => new Blob()),
  };
}

/** The phone's own map adapter, in-memory storage, and Jest mocks for the rest. */
export function createTestServices(credentials: Credentials | null): TestServices {
  const sockets: TestSocket[] = [];
  return {
    apiUrl: 'http://localhost',
    MapView: NativeMapView,
    tokenStorage: createTokenStorage(credentials),
    keyValueStorage: AsyncStorage,
    files: createFileService(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    sockets,
    createSocket: jest.fn(() => {
      const socket = new TestSocket();
      sockets.push(socket);
      return socket as unknown as WebSocket;
    }),
    push: { register: jest.fn(async () => null), onMessage: jest.fn(() => () => {}) },
    crashReporter: { start: jest.fn(), reportCrash: jest.fn() },
    setSystemAppearance: jest.fn(),
  };
}
