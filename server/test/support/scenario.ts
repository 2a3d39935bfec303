import { randomUUID } from 'node:crypto';
import {
  buildBatchInput,
  buildVendorInput,
  createAccount,
  createDraft,
  createSubmittedBatch,
  createVendor,
  PASSWORD,
} from './factories.ts';
import { createAssignment, deliverStop, PHOTO, startStop } from './heroes.ts';
import type { OperationRequest } from './openapi.ts';
import { START_TIME, type TestServer } from './test-server.ts';

/**
 * Returns a vendor, their hero, and a request that succeeds for each operationId. Each write has a
 * target of its own, so the requests succeed in any order.
 */
export async function createScenario(server: TestServer) {
  const { vendor, hero, batch, stops } = await createAssignment(server, { stopCount: 4 });
  const [deliveredStop, stopToDeliver, stopToFail, pendingStop] = stops;
  for (const stop of [deliveredStop, stopToDeliver, stopToFail]) {
    await startStop(hero, stop).expect(200);
  }
  await deliverStop(hero, deliveredStop).expect(200);
  await vendor.client.put('/vendor/photo').attach('photo', PHOTO, 'shop.jpg').expect(200);
  const draftToSubmit = await createDraft(vendor);
  const batchToAssign = await createSubmittedBatch(vendor);

  const accountToReset = await createAccount(server);
  await server.client.post('/auth/forgot').send({ email: accountToReset.email }).expect(204);
  const [resetCode] = /\d{8}/.exec(server.sentMails.at(-1).text);

  const asVendor = { token: vendor.token };
  const asHero = { token: hero.token };
  const cityQuery = { cityId: vendor.cityId };
  const dateQuery = { from: START_TIME.slice(0, 10), to: START_TIME.slice(0, 10) };

  const requests: Record<string, OperationRequest> = {
    signUp: { body: { email: `${randomUUID()}@example.com`, password: PASSWORD } },
    signIn: { body: { email: vendor.email, password: PASSWORD } },
    signOut: { token: (await createAccount(server)).token },
    requestPasswordReset: { body: { email: vendor.email } },
    resetPassword: { body: { email: accountToReset.email, code: resetCode, password: PASSWORD } },
    deleteAccount: { token: (await createAccount(server)).token, body: { password: PASSWORD } },
    getVendor: asVendor,
    saveVendor: { ...asVendor, body: buildVendorInput(vendor.cityId) },
    saveVendorPhoto: { ...asVendor, form: { photo: PHOTO } },
    getVendorPhoto: asVendor,
    deleteVendorPhoto: { token: (await createVendor(server)).token },
    listCities: asVendor,
    listZones: { ...asVendor, query: cityQuery },
    getTariff: { ...asVendor, query: cityQuery },
    listPlaces: { ...asVendor, query: cityQuery },
    listBatches: asVendor,
    createBatch: { ...asVendor, body: buildBatchInput() },
    getBatch: { ...asVendor, id: batch.id },
    updateBatch: {
      ...asVendor,
      id: (await createDraft(vendor)).id,
      body: buildBatchInput({ version: 1 }),
    },
    deleteBatch: { ...asVendor, id: (await createDraft(vendor)).id },
    submitBatch: {
      ...asVendor,
      id: draftToSubmit.id,
      body: { version: 1, expectedTotalCost: draftToSubmit.totalCost },
    },
    cancelBatch: { ...asVendor, id: (await createDraft(vendor)).id, body: { version: 1 } },
    assignBatch: {
      ...asVendor,
      id: batchToAssign.id,
      body: { version: batchToAssign.version, heroId: hero.id },
    },
    listStops: { ...asVendor, id: batch.id },
    getStop: { ...asVendor, id: deliveredStop.id },
    getProofPhoto: { ...asVendor, id: deliveredStop.id },
    listRecipients: asVendor,
    listHeroes: asVendor,
    getDashboard: asVendor,
    getCashStatement: { ...asVendor, query: dateQuery },
    exportStops: { ...asVendor, query: dateQuery },
    registerDeviceToken: { ...asVendor, body: { token: 'push-token', platform: 'android' } },
    setAvailability: { ...asHero, body: { availability: 'busy' } },
    listRiderBatches: asHero,
    getRiderShopfrontPhoto: { ...asHero, id: batch.id },
    acceptBatch: { ...asHero, id: batch.id },
    startStop: { ...asHero, id: pendingStop.id },
    deliverStop: { ...asHero, id: stopToDeliver.id, form: { photo: PHOTO, codCollected: '80' } },
    failStop: { ...asHero, id: stopToFail.id, body: { failureReason: 'refused' } },
    getHealth: {},
    openSocket: asVendor,
  };
  return { vendor, hero, batch, stops, requests };
}
