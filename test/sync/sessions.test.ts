import { setImmediate } from 'node:timers/promises';

import { api } from '@/store/api';
import { signOut } from '@/store/session';
import { endSession } from '@/store/slices/sessionSlice';

import { buildStopFields } from '../draftFixtures';
import { sumLengths } from '../memoryStorage';
import { Account } from './support/Account';
import { Phone } from './support/Phone';

let account;
let phone;

beforeEach(async () => {
  account = await Account.create();
  phone = await Phone.create(account);
});

describe('a 401', () => {
  let draftId;

  beforeEach(async () => {
    draftId = phone.createDraft('Ama');
    await phone.expireSession();
    await phone.syncDraft(draftId);
  });

  it('signs the vendor out', () => {
    expect(phone.state.session).toMatchObject({ credentials: null, endReason: 'expired' });
  });

  it('keeps an unsynced draft for the next sign-in', async () => {
    await phone.relaunch();
    await phone.signIn(account);

    await phone.syncDraft(draftId);

    expect(await account.listRecipientNames()).toEqual([['Ama']]);
  });

  it('does not show the draft to another account', async () => {
    await phone.signIn(await Account.create());

    expect(phone.drafts).toEqual([]);
  });
});

describe('a submit that is queued when the session ends', () => {
  it('is not sent in the next session', async () => {
    const draftId = phone.createDraft('Ama');
    const heldRequest = phone.network.holdOnce(/POST/);
    void phone.syncDraft(draftId);
    const submit = phone.submitDraft(draftId);
    const releaseRequest = await heldRequest;
    phone.dispatch(endSession('expired'));
    await phone.signIn(account);

    releaseRequest('none');
    await submit;
    await phone.syncDraft(draftId);

    expect(await account.listBatches()).toMatchObject([{ status: 'draft' }]);
  });
});

describe('signing out', () => {
  it("deletes the vendor's data from the phone", async () => {
    await phone.createSyncedDraft('Ama');
    await phone.dispatch(api.endpoints.getVendor.initiate());

    phone.dispatch(signOut());
    await setImmediate();

    expect(phone.storage.entries.size).toBe(0);
  });

  it('discards the response to a request of the old session', async () => {
    const request = phone.dispatch(api.endpoints.getVendor.initiate());

    phone.dispatch(signOut());
    await request;

    expect(api.endpoints.getVendor.select()(phone.state).data).toBeUndefined();
  });
});

describe('saved responses', () => {
  it('fill the cache after a relaunch before the server answers', async () => {
    const { data: vendor } = await phone.dispatch(api.endpoints.getVendor.initiate());
    await phone.relaunch();

    phone.dispatch(api.endpoints.getVendor.initiate());

    expect(api.endpoints.getVendor.select()(phone.state).data).toEqual(vendor);
  });

  it('stay when the request fails', async () => {
    const { data: vendor } = await phone.dispatch(api.endpoints.getVendor.initiate());
    await phone.relaunch();
    phone.network.chooseFault = () => 'drop_request';

    const { data } = await phone.dispatch(api.endpoints.getVendor.initiate());

    expect(data).toEqual(vendor);
  });

  it('are replaced, not extended, by the first page of a paged list', async () => {
    await phone.dispatch(api.endpoints.listBatchPages.initiate({}));
    await phone.createSyncedDraft('Ama');
    await phone.relaunch();

    const { data } = await phone.dispatch(api.endpoints.listBatchPages.initiate({}));

    expect(data.pages).toMatchObject([{ items: [{ stopCount: 1 }] }]);
  });
});

describe('a full storage', () => {
  async function fillStorage() {
    await setImmediate();
    phone.storage.capacity = sumLengths(phone.storage.entries.values());
  }

  it('is reported', async () => {
    await fillStorage();

    phone.createDraft('Ama');
    await setImmediate();

    expect(phone.state.drafts.hasStorageError).toBe(true);
  });

  it('does not keep a draft from the server', async () => {
    await fillStorage();

    await phone.createSyncedDraft('Ama');

    expect(await account.listRecipientNames()).toEqual([['Ama']]);
  });

  it('keeps the drafts that were stored before', async () => {
    phone.createDraft('Ama');
    await fillStorage();
    phone.createDraft('Kofi');

    await phone.relaunch();

    expect(phone.drafts).toMatchObject([{ stops: [buildStopFields({ recipientName: 'Ama' })] }]);
  });

  it('makes room for a draft by removing saved responses', async () => {
    await phone.createSyncedDraft('Ama', 'Kofi', 'Yaw', 'Efua');
    const [{ id }] = await account.listBatches();
    await phone.dispatch(api.endpoints.listStops.initiate({ id }));
    await fillStorage();

    phone.createDraft('Abena');
    await phone.relaunch();

    expect(phone.drafts).toHaveLength(2);
  });
});
