import { draftActions } from '@/store/slices/drafts';

import { OUTSIDE_ZONES } from '../draftFixtures';
import { Account } from './support/Account';
import { Phone } from './support/Phone';

let account;
let phone;

beforeEach(async () => {
  account = await Account.create();
  phone = await Phone.create(account);
});

describe('deleting a draft', () => {
  it('deletes it on the server after a relaunch', async () => {
    const draftId = await phone.createSyncedDraft('Ama');
    phone.deleteDraft(draftId);

    await phone.relaunch();
    await phone.syncDraft(draftId);

    expect(await account.listBatches()).toEqual([]);
  });

  it('is not undone by a create request that arrives late', async () => {
    const draftId = phone.createDraft('Ama');
    phone.network.failOnce(/batches/, 'delay_request');
    await phone.syncDraft(draftId);
    phone.deleteDraft(draftId);
    await phone.syncDraft(draftId);

    await phone.network.deliverDelayed();

    expect(await account.listBatches()).toEqual([]);
  });

  it('is not undone by a late create request that followed a refusal', async () => {
    const draftId = phone.createDraft('Ama');
    phone.addStop(draftId, 'Fuseini', OUTSIDE_ZONES);
    await phone.syncDraft(draftId);
    phone.dispatch(draftActions.removeStops({ draftId, stopIds: [phone.drafts[0].stops[1].id] }));
    phone.network.failOnce(/batches/, 'delay_request');
    await phone.syncDraft(draftId);
    phone.deleteDraft(draftId);
    await phone.syncDraft(draftId);

    await phone.network.deliverDelayed();

    expect(await account.listBatches()).toEqual([]);
  });

  it('does not take its own unanswered save for the edit of another phone', async () => {
    const draftId = await phone.createSyncedDraft('Ama');
    phone.addStop(draftId, 'Kofi');
    phone.network.failOnce(/PUT/, 'drop_response');
    await phone.syncDraft(draftId);
    phone.deleteDraft(draftId);

    await phone.syncDraft(draftId);

    expect(await account.listBatches()).toEqual([]);
  });

  it('works for a suspended vendor with a refused save', async () => {
    const draftId = await phone.createSyncedDraft('Ama');
    await account.setApproval('suspended');
    phone.addStop(draftId, 'Kofi');
    await phone.syncDraft(draftId);
    phone.deleteDraft(draftId);

    await phone.syncDraft(draftId);

    expect(await account.listBatches()).toEqual([]);
  });
});
