import { beforeEach, describe, expect, it } from 'vitest';
import { LEGON_POINT, TEMA_POINT } from '../support/cities.ts';
import {
  buildStopInput,
  createDraft,
  createSubmittedBatch,
  createVendor,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

/** Submits a one-stop batch a second after the previous one, and returns the stop's id. */
async function submitStop(overrides = {}, submitter = vendor) {
  server.clock.advance(1000);
  const stop = buildStopInput(overrides);
  await createSubmittedBatch(submitter, { stops: [stop] });
  return stop.id;
}

async function failStop(stopId, failureReason) {
  await server.pool.query(`UPDATE stops SET status = 'failed', failure_reason = $2 WHERE id = $1`, [
    stopId,
    failureReason,
  ]);
}

async function listRecipients() {
  return (await vendor.client.get('/recipients').expect(200)).body.items;
}

describe('GET /recipients', () => {
  it('leaves out drafts', async () => {
    await createDraft(vendor);

    expect(await listRecipients()).toEqual([]);
  });

  it("merges a phone number's stops into its latest details", async () => {
    await submitStop({ recipientPhone: '0240000301' });
    const details = {
      recipientName: 'Kofi A. Mensah',
      addressText: 'Community 1',
      ...TEMA_POINT,
      isLocationApproximate: true,
      instructions: 'Call first',
    };
    await submitStop(details);

    expect(await listRecipients()).toEqual([
      {
        ...details,
        recipientPhone: '+233240000301',
        deliveryCount: 2,
        lastUsedAt: server.clock.now().toISOString(),
      },
    ]);
  });

  it('keeps the 2,000 most recent, newest first', async () => {
    await submitStop({ recipientName: 'Oldest', recipientPhone: '0500000001' });
    server.clock.advance(1000);
    const stops = Array.from({ length: 1999 }, (_, index) =>
      buildStopInput({ recipientPhone: `024${1_000_000 + index}` }),
    );
    await createSubmittedBatch(vendor, { stops });
    await submitStop({ recipientName: 'Newest', recipientPhone: '0500000002' });

    const names = (await listRecipients()).map(({ recipientName }) => recipientName);

    expect(names).toEqual(['Newest', ...stops.map(({ recipientName }) => recipientName)]);
  });

  it('drops a location that failed as wrong_address', async () => {
    await failStop(await submitStop(), 'wrong_address');

    expect(await listRecipients()).toMatchObject([{ lat: null, lng: null }]);
  });

  it('drops the failed location when a retry reuses it', async () => {
    await failStop(await submitStop(), 'wrong_address');
    await submitStop();

    expect(await listRecipients()).toMatchObject([{ lat: null, lng: null }]);
  });

  it('returns a corrected location', async () => {
    await failStop(await submitStop(), 'wrong_address');
    await submitStop(TEMA_POINT);

    expect(await listRecipients()).toMatchObject([TEMA_POINT]);
  });

  it('keeps a location that failed for another reason', async () => {
    await failStop(await submitStop(), 'refused');

    expect(await listRecipients()).toMatchObject([LEGON_POINT]);
  });

  it("ignores another vendor's failed stop", async () => {
    await failStop(await submitStop({}, await createVendor(server)), 'wrong_address');
    await submitStop();

    expect(await listRecipients()).toMatchObject([LEGON_POINT]);
  });
});
