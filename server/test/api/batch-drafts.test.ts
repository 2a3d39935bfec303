import { beforeEach, describe, expect, it } from 'vitest';
import { ACCRA_PICKUP, KUMASI_PICKUP, TEMA_POINT, UNSERVED_POINT } from '../support/cities.ts';
import {
  buildBatchInput,
  buildStopInput,
  createDraft,
  createSubmittedBatch,
  createVendor,
  getBatch,
  listStops,
  saveDraft,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

function postBatch(overrides) {
  return vendor.client.post('/batches').send(buildBatchInput(overrides));
}

describe('POST /batches', () => {
  it("calculates each stop's zone, distance and cost, and ignores the client's", async () => {
    const draft = await createDraft(vendor, { stops: [buildStopInput({ cost: 1 })] });

    const [stop] = await listStops(vendor, draft.id);

    expect(stop).toMatchObject({ sequence: 1, zoneName: 'Legon', distanceKm: 6.5, cost: 29.5 });
  });

  it('adds up costs and COD amounts exactly', async () => {
    const stops = [0.1, 0.2, 19.99].map((codAmount) => buildStopInput({ codAmount }));

    const draft = await createDraft(vendor, { stops });

    expect(draft).toMatchObject({ stopCount: 3, totalCost: 88.5, totalCod: 20.29 });
  });

  it('accepts a draft without stops', async () => {
    const draft = await createDraft(vendor, { stops: [] });

    expect(await listStops(vendor, draft.id)).toEqual([]);
  });

  it('accepts 5,000 stops in one request', async () => {
    const stops = Array.from({ length: 5000 }, () => buildStopInput());

    const draft = await createDraft(vendor, { stops });

    expect(await listStops(vendor, draft.id)).toHaveLength(5000);
  });

  it('accepts a stop at longitude 0', async () => {
    const draft = await createDraft(vendor, { stops: [buildStopInput(TEMA_POINT)] });

    expect(await listStops(vendor, draft.id)).toMatchObject([{ lng: 0, zoneName: 'Tema' }]);
  });

  it.each(['NULL', `'); DELETE FROM stops; --`, '{"a\\", b}', 'Ɛfua Ɔsei 🏍️\nGate 2'])(
    'stores the text %j unchanged',
    async (addressText) => {
      const draft = await createDraft(vendor, { stops: [buildStopInput({ addressText })] });

      expect(await listStops(vendor, draft.id)).toMatchObject([{ addressText }]);
    },
  );

  it('stores blank optional text as null', async () => {
    expect(await createDraft(vendor, { note: '  ' })).toMatchObject({ note: null });
  });

  it.each([
    ['recipientName', 'K', 'too_short'],
    ['recipientName', 'K'.repeat(61), 'too_long'],
    ['recipientName', undefined, 'required'],
    ['recipientName', 'Ko\0fi', 'invalid_characters'],
    ['instructions', 'Gate \ud83d', 'invalid_characters'],
    ['recipientPhone', '02412345', 'invalid_phone'],
    ['addressText', ' ', 'too_short'],
    ['codAmount', -1, 'out_of_range'],
    ['codAmount', 50_000.01, 'out_of_range'],
    ['codAmount', 1.005, 'too_many_decimals'],
    ['codAmount', '10', 'invalid_type'],
    ['lng', 1.23, 'outside_service_area'],
    ['id', 'stop-1', 'invalid_format'],
  ])('reports a %s of %j as %s', async (field, value, code) => {
    const stops = [buildStopInput(), buildStopInput({ [field]: value })];

    const { body } = await postBatch({ stops });

    expect(body).toMatchObject({ status: 400, errors: [{ path: `stops.1.${field}`, code }] });
  });

  it("names every location outside the zones of the vendor's city", async () => {
    const { body } = await postBatch({
      pickupLat: UNSERVED_POINT.lat,
      stops: [buildStopInput(), buildStopInput(KUMASI_PICKUP)],
    });

    expect(body.errors).toEqual([
      { path: 'pickupLat', code: 'outside_service_area' },
      { path: 'stops.1.lat', code: 'outside_service_area' },
    ]);
  });

  it('refuses two stops with one id, in any letter case', async () => {
    const stop = buildStopInput();

    const { body } = await postBatch({ stops: [stop, { ...stop, id: stop.id.toUpperCase() }] });

    expect(body.errors).toEqual([{ path: 'stops.1.id', code: 'duplicate' }]);
  });

  it('refuses an impossibly long array without validating its elements', async () => {
    const { body } = await postBatch({ stops: Array(100_000).fill({}) });

    expect(body.errors).toEqual([{ path: 'stops', code: 'too_long' }]);
  });
});

describe('references', () => {
  it('count up across vendors', async () => {
    const firstDraft = await createDraft(vendor);
    const secondDraft = await createDraft(await createVendor(server));

    expect(firstDraft.reference).toBe('B-260611-0001');
    expect(secondDraft.reference).toBe('B-260611-0002');
  });

  it('restart at midnight in Accra', async () => {
    server.clock.set('2026-06-11T23:59:59.999Z');
    await createDraft(vendor);
    server.clock.advance(1);

    expect(await createDraft(vendor)).toMatchObject({ reference: 'B-260612-0001' });
  });

  it('grow past 4 digits', async () => {
    await server.pool.query(`INSERT INTO batch_reference_counters VALUES ('2026-06-11', 9999)`);

    expect(await createDraft(vendor)).toMatchObject({ reference: 'B-260611-10000' });
  });

  it('are distinct for more simultaneous requests than the pool has connections', async () => {
    const drafts = await Promise.all(Array.from({ length: 25 }, () => createDraft(vendor)));

    expect(new Set(drafts.map(({ reference }) => reference)).size).toBe(25);
  });
});

describe('PUT /batches/:id', () => {
  it('stores added, removed and reordered stops in the order of the request', async () => {
    const [first, second, third, added] = Array.from({ length: 4 }, () => buildStopInput());
    const draft = await createDraft(vendor, { stops: [first, second, third] });

    await saveDraft(vendor, draft, { stops: [third, added, first] }).expect(200);

    const stops = await listStops(vendor, draft.id);
    expect(stops).toMatchObject([
      { id: third.id, sequence: 1 },
      { id: added.id, sequence: 2 },
      { id: first.id, sequence: 3 },
    ]);
  });

  it('reprices a moved stop', async () => {
    const stop = buildStopInput();
    const draft = await createDraft(vendor, { stops: [stop] });

    await saveDraft(vendor, draft, { stops: [{ ...stop, ...ACCRA_PICKUP }] });

    const stops = await listStops(vendor, draft.id);
    expect(stops).toMatchObject([{ zoneName: 'Osu', distanceKm: 0, cost: 15 }]);
  });

  it('reprices the batch when the pickup moves', async () => {
    const draft = await createDraft(vendor);

    const { body } = await saveDraft(vendor, draft, { pickupLat: 5.6 });

    expect(body).toMatchObject({ version: 2, totalCost: 15 });
  });

  it('accepts a stop again that an earlier save removed', async () => {
    const stops = [buildStopInput()];
    const draft = await createDraft(vendor, { stops });
    const { body: emptyDraft } = await saveDraft(vendor, draft, { stops: [] });

    const response = await saveDraft(vendor, emptyDraft, { stops });

    expect(response.body.stopCount).toBe(1);
  });

  it('applies one of two simultaneous saves of the same version', async () => {
    const draft = await createDraft(vendor);

    const responses = await Promise.all([saveDraft(vendor, draft), saveDraft(vendor, draft)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses a submitted batch', async () => {
    const batch = await createSubmittedBatch(vendor);

    const { body } = await saveDraft(vendor, batch);

    expect(body).toMatchObject({ status: 409, code: 'batch_changed' });
  });

  it('keeps the stored stops when the save is refused', async () => {
    const usedStop = buildStopInput();
    await createDraft(vendor, { stops: [usedStop] });
    const draft = await createDraft(vendor);
    const expectedStops = await listStops(vendor, draft.id);

    await saveDraft(vendor, draft, { stops: [usedStop] }).expect(409);

    expect(await listStops(vendor, draft.id)).toEqual(expectedStops);
  });
});

describe('DELETE /batches/:id', () => {
  it('removes a draft', async () => {
    const draft = await createDraft(vendor);
    await vendor.client.delete(`/batches/${draft.id}`).expect(204);

    const response = await vendor.client.get(`/batches/${draft.id}`);

    expect(response.status).toBe(404);
  });

  it('keeps a submitted batch', async () => {
    const batch = await createSubmittedBatch(vendor);

    await vendor.client.delete(`/batches/${batch.id}`).expect(409);

    expect(await getBatch(vendor, batch.id)).toEqual(batch);
  });

  it('refuses a late create of the deleted draft', async () => {
    const draft = await createDraft(vendor);
    await vendor.client.delete(`/batches/${draft.id}`);

    const { body } = await postBatch({ id: draft.id, stops: [] });

    expect(body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it('refuses a late save of the deleted draft', async () => {
    const draft = await createDraft(vendor);
    await vendor.client.delete(`/batches/${draft.id}`);

    const { body } = await saveDraft(vendor, draft);

    expect(body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it("refuses the deleted draft's stop ids in another batch", async () => {
    const stops = [buildStopInput()];
    const draft = await createDraft(vendor, { stops });
    await vendor.client.delete(`/batches/${draft.id}`);

    const { body } = await postBatch({ stops });

    expect(body.code).toBe('id_conflict');
  });

  it('stays deleted when a repeated create runs at the same time', async () => {
    const input = buildBatchInput();
    await createDraft(vendor, input);

    await Promise.all([vendor.client.delete(`/batches/${input.id}`), postBatch(input)]);

    expect((await vendor.client.get('/batches')).body.items).toEqual([]);
  });
});
