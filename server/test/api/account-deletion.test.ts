import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildBatchInput,
  createAccount,
  createSubmittedBatch,
  createVendor,
  listStops,
  PASSWORD,
} from '../support/factories.ts';
import { createAssignment, createHero, PHOTO } from '../support/heroes.ts';
import { createWorkedBatch } from '../support/reports.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

const deleteAccount = (account, password = PASSWORD) =>
  account.client.post('/auth/delete-account').send({ password });

async function dumpDatabase() {
  const { rows } = await server.pool.query(
    "SELECT schema_to_xml('public', false, false, '') AS dump",
  );
  return rows[0].dump.toLowerCase();
}

async function createCompletedBatch() {
  const stop = { itemDescription: 'Insulin', instructions: 'Blue gate', codCollected: 80 };
  return createWorkedBatch(vendor, await createHero(server), [stop]);
}

describe('POST /auth/delete-account', () => {
  it("leaves the login, contact details and recipients' details in no table", async () => {
    await createCompletedBatch();
    const draftInput = buildBatchInput({ note: 'Private note' });
    await vendor.client
      .post('/batches')
      .set('Idempotency-Key', 'key-1')
      .send(draftInput)
      .expect(201);
    const personalTexts = [
      vendor.email,
      'argon2',
      'ama owusu',
      '240000100',
      'oxford street',
      'kofi mensah',
      '240000301',
      'lagos avenue',
      'insulin',
      'blue gate',
      'private note',
    ];
    const findInDump = (dump) => personalTexts.filter((text) => dump.includes(text));
    expect(findInDump(await dumpDatabase())).toEqual(personalTexts);

    await deleteAccount(vendor).expect(204);

    expect(findInDump(await dumpDatabase())).toEqual([]);
  });

  it('removes the shopfront photo and the proof photos', async () => {
    const { batch } = await createCompletedBatch();
    const [{ proofPhotoKey }] = await listStops(vendor, batch.id);
    const { body } = await vendor.client.put('/vendor/photo').attach('photo', PHOTO, 'shop.jpg');

    await deleteAccount(vendor).expect(204);

    const photos = [proofPhotoKey, body.photoKey].map((key) => server.mediaStore.read(key));
    expect(await Promise.all(photos)).toEqual([null, null]);
  });

  it('keeps references and amounts', async () => {
    const { batch } = await createCompletedBatch();

    await deleteAccount(vendor).expect(204);

    const { rows } = await server.pool.query(
      'SELECT reference, cost, cod_amount, stops.cod_collected FROM batches JOIN stops ON batch_id = batches.id',
    );
    expect(rows).toEqual([
      { reference: batch.reference, cost: batch.totalCost, cod_amount: 100, cod_collected: 80 },
    ]);
  });

  it("keeps another vendor's data", async () => {
    const { vendor: otherVendor, batch, stops } = await createAssignment(server);

    await deleteAccount(vendor).expect(204);

    expect(await listStops(otherVendor, batch.id)).toEqual(stops);
  });

  it('ends the session', async () => {
    await deleteAccount(vendor).expect(204);

    expect((await vendor.client.get('/vendor')).status).toBe(401);
  });

  it('frees the email for a new account', async () => {
    await deleteAccount(vendor).expect(204);

    const response = await server.client
      .post('/auth/signup')
      .send({ email: vendor.email, password: PASSWORD });

    expect(response.status).toBe(201);
  });

  it('deletes an account that has no profile', async () => {
    expect((await deleteAccount(await createAccount(server))).status).toBe(204);
  });

  it('answers a wrong password with 400, since a 401 would sign the app out', async () => {
    expect((await deleteAccount(vendor, 'not the password')).body).toMatchObject({
      status: 400,
      code: 'wrong_password',
    });
  });

  it('is refused while a batch is under way', async () => {
    await createSubmittedBatch(vendor);

    expect((await deleteAccount(vendor)).body).toMatchObject({
      status: 409,
      code: 'active_batches',
    });
  });
});
