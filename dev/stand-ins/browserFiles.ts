import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/services/types';

const CACHE_NAME = 'soma-preview-files';

export const browserFiles: FileService = {
  async readCacheFile(fileName) {
    const response = await (await caches.open(CACHE_NAME)).match(`/${fileName}`);
    return response ? response.text() : null;
  },

  async writeCacheFile(fileName, text) {
    await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(text));
  },

  async clearCaches() {
    await caches.delete(CACHE_NAME);
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const readBytes = async (): Promise<Uint8Array<ArrayBuffer>> =>
      new Uint8Array(await file.arrayBuffer());
    return { name: file.name, byteCount: file.size, readBytes };
  },

  async toUploadPart({ uri, name, mimeType }) {
    return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
  },
};
