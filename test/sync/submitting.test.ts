import { api } from '@/store/api';
import { selectStopForms } from '@/store/slices/drafts';
import { submitDraft } from '@/store/sync';

import { HALF_TYPED_STOP } from '../draftFixtures';
import { Account } from './support/Account';
import { Phone } from './support/Phone';

let account;
let phone;
let draftId;

beforeEach(async () => {
  account = await Account.create();
  phone = await Phone.create(account);
  draftId = await phone.createSyncedDraft('Ama');
});

describe('submitting a draft', () => {
  it('sends the latest edits first', async () => {
    phone.addStop(draftId, 'Kofi');

    await phone.submitDraft(draftId);

    expect(await account.listBatches()).toMatchObject([{ status: 'submitted', stopCount: 2 }]);
  });

  it('removes the draft from the phone', async () => {
    await phone.submitDraft(draftId);

    expect(phone.drafts).toEqual([]);
  });

  it('moves an unfinished stop to a new draft', async () => {
    phone.typeInStopForm(draftId);

    const { remainderDraftId } = await phone.submitDraft(draftId);

    expect(selectStopForms(phone.state, remainderDraftId)).toEqual({ new: HALF_TYPED_STOP });
  });

  it('moves an unfinished stop only once when the app is killed between two writes', async () => {
    phone.typeInStopForm(draftId);
    const heldRequest = phone.network.holdOnce(/submit/);
    const submit = phone.submitDraft(draftId);
    const releaseRequest = await heldRequest;
    phone.storage.multiRemove = () => new Promise(() => {});
    releaseRequest('none');
    await submit;

    await phone.relaunch();
    await phone.syncDraft(draftId);

    expect(phone.drafts).toHaveLength(1);
  });

  it("returns the server's total when it differs from the expected one", async () => {
    const [batch] = await account.listBatches();

    const outcome = await phone.dispatch(submitDraft(draftId, batch.totalCost - 1));

    expect(outcome).toEqual({ status: 'price_changed', totalCost: batch.totalCost });
  });

  it("caches the server's tariff when the price has changed", async () => {
    const [{ cityId, tariff }] = await account.listBatches();

    await phone.dispatch(submitDraft(draftId, 1));

    expect(api.endpoints.getTariff.select({ cityId })(phone.state).data).toMatchObject(tariff);
  });
});

describe('an unanswered submit', () => {
  it('succeeds when only the response was lost', async () => {
    phone.network.failOnce(/submit/, 'drop_response');

    expect((await phone.submitDraft(draftId)).status).toBe('submitted');
  });

  it('fails and unlocks the draft when the request was lost', async () => {
    phone.network.failOnce(/submit/, 'drop_request');

    expect((await phone.submitDraft(draftId)).status).toBe('failed');
    expect(phone.drafts[0].pendingSubmit).toBeNull();
  });

  it('keeps the draft locked while the batch cannot be read', async () => {
    phone.network.chooseFault = () => 'drop_response';

    await phone.submitDraft(draftId);

    expect(phone.drafts[0].pendingSubmit).not.toBeNull();
  });

  it('is confirmed without a notice after a relaunch', async () => {
    phone.network.chooseFault = () => 'drop_response';
    await phone.submitDraft(draftId);

    await phone.relaunch();

    expect((await phone.syncDraft(draftId)).status).toBe('submitted');
    expect(phone.state.drafts.notices).toEqual([]);
  });

  it('succeeds on a second try when the first request arrived late', async () => {
    phone.network.failOnce(/submit/, 'delay_request');
    await phone.submitDraft(draftId);
    await phone.network.deliverDelayed();

    expect((await phone.submitDraft(draftId)).status).toBe('submitted');
  });
});
