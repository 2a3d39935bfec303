import type { KeyValueStorage } from '@/services/types';

/** The format of every stored entry. Changing a format needs a new version and a migration. */
const SCHEMA_VERSION = 1;

export const PREFERENCES_KEY = 'soma:preferences';

export function getVendorKeyPrefix(vendorId: string): string {
  return `soma:vendor:${vendorId}:`;
}

export function serializeEntry(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

/** Returns undefined when `text` is missing or damaged. */
export function parseEntry<Value>(text: string | null): Value | undefined {
  try {
    const entry = JSON.parse(text ?? '') as { schemaVersion: number; value: Value };
    return entry.schemaVersion === SCHEMA_VERSION ? entry.value : undefined;
  } catch {
    return undefined;
  }
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty list.
  if (keys.length > 0) await storage.multiRemove(keys);
}
