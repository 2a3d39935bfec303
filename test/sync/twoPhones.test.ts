import { draftActions } from '@/store/slices/drafts';
import { openServerDraft, refreshDraft } from '@/store/sync';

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
  otherDraftId = await otherPhone.dispatch(openServerDraft(batch));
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
    otherPhone.dispatch(draftActions.deleteDraft({ draftId: otherDraftId }));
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
});

describe('a draft without unsynced edits', () => {
  it("takes over the other phone's edits", async () => {
    await changeOnOtherPhone.changed();

    await phone.dispatch(refreshDraft(draftId));

    expect(phone.drafts[0].stops).toMatchObject([
      { recipientName: 'Ama' },
      { recipientName: 'Kofi' },
    ]);
  });

  it.each(['submitted', 'deleted'])('leaves the phone when the original was %s', async (change) => {
    await changeOnOtherPhone[change]();

    await phone.dispatch(refreshDraft(draftId));

    expect(phone.drafts).toEqual([]);
  });

  it('is not submitted with stops that the vendor has not seen', async () => {
    await changeOnOtherPhone.changed();

    expect((await phone.submitDraft(draftId)).status).toBe('conflict');
    expect(await account.listBatches()).toMatchObject([{ status: 'draft' }]);
  });

  it('gets a notice when it is deleted after the other phone submitted it', async () => {
    await changeOnOtherPhone.submitted();
    phone.dispatch(draftActions.deleteDraft({ draftId }));

    await phone.syncDraft(draftId);

    expect(phone.state.drafts.notices).toMatchObject([{ kind: 'submitted', keptDraftId: null }]);
  });
});
