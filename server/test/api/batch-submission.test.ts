import { beforeEach, describe, expect, it } from 'vitest';
import { importZones } from '../../src/modules/cities/import-service.ts';
import { getCityByName, setCity, setTariff } from '../../src/modules/cities/service.ts';
import { saveVendor } from '../../src/modules/vendors/service.ts';
import { KUMASI_PICKUP, TARIFF_FEES, ZONES } from '../support/cities.ts';
import {
  buildVendorInput,
  createDraft,
  createSubmittedBatch,
  createVendor,
  getBatch,
  listStops,
  saveDraft,
  submitDraft,
} from '../support/factories.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

/** Raises the default stop's cost from 29.50 to 36.00. */
const RAISED_FEES = { ...TARIFF_FEES, perKmFee: 4 };

beforeEach(async () => {
  vendor = await createVendor(server);
});

function cancelBatch({ id, version }) {
  return vendor.client.post(`/batches/${id}/cancel`).send({ version });
}

describe('POST /batches/:id/submit', () => {
  it('submits a draft at the expected total', async () => {
    const { body } = await submitDraft(vendor, await createDraft(vendor));

    expect(body).toMatchObject({ status: 'submitted', version: 2, submittedAt: START_TIME });
  });

  it('refuses a draft without stops', async () => {
    const { body } = await submitDraft(vendor, await createDraft(vendor, { stops: [] }));

    expect(body).toMatchObject({ status: 409, code: 'batch_empty' });
  });

  it('refuses a stale version', async () => {
    const draft = await createDraft(vendor);
    await saveDraft(vendor, draft);

    expect((await submitDraft(vendor, draft)).body.code).toBe('batch_changed');
  });

  it('refuses a batch that is already submitted', async () => {
    const batch = await createSubmittedBatch(vendor);

    expect((await submitDraft(vendor, batch)).body.code).toBe('batch_changed');
  });

  it('returns the new total and tariff when the price has changed', async () => {
    const draft = await createDraft(vendor);
    await setTariff(server, 'Accra', RAISED_FEES);

    const { body } = await submitDraft(vendor, draft);

    expect(body).toMatchObject({ code: 'price_changed', totalCost: 36, tariff: RAISED_FEES });
  });

  it('writes nothing when the price has changed', async () => {
    const draft = await createDraft(vendor);
    await setTariff(server, 'Accra', RAISED_FEES);

    await submitDraft(vendor, draft).expect(409);

    expect(await getBatch(vendor, draft.id)).toEqual(draft);
  });

  it('stores the new prices once the vendor has confirmed them', async () => {
    const draft = await createDraft(vendor);
    await setTariff(server, 'Accra', RAISED_FEES);

    const { body } = await submitDraft(vendor, { ...draft, totalCost: 36 });

    expect(body).toMatchObject({ totalCost: 36, tariff: RAISED_FEES });
    expect(await listStops(vendor, draft.id)).toMatchObject([{ cost: 36 }]);
  });

  it('refuses a stop whose zone was deactivated after the save', async () => {
    const draft = await createDraft(vendor);
    await importZones(server, [ZONES.osu]);

    const { body } = await submitDraft(vendor, draft);

    expect(body.errors).toEqual([{ path: 'stops.0.lat', code: 'outside_service_area' }]);
  });

  it('refuses a city that was deactivated after the save', async () => {
    const draft = await createDraft(vendor);
    await setCity(server, 'Accra', { active: false });

    expect((await submitDraft(vendor, draft)).body.code).toBe('city_unavailable');
  });
});

describe('a submitted batch', () => {
  it('keeps its prices when the tariff changes', async () => {
    const batch = await createSubmittedBatch(vendor);

    await setTariff(server, 'Accra', RAISED_FEES);

    expect(await getBatch(vendor, batch.id)).toMatchObject({
      totalCost: 29.5,
      tariff: TARIFF_FEES,
    });
  });

  it('keeps its zone names when a zone is renamed', async () => {
    const batch = await createSubmittedBatch(vendor);

    await importZones(server, [ZONES.osu, { ...ZONES.legon, name: 'LEGON' }]);

    expect(await listStops(vendor, batch.id)).toMatchObject([{ zoneName: 'Legon' }]);
  });

  it('keeps its city and pickup when the vendor moves', async () => {
    const batch = await createSubmittedBatch(vendor);
    const kumasi = await getCityByName(server.pool, 'Kumasi');
    const pickup = { pickupLat: KUMASI_PICKUP.lat, pickupLng: KUMASI_PICKUP.lng };

    await saveVendor(server, vendor.id, buildVendorInput(kumasi.id, pickup));

    expect(await getBatch(vendor, batch.id)).toEqual(batch);
  });

  it("starts its stops' history with pending, at the time of submission", async () => {
    const draft = await createDraft(vendor);
    server.clock.advance(60_000);
    const { body: batch } = await submitDraft(vendor, draft);
    const [stop] = await listStops(vendor, batch.id);

    const { body } = await vendor.client.get(`/stops/${stop.id}`);

    expect(body.statusHistory).toEqual([{ status: 'pending', changedAt: batch.submittedAt }]);
  });
});

describe('POST /batches/:id/cancel', () => {
  it.each([
    ['draft', createDraft],
    ['submitted', createSubmittedBatch],
  ])('cancels a %s batch', async (_status, createBatch) => {
    const { body } = await cancelBatch(await createBatch(vendor));

    expect(body).toMatchObject({ status: 'cancelled', cancelledAt: START_TIME });
  });

  it('refuses a stale version', async () => {
    const batch = await createSubmittedBatch(vendor);

    expect((await cancelBatch({ ...batch, version: 1 })).body.code).toBe('batch_changed');
  });

  it('refuses a batch that is already cancelled', async () => {
    const { body: batch } = await cancelBatch(await createSubmittedBatch(vendor));

    expect((await cancelBatch(batch)).body.code).toBe('batch_changed');
  });
});
