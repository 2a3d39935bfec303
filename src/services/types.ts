import type { ComponentType } from 'react';

import type { Appearance } from '@/design-system';

import type { MapViewProps } from './map';

export interface Credentials {
  token: string;
  vendorId: string;
}

export interface TokenStorage {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileService {
  /** Returns null when the file does not exist. */
  readCacheFile(fileName: string): Promise<string | null>;
  writeCacheFile(fileName: string, text: string): Promise<void>;
  /** Deletes cache files, exports, picked files and cached images. */
  clearCaches(): Promise<void>;
  /** Returns null when the vendor cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
  /** Returns the value to append to a `FormData` to upload `file`. */
  toUploadPart(file: LocalFile): Promise<Blob>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export type SocketFactory = (url: string, token: string) => WebSocket;

export interface PushRegistration {
  token: string;
  platform: 'android' | 'ios';
}

export interface PushMessage {
  title: string;
  body: string;
  batchId: string | null;
}

export interface PushService {
  /** Returns null when the device cannot receive push messages. */
  register(): Promise<PushRegistration | null>;
  /** Returns a function that removes `callback`. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export interface CrashReporter {
  /** Starts reporting uncaught errors. */
  start(): void;
  /** Reports an error that an error boundary caught. */
  reportCrash(error: Error): void;
}

/** Everything that differs between a phone, the browser preview and tests. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  files: FileService;
  sharing: SharingService;
  createSocket: SocketFactory;
  push: PushService;
  crashReporter: CrashReporter;
  /** Makes the system's own views, such as pickers and the keyboard, follow the app's setting. */
  setSystemAppearance: (appearance: Appearance) => void;
}
