import { setTimeout } from 'node:timers/promises';

import { startBackgroundSync, SYNC_DEBOUNCE_MS } from '@/store/sync/backgroundSync';

import { Account } from './support/Account';
import { Phone } from './support/Phone';
import { waitUntil } from './support/waitUntil';

let account;
let phone;

beforeEach(async () => {
  account = await Account.create();
  phone = await Phone.create(account);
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

  it('queues no further attempts behind a request that hangs', async () => {
    const heldRequest = phone.network.holdOnce(/POST/);
    const stopSync = startBackgroundSync(phone.store);
    const draftId = phone.createDraft('Ama');
    const releaseRequest = await heldRequest;
    phone.addStop(draftId, 'Kofi');
    await setTimeout(2 * SYNC_DEBOUNCE_MS);
    stopSync();
    phone.network.chooseFault = () => 'drop_request';
    releaseRequest('drop_request');

    await phone.submitDraft(draftId);

    expect(phone.network.requestLines).toEqual(['POST /batches', 'POST /batches']);
  });

  it('sends an edit that was made during a request', async () => {
    const heldRequest = phone.network.holdOnce(/POST/);
    const stopSync = startBackgroundSync(phone.store);
    phone.createDraft('Ama');
    const releaseRequest = await heldRequest;
    phone.createDraft('Kofi');
    await setTimeout(2 * SYNC_DEBOUNCE_MS);
    releaseRequest('none');

    await waitUntil(() => phone.drafts.every(({ reference }) => reference)).finally(stopSync);

    expect((await account.listRecipientNames()).sort()).toEqual([['Ama'], ['Kofi']]);
  });
});
