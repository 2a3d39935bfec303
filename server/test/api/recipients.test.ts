import { beforeEach, describe, expect, it } from 'vitest';
import { LEGON_POINT, TEMA_POINT } from '../support/cities.ts';
import {
  buildStopInput,
  createDraft,
  createSubmittedBatch,
  createVendor,
} from '../support/factories.ts';
import {
  cancelBatch,
  createAssignment,
  deliverStop,
  failStop as failStopAsHero,
  startStop,
} from '../support/heroes.ts';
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

  it('counts every stop of batches that are submitted at the same time', async () => {
    const submitTwoStops = () =>
      createSubmittedBatch(vendor, { stops: [buildStopInput(), buildStopInput()] });

    await Promise.all([submitTwoStops(), submitTwoStops(), submitTwoStops()]);

    expect(await listRecipients()).toMatchObject([{ deliveryCount: 6 }]);
  });

  it('leaves out a recipient whose only batch is cancelled', async () => {
    await cancelBatch(vendor, await createSubmittedBatch(vendor)).expect(200);

    expect(await listRecipients()).toEqual([]);
  });

  it('returns to the earlier details and count when a batch is cancelled', async () => {
    await submitStop();
    await submitStop({ addressText: 'Community 1' });
    const earlierRecipients = await listRecipients();
    server.clock.advance(1000);
    const stops = [buildStopInput({ addressText: 'Comunity 11' })];

    await cancelBatch(vendor, await createSubmittedBatch(vendor, { stops })).expect(200);

    expect(await listRecipients()).toEqual(earlierRecipients);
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

describe('the ETag of GET /recipients', () => {
  const readETag = async (caller = vendor) => (await caller.client.get('/recipients')).headers.etag;

  it('gets a 304 while only drafts change', async () => {
    await submitStop();
    const etag = await readETag();
    await createDraft(vendor);

    expect((await vendor.client.get('/recipients').set('If-None-Match', etag)).status).toBe(304);
  });

  it('changes with every write that changes the list', async () => {
    const etags = [await readETag()];
    const { hero, stops } = await createAssignment(server, { vendor });
    etags.push(await readETag());
    await cancelBatch(vendor, await createSubmittedBatch(vendor)).expect(200);
    etags.push(await readETag());
    for (const stop of stops) await startStop(hero, stop).expect(200);
    await failStopAsHero(hero, stops[0], { failureReason: 'wrong_address' }).expect(200);
    etags.push(await readETag());
    await deliverStop(hero, stops[1]).expect(200);
    etags.push(await readETag());

    expect(new Set(etags).size).toBe(etags.length);
  });

  it('differs between vendors', async () => {
    const otherVendor = await createVendor(server);
    await submitStop();
    await submitStop({}, otherVendor);

    expect(await readETag()).not.toBe(await readETag(otherVendor));
  });
});
