import { beforeEach, describe, expect, it } from 'vitest';
import { setApproval } from '../../src/modules/vendors/service.ts';
import {
  buildBatchInput,
  createDraft,
  createVendor,
  getBatch,
  saveDraft,
  submitDraft,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

const KEY_HEADER = { 'Idempotency-Key': 'key-1' };

beforeEach(async () => {
  vendor = await createVendor(server);
});

function postBatch(input, { client } = vendor) {
  return client.post('/batches').set(KEY_HEADER).send(input);
}

async function countBatches() {
  return (await vendor.client.get('/batches')).body.items.length;
}

describe('a repeated write', () => {
  it('creates one batch and returns the first response', async () => {
    const input = buildBatchInput();
    const firstResponse = await postBatch(input);

    const secondResponse = await postBatch(input).expect(201);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('creates one batch when the repeats are simultaneous', async () => {
    const input = buildBatchInput();

    const responses = await Promise.all(Array.from({ length: 15 }, () => postBatch(input)));

    const expectedBatch = await getBatch(vendor, input.id);
    expect(responses.map(({ body }) => body)).toEqual(Array(15).fill(expectedBatch));
  });

  it.each([
    ['save', (draft) => saveDraft(vendor, draft, { stops: [] })],
    ['submit', (draft) => submitDraft(vendor, draft)],
    ['cancel', ({ id }) => vendor.client.post(`/batches/${id}/cancel`).send({ version: 1 })],
  ])('applies a %s once', async (_operationName, sendRequest) => {
    const draft = await createDraft(vendor);
    await sendRequest(draft).set(KEY_HEADER).expect(200);

    const { body } = await sendRequest(draft).set(KEY_HEADER).expect(200);

    expect(body.version).toBe(2);
    expect(await getBatch(vendor, draft.id)).toEqual(body);
  });

  it('confirms a deletion again', async () => {
    const draft = await createDraft(vendor);
    await vendor.client.delete(`/batches/${draft.id}`).set(KEY_HEADER);

    const response = await vendor.client.delete(`/batches/${draft.id}`).set(KEY_HEADER);

    expect(response.status).toBe(204);
  });

  it('returns the first response after the batch has changed', async () => {
    const input = buildBatchInput();
    const { body: draft } = await postBatch(input);
    await submitDraft(vendor, draft);

    expect((await postBatch(input)).body).toEqual(draft);
  });

  it('returns the first response after the vendor was suspended', async () => {
    const input = buildBatchInput();
    const { body: draft } = await postBatch(input);
    await setApproval(server, { email: vendor.email, approvalStatus: 'suspended' });

    expect((await postBatch(input)).body).toEqual(draft);
  });

  it('does not recreate a deleted draft', async () => {
    const input = buildBatchInput();
    await postBatch(input);
    await vendor.client.delete(`/batches/${input.id}`);

    await postBatch(input);

    expect(await countBatches()).toBe(0);
  });
});

describe('an idempotency key', () => {
  it('is refused with another body', async () => {
    const input = buildBatchInput();
    await postBatch(input);

    const { body } = await postBatch({ ...input, note: 'Changed' });

    expect(body).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  it('is refused for another batch', async () => {
    await submitDraft(vendor, await createDraft(vendor)).set(KEY_HEADER);

    const { body } = await submitDraft(vendor, await createDraft(vendor)).set(KEY_HEADER);

    expect(body.code).toBe('idempotency_key_reused');
  });

  it('is not consumed by a refused write', async () => {
    const draft = await createDraft(vendor);
    await submitDraft(vendor, { ...draft, totalCost: 1 })
      .set(KEY_HEADER)
      .expect(409);

    const { body } = await submitDraft(vendor, draft).set(KEY_HEADER);

    expect(body.status).toBe('submitted');
  });

  it("does not reveal another vendor's response", async () => {
    const input = buildBatchInput();
    await postBatch(input);

    const { body } = await postBatch(input, await createVendor(server));

    expect(body.code).toBe('id_conflict');
  });
});
