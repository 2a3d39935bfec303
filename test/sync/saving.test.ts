import { draftActions } from '@/store/slices/drafts';
import { discardDraftIfBlank } from '@/store/sync';

import { Account } from './support/Account';
import { Phone } from './support/Phone';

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
