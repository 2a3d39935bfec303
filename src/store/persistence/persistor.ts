import type { KeyValueStorage } from '@/services/types';
import { createTaskQueue } from '@/utils/taskQueue';

import type { DraftsState } from '../slices/drafts/types';
import type { Preferences } from '../slices/preferencesSlice';
import type { SessionEndReason } from '../slices/sessionSlice';
import { createDraftStorage, type DraftStorage } from './draftStorage';
import {
  getVendorKeyPrefix,
  listKeys,
  parseEntry,
  PREFERENCES_KEY,
  removeKeys,
  serializeEntry,
} from './entries';
import {
  createResponseStorage,
  getResponseKeyPrefix,
  type ResponseStorage,
} from './responseStorage';

interface OpenVendor {
  vendorId: string;
  drafts: DraftStorage;
  responses: ResponseStorage;
  latestDrafts: DraftsState;
}

/** Owns the phone's storage. Its operations run one at a time, in the order of the calls. */
export interface Persistor {
  loadPreferences(): Promise<Partial<Preferences>>;
  savePreferences(preferences: Preferences): Promise<void>;
  openVendor(vendorId: string): Promise<DraftsState>;
  /** Deletes the saved responses, and after `signed_out` the drafts too. */
  closeVendor(reason: SessionEndReason): Promise<void>;
  /** Resolves to false when the storage refuses the write. */
  saveDrafts(drafts: DraftsState): Promise<boolean>;
  getResponses(): ResponseStorage | undefined;
  saveResponses(): Promise<void>;
}

export function createPersistor(storage: KeyValueStorage): Persistor {
  const enqueue = createTaskQueue();
  let openVendor: OpenVendor | undefined;

  async function writeDrafts(vendor: OpenVendor): Promise<void> {
    try {
      await vendor.drafts.save(vendor.latestDrafts);
    } catch {
      // Responses can be fetched again and drafts cannot, so responses give up their space.
      await vendor.responses.removeInessentialResponses();
      await vendor.drafts.save(vendor.latestDrafts);
    }
  }

  return {
    loadPreferences: () =>
      enqueue(async () => parseEntry<Preferences>(await storage.getItem(PREFERENCES_KEY)) ?? {}),

    savePreferences: (preferences) =>
      enqueue(() => storage.setItem(PREFERENCES_KEY, serializeEntry(preferences))),

    openVendor: (vendorId) =>
      enqueue(async () => {
        const drafts = createDraftStorage(storage, vendorId);
        const responses = createResponseStorage(storage, vendorId);
        const [latestDrafts] = await Promise.all([drafts.load(), responses.load()]);
        openVendor = { vendorId, drafts, responses, latestDrafts };
        return latestDrafts;
      }),

    async closeVendor(reason) {
      if (!openVendor) return;
      const getPrefix = reason === 'signed_out' ? getVendorKeyPrefix : getResponseKeyPrefix;
      const prefix = getPrefix(openVendor.vendorId);
      openVendor = undefined;
      await enqueue(async () => removeKeys(storage, await listKeys(storage, prefix)));
    },

    async saveDrafts(drafts) {
      const vendor = openVendor;
      if (!vendor) return false;
      // A queued write takes the latest state, so a burst of edits is written once.
      vendor.latestDrafts = drafts;
      try {
        await enqueue(() => writeDrafts(vendor));
        return true;
      } catch {
        return false;
      }
    },

    getResponses: () => openVendor?.responses,

    async saveResponses() {
      const vendor = openVendor;
      if (vendor) await enqueue(() => vendor.responses.save());
    },
  };
}
