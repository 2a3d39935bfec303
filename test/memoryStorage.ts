import type { KeyValueStorage } from '@/services/types';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** A write that would take the total past this many characters is refused. */
  capacity: number;
  writtenLength: number;
}

export function createMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): MemoryStorage {
  const storage: MemoryStorage = {
    entries: new Map(initialEntries),
    capacity: Infinity,
    writtenLength: 0,
    getAllKeys: async () => [...storage.entries.keys()],
    getItem: async (key) => storage.entries.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(entries) {
      const nextEntries = new Map([...storage.entries, ...entries]);
      if (sumLengths(nextEntries.values()) > storage.capacity) {
        throw new Error('database or disk is full');
      }
      storage.entries = nextEntries;
      storage.writtenLength += sumLengths(entries.map(([, value]) => value));
    },
    async multiRemove(keys) {
      for (const key of keys) storage.entries.delete(key);
    },
  };
  return storage;
}

export function sumLengths(texts: Iterable<string>): number {
  return [...texts].reduce((total, text) => total + text.length, 0);
}
