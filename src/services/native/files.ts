import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileService } from '../types';

const APP_CACHE_DIRECTORY = 'soma';
/** The others are where Expo's modules put the files that the vendor picks. */
const CLEARED_DIRECTORIES = [
  APP_CACHE_DIRECTORY,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

export function writeCacheFile(fileName: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, APP_CACHE_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export const nativeFiles: FileService = {
  async readCacheFile(fileName) {
    const file = new File(Paths.cache, APP_CACHE_DIRECTORY, fileName);
    return file.exists ? await file.text() : null;
  },

  writeCacheFile: (fileName, text) =>
    new Promise((resolve) => {
      writeCacheFile(fileName, text);
      resolve();
    }),

  async clearCaches() {
    for (const name of CLEARED_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  // React Native's FormData takes a file descriptor where a browser's takes a Blob.
  toUploadPart: ({ uri, name, mimeType }) =>
    Promise.resolve({ uri, name, type: mimeType } as unknown as Blob),
};
