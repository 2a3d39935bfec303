import type { KeyValueStorage } from '@/services/types';

import { getVendorKeyPrefix, listKeys, parseEntry, removeKeys, serializeEntry } from './entries';

export interface SavedResponse {
  data: unknown;
  savedAt: number;
  /** Needed to build a batch offline, so never evicted to make room for other responses. */
  isEssential: boolean;
}

export interface ResponseStorage {
  load(): Promise<void>;
  getData(cacheKey: string): unknown;
  /** Takes effect in memory at once, and on the phone's storage at the next `save`. */
  setResponse(cacheKey: string, response: SavedResponse): void;
  removeResponse(cacheKey: string): void;
  save(): Promise<void>;
  /** Frees storage for drafts. */
  removeInessentialResponses(): Promise<void>;
}

/** In characters. Android cannot read an entry of more than about 2 MB. */
const MAX_ENTRY_LENGTH = 900_000;
const MAX_TOTAL_LENGTH = 2_000_000;
const MAX_ENTRY_COUNT = 150;

export function getResponseKeyPrefix(vendorId: string): string {
  return `${getVendorKeyPrefix(vendorId)}responses:`;
}

/** A bounded copy of one vendor's API responses, which screens show until the server answers. */
export function createResponseStorage(storage: KeyValueStorage, vendorId: string): ResponseStorage {
  const keyPrefix = getResponseKeyPrefix(vendorId);
  const responses = new Map<string, SavedResponse>();
  const storedLengths = new Map<string, number>();
  const changedKeys = new Set<string>();

  async function loadEntry(storageKey: string): Promise<void> {
    const text = await storage.getItem(storageKey);
    const response = parseEntry<SavedResponse>(text);
    const cacheKey = storageKey.slice(keyPrefix.length);
    storedLengths.set(cacheKey, text?.length ?? 0);
    if (response) responses.set(cacheKey, response);
  }

  function removeResponse(cacheKey: string): void {
    responses.delete(cacheKey);
  }

  function evictOldestResponses(maxTotalLength: number): void {
    const newestFirst = [...responses].sort(
      ([, first], [, second]) => second.savedAt - first.savedAt,
    );
    let totalLength = 0;
    newestFirst.forEach(([cacheKey, { isEssential }], index) => {
      totalLength += storedLengths.get(cacheKey) ?? 0;
      const isOverLimit = totalLength > maxTotalLength || index >= MAX_ENTRY_COUNT;
      if (isOverLimit && !isEssential) removeResponse(cacheKey);
    });
  }

  async function deleteRemovedEntries(): Promise<void> {
    const removedKeys = [...storedLengths.keys()].filter((cacheKey) => !responses.has(cacheKey));
    await removeKeys(
      storage,
      removedKeys.map((cacheKey) => keyPrefix + cacheKey),
    );
    for (const cacheKey of removedKeys) storedLengths.delete(cacheKey);
  }

  async function writeEntry(cacheKey: string): Promise<void> {
    const response = responses.get(cacheKey);
    if (!response) return;
    const text = serializeEntry(response);
    if (text.length > MAX_ENTRY_LENGTH) return removeResponse(cacheKey);
    await storage.setItem(keyPrefix + cacheKey, text);
    storedLengths.set(cacheKey, text.length);
  }

  return {
    async load() {
      await Promise.allSettled((await listKeys(storage, keyPrefix)).map(loadEntry));
    },
    getData: (cacheKey) => responses.get(cacheKey)?.data,
    setResponse(cacheKey, response) {
      responses.set(cacheKey, response);
      changedKeys.add(cacheKey);
    },
    removeResponse,
    async save() {
      for (const cacheKey of changedKeys) {
        changedKeys.delete(cacheKey);
        await writeEntry(cacheKey);
      }
      evictOldestResponses(MAX_TOTAL_LENGTH);
      await deleteRemovedEntries();
    },
    async removeInessentialResponses() {
      evictOldestResponses(0);
      await deleteRemovedEntries();
    },
  };
}
