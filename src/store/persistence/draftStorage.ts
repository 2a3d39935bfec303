import type { KeyValueStorage } from '@/services/types';
import { createId } from '@/utils/createId';

import { isBlankDraft } from '../slices/drafts/draft';
import type { Draft, DraftNotice, DraftsState, StopForms } from '../slices/drafts/types';
import type { Chunk } from './chunks';
import { decodeDraft, encodeDraft, isDraftRecord, type DraftRecord } from './draftRecord';
import { getVendorKeyPrefix, listKeys, parseEntry, removeKeys, serializeEntry } from './entries';

export interface DraftStorage {
  load(): Promise<DraftsState>;
  /** Writes what differs from the last successful `load` or `save`. */
  save(state: DraftsState): Promise<void>;
}

/** An entry, and the object in the store that it was made from. */
interface StoredEntry {
  source: object;
  chunks: Chunk[];
}

interface LoadedEntries {
  valuesByName: Map<string, object>;
  damagedNames: string[];
  hasReadError: boolean;
}

const RECORD_PREFIX = 'record:';
const FORMS_PREFIX = 'forms:';
const CHUNK_PREFIX = 'chunk:';
const NOTICES_NAME = 'notices';

function hasExpectedShape(name: string, value: object): boolean {
  if (name.startsWith(RECORD_PREFIX)) return isDraftRecord(value);
  return name.startsWith(FORMS_PREFIX) || Array.isArray(value);
}

/**
 * Stores one vendor's drafts. A save writes new chunks, then the entries that name them, and only
 * then removes what is obsolete, so that the app can be killed at any step.
 */
export function createDraftStorage(storage: KeyValueStorage, vendorId: string): DraftStorage {
  const keyPrefix = `${getVendorKeyPrefix(vendorId)}drafts:`;
  let storedEntries = new Map<string, StoredEntry>();
  /** The entries that `save` may remove. One that could not be read is never among them. */
  const removableNames = new Set<string>();

  async function readEntries(): Promise<LoadedEntries> {
    const loaded: LoadedEntries = {
      valuesByName: new Map(),
      damagedNames: [],
      hasReadError: false,
    };
    async function readEntry(key: string): Promise<void> {
      const name = key.slice(keyPrefix.length);
      try {
        const value = parseEntry<object>(await storage.getItem(key));
        if (value && hasExpectedShape(name, value)) loaded.valuesByName.set(name, value);
        else loaded.damagedNames.push(name);
      } catch {
        loaded.hasReadError = true;
      }
    }
    await Promise.all((await listKeys(storage, keyPrefix)).map(readEntry));
    return loaded;
  }

  async function loadDrafts(): Promise<DraftsState> {
    const { valuesByName, damagedNames, hasReadError } = await readEntries();
    const chunksById = new Map<string, Chunk>();
    for (const [name, value] of valuesByName) {
      const id = name.slice(CHUNK_PREFIX.length);
      if (name.startsWith(CHUNK_PREFIX)) chunksById.set(id, { id, items: value as object[] });
    }

    const byId: Record<string, Draft> = {};
    const stopFormsByDraftId: Record<string, StopForms> = {};
    let isDamaged = hasReadError || damagedNames.length > 0;
    for (const [name, value] of valuesByName) {
      if (!name.startsWith(RECORD_PREFIX)) continue;
      const decoded = decodeDraft(value as DraftRecord, chunksById);
      const { draft } = decoded;
      const stopForms = valuesByName.get(FORMS_PREFIX + draft.id) as StopForms | undefined;
      isDamaged ||= decoded.isDamaged;
      // A read error may pass, so a draft that it affects waits untouched for the next launch.
      if ((decoded.isDamaged && hasReadError) || isBlankDraft(draft, stopForms)) continue;
      byId[draft.id] = draft;
      if (stopForms) stopFormsByDraftId[draft.id] = stopForms;
      if (!decoded.isDamaged) storedEntries.set(name, { source: draft, chunks: decoded.chunks });
      removableNames.add(name);
      if (stopForms) removableNames.add(FORMS_PREFIX + draft.id);
    }
    if (!hasReadError) {
      for (const name of [...valuesByName.keys(), ...damagedNames]) removableNames.add(name);
    }

    const notices = (valuesByName.get(NOTICES_NAME) ?? []) as DraftNotice[];
    if (isDamaged && !notices.some(({ kind }) => kind === 'damaged')) {
      notices.push({ id: createId(), kind: 'damaged' });
    }
    return { byId, stopFormsByDraftId, notices, hasStorageError: false };
  }

  async function writeEntries(valuesByName: Map<string, unknown>): Promise<void> {
    if (valuesByName.size === 0) return;
    for (const name of valuesByName.keys()) removableNames.add(name);
    await storage.multiSet(
      [...valuesByName].map(([name, value]) => [keyPrefix + name, serializeEntry(value)]),
    );
  }

  async function saveDrafts(state: DraftsState): Promise<void> {
    const entries = new Map<string, StoredEntry>();
    const newChunks = new Map<string, unknown>();
    const changedValues = new Map<string, unknown>();

    // Newest first: when stops move to a new draft, the copy is written before the removal.
    for (const draft of Object.values(state.byId).reverse()) {
      const name = RECORD_PREFIX + draft.id;
      const stored = storedEntries.get(name);
      if (stored?.source === draft) {
        entries.set(name, stored);
        continue;
      }
      const { record, chunks } = encodeDraft(draft, stored?.chunks ?? []);
      entries.set(name, { source: draft, chunks });
      changedValues.set(name, record);
      for (const chunk of chunks) {
        if (!stored?.chunks.includes(chunk)) newChunks.set(CHUNK_PREFIX + chunk.id, chunk.items);
      }
    }

    function addPlainEntry(name: string, value: object): void {
      entries.set(name, { source: value, chunks: [] });
      if (storedEntries.get(name)?.source !== value) changedValues.set(name, value);
    }
    for (const [draftId, stopForms] of Object.entries(state.stopFormsByDraftId)) {
      addPlainEntry(FORMS_PREFIX + draftId, stopForms);
    }
    addPlainEntry(NOTICES_NAME, state.notices);

    await writeEntries(newChunks);
    await writeEntries(changedValues);
    storedEntries = entries;
    await removeObsoleteEntries();
  }

  async function removeObsoleteEntries(): Promise<void> {
    const usedChunks = [...storedEntries.values()].flatMap(({ chunks }) => chunks);
    const usedNames = new Set(usedChunks.map(({ id }) => CHUNK_PREFIX + id));
    const obsoleteNames = [...removableNames].filter(
      (name) => !storedEntries.has(name) && !usedNames.has(name),
    );
    // Records go first, since a record without its chunks would look damaged.
    const isRecord = (name: string): boolean => name.startsWith(RECORD_PREFIX);
    for (const names of [obsoleteNames.filter(isRecord), obsoleteNames]) {
      await removeKeys(
        storage,
        names.map((name) => keyPrefix + name),
      );
    }
    for (const name of obsoleteNames) removableNames.delete(name);
  }

  return { load: loadDrafts, save: saveDrafts };
}
