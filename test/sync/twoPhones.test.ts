import { draftActions, selectStopForms } from '@/store/slices/drafts';

import { HALF_TYPED_STOP } from '../draftFixtures';
import { Account } from './support/Account';
import { Phone } from './support/Phone';

let account;
let phone;
let otherPhone;
let draftId;
let otherDraftId;

beforeEach(async () => {
  account = await Account.create();
  [phone, otherPhone] = await Promise.all([Phone.create(account), Phone.create(account)]);
  draftId = await phone.createSyncedDraft('Ama');
  const [batch] = await account.listBatches();
  otherDraftId = await otherPhone.openServerDraft(batch);
});

const changeOnOtherPhone = {
  async changed() {
    otherPhone.addStop(otherDraftId, 'Kofi');
    await otherPhone.syncDraft(otherDraftId);
  },
  async submitted() {
    await otherPhone.submitDraft(otherDraftId);
  },
  async deleted() {
    otherPhone.deleteDraft(otherDraftId);
    await otherPhone.syncDraft(otherDraftId);
  },
};

describe('a draft with unsynced edits', () => {
  it.each([
    [
      'changed',
      [
        ['Ama', 'Kofi'],
        ['Ama', 'Yaw'],
      ],
    ],
    ['submitted', [['Ama'], ['Ama', 'Yaw']]],
    ['deleted', [['Ama', 'Yaw']]],
  ])('becomes a new batch when the original was %s', async (change, expectedNames) => {
    await changeOnOtherPhone[change]();
    phone.addStop(draftId, 'Yaw');

    await phone.syncDraft(draftId);
    await phone.syncDraft(draftId);

    expect(await account.listRecipientNames()).toEqual(expectedNames);
  });

  it.each(['changed', 'submitted', 'deleted'])(
    'gets a notice that the original was %s',
    async (change) => {
      await changeOnOtherPhone[change]();
      phone.addStop(draftId, 'Yaw');

      await phone.syncDraft(draftId);

      expect(phone.state.drafts.notices).toMatchObject([{ kind: change, keptDraftId: draftId }]);
    },
  );

  it('becomes one new batch when the read after the conflict fails', async () => {
    await changeOnOtherPhone.deleted();
    phone.addStop(draftId, 'Yaw');
    phone.network.failOnce(/GET/, 'drop_request');
    await phone.syncDraft(draftId);

    await phone.syncDraft(draftId);
    await phone.syncDraft(draftId);

    expect(await account.listRecipientNames()).toEqual([['Ama', 'Yaw']]);
  });

  it('is not submitted as a copy when the conflict is found after the tap', async () => {
    await changeOnOtherPhone.submitted();
    phone.addStop(draftId, 'Yaw');
    void phone.syncDraft(draftId);

    expect((await phone.submitDraft(draftId)).status).toBe('conflict');
  });
});

describe('a draft without unsynced edits', () => {
  it("takes over the other phone's edits", async () => {
    await changeOnOtherPhone.changed();

    await phone.refreshDraft(draftId);

    expect(phone.drafts[0].stops).toMatchObject([
      { recipientName: 'Ama' },
      { recipientName: 'Kofi' },
    ]);
  });

  it.each(['submitted', 'deleted'])('leaves the phone when the original was %s', async (change) => {
    await changeOnOtherPhone[change]();

    await phone.refreshDraft(draftId);

    expect(phone.drafts).toEqual([]);
  });

  it('is not submitted with stops that the vendor has not seen', async () => {
    await changeOnOtherPhone.changed();

    expect((await phone.submitDraft(draftId)).status).toBe('conflict');
    expect(await account.listBatches()).toMatchObject([{ status: 'draft' }]);
  });

  it('is not submitted with content that a refresh fetched after the tap', async () => {
    otherPhone.dispatch(draftActions.setNote({ draftId: otherDraftId, note: 'Go tomorrow' }));
    await otherPhone.syncDraft(otherDraftId);
    void phone.refreshDraft(draftId);

    await phone.submitDraft(draftId);

    expect(await account.listBatches()).toMatchObject([{ status: 'draft' }]);
  });

  it('gets a notice when a refresh changes it after the tap on Submit', async () => {
    await changeOnOtherPhone.changed();
    void phone.refreshDraft(draftId);

    await phone.submitDraft(draftId);

    expect(phone.state.drafts.notices).toMatchObject([{ kind: 'changed', keptDraftId: null }]);
  });

  it('does not count as submitted when the original was submitted and then cancelled', async () => {
    await changeOnOtherPhone.submitted();
    await account.cancelBatch((await account.listBatches())[0]);

    expect((await phone.submitDraft(draftId)).status).toBe('conflict');
  });

  it.each(['submitted', 'deleted'])(
    'keeps the half-typed edit of a stop when the original was %s',
    async (change) => {
      const stopId = phone.drafts[0].stops[0].id;
      phone.typeInStopForm(draftId, stopId);
      await changeOnOtherPhone[change]();

      await phone.refreshDraft(draftId);

      expect(selectStopForms(phone.state, draftId)).toEqual({ [stopId]: HALF_TYPED_STOP });
    },
  );

  it('keeps a stop that has a half-typed edit when the other phone removed it', async () => {
    phone.typeInStopForm(draftId, phone.drafts[0].stops[0].id);
    const stopIds = [otherPhone.drafts[0].stops[0].id];
    otherPhone.dispatch(draftActions.removeStops({ draftId: otherDraftId, stopIds }));
    await otherPhone.syncDraft(otherDraftId);

    await phone.refreshDraft(draftId);

    expect(phone.drafts[0].stops).toMatchObject([{ recipientName: 'Ama' }]);
  });
});

describe('deleting a draft', () => {
  it('keeps the stops that the other phone added meanwhile', async () => {
    phone.deleteDraft(draftId);
    await changeOnOtherPhone.changed();

    await phone.syncDraft(draftId);

    expect(await account.listRecipientNames()).toEqual([['Ama', 'Kofi']]);
  });

  it.each(['changed', 'submitted'])('gets a notice that the original was %s', async (change) => {
    await changeOnOtherPhone[change]();
    phone.deleteDraft(draftId);

    await phone.syncDraft(draftId);

    expect(phone.state.drafts.notices).toMatchObject([{ kind: change, keptDraftId: null }]);
  });

  it('gets a notice when a save that is in progress meets the conflict', async () => {
    await changeOnOtherPhone.submitted();
    phone.addStop(draftId, 'Yaw');
    const heldRequest = phone.network.holdOnce(/PUT/);
    const sync = phone.syncDraft(draftId);
    const releaseRequest = await heldRequest;
    phone.deleteDraft(draftId);

    releaseRequest('none');
    await sync;

    expect(phone.state.drafts.notices).toMatchObject([{ kind: 'submitted', keptDraftId: null }]);
  });

  it('gets no notice when the other phone deleted it too', async () => {
    await changeOnOtherPhone.deleted();
    phone.deleteDraft(draftId);

    await phone.syncDraft(draftId);

    expect(phone.state.drafts).toMatchObject({ byId: {}, notices: [] });
  });
});
