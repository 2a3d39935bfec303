import { draftActions } from '@/store/slices/drafts';
import { discardDraftIfBlank } from '@/store/sync';
import { startBackgroundSync } from '@/store/sync/backgroundSync';

import { Account } from './support/Account';
import { Phone } from './support/Phone';
import { waitUntil } from './support/waitUntil';

const OUTSIDE_ZONES = { lat: 9.4, lng: -0.85 };

let account;
let phone;

beforeEach(async () => {
  account = await Account.create();
  phone = await Phone.create(account);
});

describe('saving a draft', () => {
  it('sends the stops in their order', async () => {
    const draftId = await phone.createSyncedDraft('Ama', 'Kofi', 'Yaw');
    phone.dispatch(draftActions.moveStop({ draftId, fromIndex: 2, toIndex: 0 }));

    await phone.syncDraft(draftId);

    expect(await account.listRecipientNames()).toEqual([['Yaw', 'Ama', 'Kofi']]);
  });

  it('does not send a blank draft', async () => {
    await phone.syncDraft(phone.createDraft());

    expect(phone.network.requestLines).toEqual([]);
  });

  it('discards a blank draft that the vendor leaves', () => {
    phone.dispatch(discardDraftIfBlank(phone.createDraft()));

    expect(phone.state.drafts.byId).toEqual({});
  });

  it('sends a blank draft after "Save draft"', async () => {
    const draftId = phone.createDraft();
    phone.dispatch(draftActions.keepDraft({ draftId }));

    await phone.syncDraft(draftId);

    expect(await account.listRecipientNames()).toEqual([[]]);
  });

  it.each([
    ['create', () => phone.createDraft('Ama')],
    [
      'save',
      async () => {
        const draftId = await phone.createSyncedDraft('Ama');
        phone.dispatch(draftActions.setNote({ draftId, note: 'Keep it upright' }));
        return draftId;
      },
    ],
  ])(
    'ends with one batch and no notice after the response to a %s is lost',
    async (_name, prepareDraft) => {
      const draftId = await prepareDraft();
      phone.network.failOnce(/batches/, 'drop_response');
      await phone.syncDraft(draftId);
      phone.addStop(draftId, 'Kofi');

      await phone.relaunch();
      await phone.syncDraft(draftId);

      expect(await account.listRecipientNames()).toEqual([['Ama', 'Kofi']]);
      expect(phone.state.drafts.notices).toEqual([]);
    },
  );
});

describe('the background sync', () => {
  it('sends a burst of edits as one request', async () => {
    const stopSync = startBackgroundSync(phone.store);
    const draftId = phone.createDraft('Ama');
    phone.addStop(draftId, 'Kofi');

    await waitUntil(() => phone.drafts[0].reference !== null).finally(stopSync);

    expect(phone.network.requestLines.filter((line) => !line.startsWith('GET'))).toEqual([
      'POST /batches',
    ]);
  });

  it('retries a request that failed', async () => {
    phone.network.failOnce(/batches/, 'drop_request');
    const stopSync = startBackgroundSync(phone.store);
    phone.createDraft('Ama');

    await waitUntil(() => phone.drafts[0].reference !== null).finally(stopSync);

    expect(await account.listRecipientNames()).toEqual([['Ama']]);
  });
});

describe('a refused draft', () => {
  async function createRefusedDraft() {
    const draftId = phone.createDraft('Ama');
    phone.addStop(draftId, 'Fuseini', OUTSIDE_ZONES);
    await phone.syncDraft(draftId);
    return phone.drafts[0];
  }

  it('stays on the phone with the reason and the stop concerned', async () => {
    const draft = await createRefusedDraft();

    expect(draft.rejection).toMatchObject({
      code: 'outside_service_area',
      stopIds: [draft.stops[1].id],
    });
  });

  it('is saved once the stop is removed', async () => {
    const draft = await createRefusedDraft();
    phone.dispatch(
      draftActions.removeStops({ draftId: draft.id, stopIds: draft.rejection.stopIds }),
    );

    await phone.syncDraft(draft.id);

    expect(await account.listRecipientNames()).toEqual([['Ama']]);
    expect(phone.drafts[0].rejection).toBeNull();
  });

  it('is not duplicated when a suspension follows a lost response', async () => {
    const draftId = phone.createDraft('Ama');
    phone.network.failOnce(/batches/, 'drop_response');
    await phone.syncDraft(draftId);
    phone.addStop(draftId, 'Kofi');
    await account.setApproval('suspended');
    await phone.syncDraft(draftId);

    await account.setApproval('approved');
    await phone.syncDraft(draftId);

    expect(await account.listRecipientNames()).toEqual([['Ama', 'Kofi']]);
  });
});

describe('deleting a draft', () => {
  it('deletes it on the server after a relaunch', async () => {
    const draftId = await phone.createSyncedDraft('Ama');
    phone.dispatch(draftActions.deleteDraft({ draftId }));

    await phone.relaunch();
    await phone.syncDraft(draftId);

    expect(await account.listBatches()).toEqual([]);
  });

  it('is not undone by a create request that arrives late', async () => {
    const draftId = phone.createDraft('Ama');
    phone.network.failOnce(/batches/, 'delay_request');
    await phone.syncDraft(draftId);
    phone.dispatch(draftActions.deleteDraft({ draftId }));
    await phone.syncDraft(draftId);

    await phone.network.deliverDelayed();

    expect(await account.listBatches()).toEqual([]);
  });
});
