import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { updateHero } from '../../src/modules/heroes/operator-service.ts';
import { setApproval } from '../../src/modules/vendors/service.ts';
import {
  createDraft,
  createSubmittedBatch,
  createVendor,
  getBatch,
  submitDraft,
} from '../support/factories.ts';
import {
  acceptBatch,
  assignHero,
  cancelBatch,
  createAssignment,
  createHero,
  failStop,
  startStop,
} from '../support/heroes.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function createBatchWithStatus(vendor, status) {
  if (status === 'draft') return createDraft(vendor);
  if (status === 'submitted') return createSubmittedBatch(vendor);

  const { hero, batch, stops } = await createAssignment(server, { vendor, stopCount: 1 });
  if (status === 'cancelled') await cancelBatch(vendor, batch).expect(200);
  if (['in_progress', 'completed'].includes(status)) await startStop(hero, stops[0]).expect(200);
  if (status === 'completed') await failStop(hero, stops[0]).expect(200);
  return getBatch(vendor, batch.id);
}

const ACTIONS = {
  submit: submitDraft,
  assign: async (vendor, batch) => assignHero(vendor, batch, await createHero(server)),
  cancel: cancelBatch,
};

describe("a vendor's batch transitions", () => {
  it.each([
    ['draft', 'submit', 'submitted'],
    ['draft', 'cancel', 'cancelled'],
    ['submitted', 'assign', 'assigned'],
    ['submitted', 'cancel', 'cancelled'],
    ['assigned', 'assign', 'assigned'],
    ['assigned', 'cancel', 'cancelled'],
  ])('a batch that is %s accepts %s and becomes %s', async (status, action, expectedStatus) => {
    const vendor = await createVendor(server);
    const batch = await createBatchWithStatus(vendor, status);

    const response = await ACTIONS[action](vendor, batch);

    expect(response.body).toMatchObject({ status: expectedStatus, version: batch.version + 1 });
  });

  it.each([
    ['draft', 'assign'],
    ['submitted', 'submit'],
    ['assigned', 'submit'],
    ...['in_progress', 'completed', 'cancelled'].flatMap((status) =>
      Object.keys(ACTIONS).map((action) => [status, action]),
    ),
  ])('a batch that is %s refuses %s', async (status, action) => {
    const vendor = await createVendor(server);
    const batch = await createBatchWithStatus(vendor, status);

    const response = await ACTIONS[action](vendor, batch);

    expect(response.body).toMatchObject({ status: 409, code: 'batch_changed' });
    expect(await getBatch(vendor, batch.id)).toEqual(batch);
  });
});

describe('POST /batches/:id/assign', () => {
  async function createBatchToAssign() {
    const vendor = await createVendor(server);
    return { vendor, batch: await createSubmittedBatch(vendor) };
  }

  it.each(['available', 'busy'] as const)('assigns a hero who is %s', async (availability) => {
    const { vendor, batch } = await createBatchToAssign();
    const hero = await createHero(server, { availability });

    const response = await assignHero(vendor, batch, hero).expect(200);

    expect(response.body).toMatchObject({
      hero: { id: hero.id, fullName: hero.fullName, heroCode: hero.heroCode, phone: hero.phone },
      assignedAt: START_TIME,
      acceptedAt: null,
    });
  });

  it.each([
    ['is offline', { availability: 'offline' as const }, 'hero_offline'],
    ['is in another city', { cityName: 'Kumasi' }, 'hero_unavailable'],
  ])('refuses a hero who %s', async (_, heroOptions, code) => {
    const { vendor, batch } = await createBatchToAssign();

    const response = await assignHero(vendor, batch, await createHero(server, heroOptions));

    expect(response.body).toMatchObject({ status: 409, code });
  });

  it('refuses a deactivated hero', async () => {
    const { vendor, batch } = await createBatchToAssign();
    const hero = await createHero(server);
    await updateHero(server, hero.heroCode, { active: false });

    const response = await assignHero(vendor, batch, hero);

    expect(response.body.code).toBe('hero_unavailable');
  });

  it('refuses an unknown hero', async () => {
    const { vendor, batch } = await createBatchToAssign();

    const response = await assignHero(vendor, batch, { id: randomUUID() });

    expect(response.body.code).toBe('hero_unavailable');
  });

  it('refuses a vendor who is no longer approved', async () => {
    const { vendor, batch } = await createBatchToAssign();
    await setApproval(server, { email: vendor.email, approvalStatus: 'suspended' });

    const response = await assignHero(vendor, batch, await createHero(server));

    expect(response.body.code).toBe('vendor_not_approved');
  });

  it("answers 404 for another vendor's batch", async () => {
    const { batch } = await createBatchToAssign();

    const response = await assignHero(await createVendor(server), batch, await createHero(server));

    expect(response.status).toBe(404);
  });

  it('refuses a version from before the hero accepted', async () => {
    const { vendor, hero, batch } = await createAssignment(server);
    await acceptBatch(hero, batch).expect(200);

    const response = await assignHero(vendor, batch, await createHero(server));

    expect(response.body.code).toBe('batch_changed');
  });

  it("clears the previous hero's acceptance", async () => {
    const { vendor, hero, batch } = await createAssignment(server);
    await acceptBatch(hero, batch).expect(200);
    const acceptedBatch = await getBatch(vendor, batch.id);

    const response = await assignHero(vendor, acceptedBatch, await createHero(server));

    expect(response.body.acceptedAt).toBeNull();
  });

  it('changes nothing when the hero already has the batch', async () => {
    const { vendor, hero, batch } = await createAssignment(server);

    const response = await assignHero(vendor, batch, hero);

    expect(response.body).toEqual(batch);
  });

  it('replays the response for a repeated Idempotency-Key', async () => {
    const { vendor, batch } = await createBatchToAssign();
    const hero = await createHero(server);
    const sendRequest = () => assignHero(vendor, batch, hero).set('Idempotency-Key', 'key-1');
    const firstResponse = await sendRequest().expect(200);

    const secondResponse = await sendRequest().expect(200);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });
});
