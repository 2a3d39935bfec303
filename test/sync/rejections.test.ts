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

  it('is submitted when the stop was removed before the refusal arrived', async () => {
    const draftId = phone.createDraft('Ama');
    phone.addStop(draftId, 'Fuseini', OUTSIDE_ZONES);
    phone.network.failOnce(/batches/, 'drop_request');
    await phone.syncDraft(draftId);
    phone.dispatch(draftActions.removeStops({ draftId, stopIds: [phone.drafts[0].stops[1].id] }));

    expect((await phone.submitDraft(draftId)).status).toBe('submitted');
  });
});

describe('a draft whose submit was refused after a city change', () => {
  let draftId;

  beforeEach(async () => {
    draftId = await phone.createSyncedDraft('Ama');
    await account.setCity('Kumasi');
    await phone.submitDraft(draftId);
  });

  it('keeps the reason while it is outside the zones', async () => {
    await phone.refreshDraft(draftId);

    expect(phone.drafts[0].rejection).toMatchObject({ code: 'outside_service_area' });
  });

  it('loses the reason without an edit once it is inside the zones again', async () => {
    await account.setCity('Accra');

    await phone.refreshDraft(draftId);

    expect(phone.drafts[0].rejection).toBeNull();
  });

  it("does not overwrite another phone's edit when it is checked again", async () => {
    await account.setCity('Accra');
    const otherPhone = await Phone.create(account);
    const otherDraftId = await otherPhone.openServerDraft((await account.listBatches())[0]);
    otherPhone.addStop(otherDraftId, 'Kofi');
    await otherPhone.syncDraft(otherDraftId);

    await phone.refreshDraft(draftId);
    await phone.refreshDraft(draftId);

    expect(await account.listRecipientNames()).toEqual([['Ama', 'Kofi']]);
  });
});
