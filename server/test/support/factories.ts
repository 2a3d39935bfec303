import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { ApprovalStatus } from '../../src/domain/statuses.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { insertAccount, insertSession } from '../../src/modules/auth/queries.ts';
import type { Batch } from '../../src/modules/batches/schemas.ts';
import { getCityByName } from '../../src/modules/cities/service.ts';
import type { Stop } from '../../src/modules/stops/schemas.ts';
import { saveVendor, setApproval } from '../../src/modules/vendors/service.ts';
import { generateToken, hashToken } from '../../src/tokens.ts';
import { ACCRA_PICKUP, KUMASI_PICKUP, LEGON_POINT } from './cities.ts';
import type { TestServer } from './test-server.ts';

export const PASSWORD = 'correct horse battery';

/** Hashing is slow by design, so all accounts share one hash. */
const PASSWORD_HASH = await hashPassword(PASSWORD);

export interface TestAccount {
  id: string;
  email: string;
  token: string;
  /** Sends requests with the account's token. */
  client: supertest.Agent;
}

export interface TestVendor extends TestAccount {
  cityId: string;
}

interface VendorOptions {
  approvalStatus?: ApprovalStatus;
  cityName?: 'Accra' | 'Kumasi';
}

export function createClient(server: Pick<TestServer, 'url'>, token: string): supertest.Agent {
  return supertest.agent(server.url).set('Authorization', `Bearer ${token}`);
}

export function buildVendorInput(cityId: string, overrides = {}) {
  return {
    businessName: 'Ama’s Kitchen',
    vendorType: 'restaurant' as const,
    contactName: 'Ama Owusu',
    contactPhone: '+233240000100',
    cityId,
    pickupLat: ACCRA_PICKUP.lat,
    pickupLng: ACCRA_PICKUP.lng,
    pickupAddressText: 'Oxford Street, Osu',
    ...overrides,
  };
}

export function buildStopInput(overrides = {}) {
  return {
    id: randomUUID(),
    recipientName: 'Kofi Mensah',
    recipientPhone: '+233240000301',
    addressText: '12 Lagos Avenue',
    ...LEGON_POINT,
    codAmount: 100,
    ...overrides,
  };
}

/** A body for POST /batches, and with a `version` for PUT /batches/:id. It has one stop. */
export function buildBatchInput(overrides = {}) {
  return {
    id: randomUUID(),
    pickupLat: ACCRA_PICKUP.lat,
    pickupLng: ACCRA_PICKUP.lng,
    stops: [buildStopInput()],
    ...overrides,
  };
}

/** Creates a signed-in account without a profile. */
export async function createAccount(server: TestServer): Promise<TestAccount> {
  const { pool, clock } = server;
  const account = { email: `${randomUUID()}@example.com`, passwordHash: PASSWORD_HASH };
  const id = await insertAccount(pool, account, clock.now());
  const token = generateToken();
  await insertSession(pool, { id, ...account }, hashToken(token), clock.now());
  return { id, email: account.email, token, client: createClient(server, token) };
}

export async function createVendor(
  server: TestServer,
  { approvalStatus = 'approved', cityName = 'Accra' }: VendorOptions = {},
): Promise<TestVendor> {
  const account = await createAccount(server);
  const city = await getCityByName(server.pool, cityName);
  const pickup = cityName === 'Accra' ? ACCRA_PICKUP : KUMASI_PICKUP;
  const input = buildVendorInput(city.id, { pickupLat: pickup.lat, pickupLng: pickup.lng });
  await saveVendor(server, account.id, input);
  await setApproval(server, { email: account.email, approvalStatus });
  return { ...account, cityId: city.id };
}

export async function createDraft(vendor: TestVendor, overrides = {}): Promise<Batch> {
  const input = buildBatchInput(overrides);
  const response = await vendor.client.post('/batches').send(input).expect(201);
  return response.body;
}

export function saveDraft(vendor: TestVendor, draft: Batch, overrides = {}): supertest.Test {
  const input = buildBatchInput({ id: draft.id, version: draft.version, ...overrides });
  return vendor.client.put(`/batches/${draft.id}`).send(input);
}

export function submitDraft(vendor: TestVendor, draft: Batch): supertest.Test {
  return vendor.client
    .post(`/batches/${draft.id}/submit`)
    .send({ version: draft.version, expectedTotalCost: draft.totalCost });
}

export async function createSubmittedBatch(vendor: TestVendor, overrides = {}): Promise<Batch> {
  const draft = await createDraft(vendor, overrides);
  const response = await submitDraft(vendor, draft).expect(200);
  return response.body;
}

export async function getBatch(vendor: TestVendor, batchId: string): Promise<Batch> {
  const response = await vendor.client.get(`/batches/${batchId}`).expect(200);
  return response.body;
}

export async function listStops(vendor: TestVendor, batchId: string): Promise<Stop[]> {
  const response = await vendor.client.get(`/batches/${batchId}/stops`).expect(200);
  return response.body.items;
}
