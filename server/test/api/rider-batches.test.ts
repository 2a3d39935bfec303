import { describe, expect, it } from 'vitest';
import { createPhotoKey } from '../../src/media/media-store.ts';
import { updateHero } from '../../src/modules/heroes/operator-service.ts';
import { createVendor, getBatch } from '../support/factories.ts';
import {
  acceptBatch,
  assignHero,
  cancelBatch,
  createAssignment,
  createHero,
  failStop,
  PHOTO,
  setAvailability,
  startStop,
} from '../support/heroes.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function listRiderBatches(hero) {
  const response = await hero.client.get('/rider/batches').expect(200);
  return response.body.items;
}

async function getListedHero(vendor) {
  const response = await vendor.client.get('/heroes').expect(200);
  return response.body.items[0];
}

describe('hero authentication', () => {
  it("refuses a vendor's token on a rider route", async () => {
    const vendor = await createVendor(server);

    expect((await vendor.client.get('/rider/batches')).status).toBe(401);
  });

  it("refuses a hero's token on a vendor route", async () => {
    const hero = await createHero(server);

    expect((await hero.client.get('/batches')).status).toBe(401);
  });

  it("refuses a deactivated hero's token", async () => {
    const hero = await createHero(server);

    await updateHero(server, hero.heroCode, { active: false });

    expect((await hero.client.get('/rider/batches')).status).toBe(401);
  });

  it('updates lastSeenAt on any rider request', async () => {
    const hero = await createHero(server);
    server.clock.set('2026-06-11T10:01:00.000Z');

    await listRiderBatches(hero);

    const listedHero = await getListedHero(await createVendor(server));
    expect(listedHero.lastSeenAt).toBe('2026-06-11T10:01:00.000Z');
  });
});

describe('PUT /rider/availability', () => {
  it.each(['available', 'busy', 'offline'] as const)('sets %s', async (availability) => {
    const hero = await createHero(server);

    await setAvailability(hero, availability).expect(200);

    expect(await getListedHero(await createVendor(server))).toMatchObject({ availability });
  });

  it('refuses an unknown availability', async () => {
    const hero = await createHero(server);

    const response = await hero.client.put('/rider/availability').send({ availability: 'away' });

    expect(response.body.errors).toEqual([{ path: 'availability', code: 'invalid_value' }]);
  });
});

describe('GET /rider/batches', () => {
  it("returns the pickup, the vendor's contact and the stops in sequence", async () => {
    const { hero, batch, stops } = await createAssignment(server);

    expect(await listRiderBatches(hero)).toMatchObject([
      {
        id: batch.id,
        pickupLat: batch.pickupLat,
        vendor: { contactName: 'Ama Owusu', contactPhone: '+233240000100', photoKey: null },
        stops: stops.map(({ id }) => ({ id, codAmount: 100, isLocationApproximate: false })),
      },
    ]);
  });

  it('omits what the vendor pays', async () => {
    const { hero } = await createAssignment(server);

    expect(JSON.stringify(await listRiderBatches(hero))).not.toMatch(/cost|tariff/i);
  });

  it('omits a batch that was given to another hero', async () => {
    const { vendor, hero, batch } = await createAssignment(server);

    await assignHero(vendor, batch, await createHero(server)).expect(200);

    expect(await listRiderBatches(hero)).toEqual([]);
  });

  it('omits a cancelled batch', async () => {
    const { vendor, hero, batch } = await createAssignment(server);

    await cancelBatch(vendor, batch).expect(200);

    expect(await listRiderBatches(hero)).toEqual([]);
  });

  it('omits a completed batch', async () => {
    const { hero, stops } = await createAssignment(server, { stopCount: 1 });

    await startStop(hero, stops[0]).expect(200);
    await failStop(hero, stops[0]).expect(200);

    expect(await listRiderBatches(hero)).toEqual([]);
  });
});

describe('POST /rider/batches/:id/accept', () => {
  it('records the time and keeps the status', async () => {
    const { vendor, hero, batch } = await createAssignment(server);

    await acceptBatch(hero, batch).expect(200);

    expect(await getBatch(vendor, batch.id)).toMatchObject({
      status: 'assigned',
      acceptedAt: START_TIME,
    });
  });

  it('changes nothing when it is repeated', async () => {
    const { vendor, hero, batch } = await createAssignment(server);
    await acceptBatch(hero, batch).expect(200);
    const acceptedBatch = await getBatch(vendor, batch.id);
    server.clock.advance(60_000);

    await acceptBatch(hero, batch).expect(200);

    expect(await getBatch(vendor, batch.id)).toEqual(acceptedBatch);
  });

  it('refuses a cancelled batch', async () => {
    const { vendor, hero, batch } = await createAssignment(server);
    await cancelBatch(vendor, batch).expect(200);

    expect((await acceptBatch(hero, batch)).body.code).toBe('batch_changed');
  });

  it("answers 404 for another hero's batch", async () => {
    const { batch } = await createAssignment(server);

    expect((await acceptBatch(await createHero(server), batch)).status).toBe(404);
  });
});

describe('GET /rider/batches/:id/shopfront-photo', () => {
  async function createAssignmentWithPhoto() {
    const assignment = await createAssignment(server);
    const photoKey = createPhotoKey();
    await server.mediaStore.save(photoKey, PHOTO);
    await server.pool.query('UPDATE vendors SET photo_key = $1', [photoKey]);
    return assignment;
  }

  function getShopfrontPhoto(hero, batch) {
    return hero.client.get(`/rider/batches/${batch.id}/shopfront-photo`);
  }

  it("returns the photo to the batch's hero", async () => {
    const { hero, batch } = await createAssignmentWithPhoto();

    expect((await getShopfrontPhoto(hero, batch)).body).toEqual(PHOTO);
  });

  it('answers 404 to another hero', async () => {
    const { batch } = await createAssignmentWithPhoto();

    expect((await getShopfrontPhoto(await createHero(server), batch)).status).toBe(404);
  });

  it('answers 404 once the batch is cancelled', async () => {
    const { vendor, hero, batch } = await createAssignmentWithPhoto();
    await cancelBatch(vendor, batch).expect(200);

    expect((await getShopfrontPhoto(hero, batch)).status).toBe(404);
  });

  it('answers 404 when the vendor has no photo', async () => {
    const { hero, batch } = await createAssignment(server);

    expect((await getShopfrontPhoto(hero, batch)).status).toBe(404);
  });
});
