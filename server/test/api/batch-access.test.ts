import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setApproval } from '../../src/modules/vendors/service.ts';
import {
  buildBatchInput,
  buildStopInput,
  createAccount,
  createDraft,
  createSubmittedBatch,
  createVendor,
  getBatch,
  listStops,
  saveDraft,
  submitDraft,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let owner;
let draft;
let stop;

beforeEach(async () => {
  owner = await createVendor(server);
  stop = buildStopInput();
  draft = await createDraft(owner, { stops: [stop] });
});

async function readOwnerData() {
  return { batch: await getBatch(owner, draft.id), stops: await listStops(owner, draft.id) };
}

const REQUESTS_BY_ACTION = {
  'read the batch': ({ client }) => client.get(`/batches/${draft.id}`),
  'list its stops': ({ client }) => client.get(`/batches/${draft.id}/stops`),
  'read a stop': ({ client }) => client.get(`/stops/${stop.id}`),
  'save the draft': (vendor) => saveDraft(vendor, draft),
  'submit the draft': (vendor) => submitDraft(vendor, draft),
  'cancel the batch': ({ client }) =>
    client.post(`/batches/${draft.id}/cancel`).send({ version: draft.version }),
  'delete the draft': ({ client }) => client.delete(`/batches/${draft.id}`),
};

describe('another vendor', () => {
  it.each(Object.keys(REQUESTS_BY_ACTION))('cannot %s', async (action) => {
    const expectedData = await readOwnerData();

    const { body } = await REQUESTS_BY_ACTION[action](await createVendor(server));

    expect(body).toMatchObject({ status: 404, code: 'not_found' });
    expect(await readOwnerData()).toEqual(expectedData);
  });

  it.each([
    ['batch id in a new batch', (vendor) => postBatch(vendor, { id: draft.id })],
    ['stop id in a new batch', (vendor) => postBatch(vendor, { stops: [stop] })],
    [
      'stop id in a save',
      async (vendor) => saveDraft(vendor, await createDraft(vendor), { stops: [stop] }),
    ],
  ])('cannot reuse the %s', async (_description, sendRequest) => {
    const expectedData = await readOwnerData();

    const { body } = await sendRequest(await createVendor(server));

    expect(body).toMatchObject({ status: 409, code: 'id_conflict' });
    expect(await readOwnerData()).toEqual(expectedData);
  });

  it.each(['/batches', '/batches?q=Kofi', '/recipients'])('gets nothing from %s', async (path) => {
    await createSubmittedBatch(owner);
    const otherVendor = await createVendor(server);

    const { body } = await otherVendor.client.get(path);

    expect(body.items).toEqual([]);
  });
});

describe.each(['pending', 'rejected', 'suspended'])('a %s vendor', (approvalStatus) => {
  beforeEach(async () => {
    await setApproval(server, { email: owner.email, approvalStatus });
  });

  it('cannot create a batch', async () => {
    const { body } = await postBatch(owner);

    expect(body).toMatchObject({ status: 403, code: 'vendor_not_approved' });
  });

  it.each(['save the draft', 'submit the draft'])('cannot %s', async (action) => {
    const { body } = await REQUESTS_BY_ACTION[action](owner);

    expect(body.code).toBe('vendor_not_approved');
  });

  it.each(['read the batch', 'cancel the batch', 'delete the draft'])('can %s', async (action) => {
    const response = await REQUESTS_BY_ACTION[action](owner);

    expect(response.ok).toBe(true);
  });

  it('gets no batch even by a direct INSERT', async () => {
    const insertion = server.pool.query(
      `INSERT INTO batches
       SELECT (json_populate_record(batches, $1)).* FROM batches`,
      [{ id: randomUUID(), reference: 'B-COPY' }],
    );

    await expect(insertion).rejects.toMatchObject({
      constraint: 'batches_require_approved_vendor',
    });
  });
});

describe('an account without a profile', () => {
  it('cannot create a batch', async () => {
    const { body } = await postBatch(await createAccount(server));

    expect(body.code).toBe('vendor_not_approved');
  });
});

function postBatch(vendor, overrides = {}) {
  return vendor.client.post('/batches').send(buildBatchInput(overrides));
}
