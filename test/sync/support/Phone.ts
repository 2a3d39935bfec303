import { setImmediate } from 'node:timers/promises';

import type { Credentials, FileService, Services } from '@/services/types';
import { api, type Batch } from '@/store/api';
import { createStore } from '@/store/createStore';
import { restoreSession, startSession } from '@/store/session';
import {
  calculateTotalCost,
  draftActions,
  NEW_STOP_FORM_KEY,
  selectListedDrafts,
  type Draft,
  type StopFields,
} from '@/store/slices/drafts';
import {
  openServerDraft,
  refreshDraft,
  submitDraft,
  syncDraft,
  type SyncOutcome,
} from '@/store/sync';
import type { AppDispatch, AppStore, RootState } from '@/store/types';

import { buildStopFields, HALF_TYPED_STOP, OSU_PICKUP } from '../../draftFixtures';
import { createMemoryStorage } from '../../memoryStorage';
import { callApi, type Account } from './Account';
import { FaultyNetwork } from './FaultyNetwork';

/** The sample tariff of Accra. */
const TARIFF = { baseFee: 10, perKmFee: 3, minFee: 15 };

const runningPhones = new Set<Phone>();

afterEach(() => runningPhones.forEach((phone) => phone.kill()));

/** The app's real store, with in-memory storage and a network of its own to the real server. */
export class Phone {
  store!: AppStore;
  network = new FaultyNetwork();
  storage = createMemoryStorage();
  private keychain: { credentials: Credentials | null } = { credentials: null };

  static async create(account: Account): Promise<Phone> {
    const phone = new Phone();
    await phone.launch();
    await phone.signIn(account);
    return phone;
  }

  get state(): RootState {
    return this.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get drafts(): Draft[] {
    return selectListedDrafts(this.state);
  }

  private async launch(): Promise<void> {
    const { keychain } = this;
    // The store uses no other service.
    const services: Partial<Services> = {
      apiUrl: await this.network.start(),
      keyValueStorage: this.storage,
      tokenStorage: {
        load: async () => keychain.credentials,
        save: async (credentials) => void (keychain.credentials = credentials),
        clear: async () => void (keychain.credentials = null),
      },
      files: { clearCaches: async () => {} } as FileService,
    };
    this.store = createStore(services as Services);
    runningPhones.add(this);
    await this.dispatch(restoreSession());
  }

  kill(): void {
    runningPhones.delete(this);
    this.network.stop();
    this.dispatch(api.util.resetApiState());
  }

  /** The killed app keeps the old storage and network, so it can affect neither of the new ones. */
  async relaunch(): Promise<void> {
    await setImmediate();
    this.storage = createMemoryStorage(this.storage.entries);
    this.keychain = { ...this.keychain };
    this.kill();
    this.network = new FaultyNetwork();
    await this.launch();
  }

  async signIn(account: Account): Promise<void> {
    await this.dispatch(startSession(await account.createSession()));
  }

  /** Ends the session on the server only, so that the next request gets a 401. */
  async expireSession(): Promise<void> {
    await callApi('POST /auth/logout', this.keychain.credentials?.token);
  }

  createDraft(...recipientNames: string[]): string {
    const stops = recipientNames.map((recipientName) => buildStopFields({ recipientName }));
    return this.dispatch(draftActions.createDraft({ pickup: OSU_PICKUP, stops })).payload.id;
  }

  async createSyncedDraft(...recipientNames: string[]): Promise<string> {
    const draftId = this.createDraft(...recipientNames);
    await this.syncDraft(draftId);
    return draftId;
  }

  addStop(draftId: string, recipientName: string, overrides?: Partial<StopFields>): void {
    const fields = buildStopFields({ recipientName, ...overrides });
    this.dispatch(draftActions.saveStop({ draftId, fields }));
  }

  deleteDraft(draftId: string): void {
    this.dispatch(draftActions.deleteDraft({ draftId }));
  }

  /** Leaves the Stop Form half-typed: the one that adds a stop, or the one that edits `stopId`. */
  typeInStopForm(draftId: string, stopId = NEW_STOP_FORM_KEY): void {
    this.dispatch(draftActions.setStopForm({ draftId, formKey: stopId, values: HALF_TYPED_STOP }));
  }

  openServerDraft(batch: Batch): Promise<string> {
    return this.dispatch(openServerDraft(batch));
  }

  refreshDraft(draftId: string): Promise<SyncOutcome> {
    return this.dispatch(refreshDraft(draftId));
  }

  syncDraft(draftId: string): Promise<SyncOutcome> {
    return this.dispatch(syncDraft(draftId));
  }

  submitDraft(draftId: string): Promise<SyncOutcome> {
    const draft = this.state.drafts.byId[draftId];
    return this.dispatch(submitDraft(draftId, draft ? calculateTotalCost(draft, TARIFF) : 0));
  }
}
