import { beforeEach, describe, expect, it } from 'vitest';
import { setApproval } from '../../src/modules/vendors/service.ts';
import { readStoredData } from '../support/database.ts';
import { createVendor } from '../support/factories.ts';
import { createHero } from '../support/heroes.ts';
import { getSuccessStatus, mapOperations, OPERATIONS, sendOperation } from '../support/openapi.ts';
import { createScenario } from '../support/scenario.ts';
import { useTestServer } from '../support/test-server.ts';

const PUBLIC_IDS = ['signUp', 'signIn', 'requestPasswordReset', 'resetPassword', 'getHealth'];
const APPROVED_ONLY_IDS = [
  'createBatch',
  'updateBatch',
  'submitBatch',
  'assignBatch',
  'listHeroes',
];

const protectedOperations = OPERATIONS.filter(
  ({ operationId }) => !PUBLIC_IDS.includes(operationId),
);
const heroOperations = protectedOperations.filter(({ path }) => path.startsWith('/rider/'));
const vendorOperations = protectedOperations.filter(({ path }) => !path.startsWith('/rider/'));
const hasIdParameter = ({ path }) => path.includes('{id}');

const server = useTestServer();
let scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

function sendWithToken(operation, token) {
  return sendOperation(server, operation, { ...scenario.requests[operation.operationId], token });
}

async function expectRefusals(operations, token, expectedStatus) {
  const storedData = await readStoredData(server.pool);

  const statuses = await mapOperations(
    operations,
    async (operation) => (await sendWithToken(operation, token)).status,
  );

  expect(statuses).toEqual(await mapOperations(operations, () => expectedStatus));
  expect(await readStoredData(server.pool)).toEqual(storedData);
}

describe('every protected operation', () => {
  it('declares the security scheme of its callers', async () => {
    const schemes = await mapOperations(protectedOperations, (item) => item.securityScheme);

    expect(schemes).toEqual({
      ...(await mapOperations(vendorOperations, () => 'vendor')),
      ...(await mapOperations(heroOperations, () => 'hero')),
    });
  });

  it('refuses a request without a token', async () => {
    await expectRefusals(protectedOperations, undefined, 401);
  });

  it('refuses an unknown token', async () => {
    await expectRefusals(protectedOperations, 'unknown-token', 401);
  });
});

describe("a hero's token", () => {
  it('is refused by every vendor operation', async () => {
    await expectRefusals(vendorOperations, scenario.hero.token, 401);
  });

  it("finds none of another hero's batches and stops", async () => {
    const otherHero = await createHero(server);

    await expectRefusals(heroOperations.filter(hasIdParameter), otherHero.token, 404);
  });

  it("lists nothing of another hero's batches", async () => {
    const otherHero = await createHero(server);

    for (const operation of heroOperations.filter((item) => !hasIdParameter(item))) {
      const { text } = await sendWithToken(operation, otherHero.token);

      expect(text, operation.operationId).not.toContain(scenario.batch.id);
    }
  });
});

describe("a vendor's token", () => {
  /** Some operations end the caller's session, so each gets a new vendor. */
  function sendAsOtherVendors() {
    return mapOperations(
      vendorOperations.filter((operation) => !hasIdParameter(operation)),
      async (operation) => sendWithToken(operation, (await createVendor(server)).token),
    );
  }

  it('is refused by every rider operation', async () => {
    await expectRefusals(heroOperations, scenario.vendor.token, 401);
  });

  it("finds none of another vendor's batches and stops", async () => {
    const otherVendor = await createVendor(server);

    await expectRefusals(vendorOperations.filter(hasIdParameter), otherVendor.token, 404);
  });

  it("reads nothing of another vendor's through an operation without an id", async () => {
    const { vendor, batch, stops } = scenario;

    const responses = await sendAsOtherVendors();

    const responseTexts = Object.values(responses).map(({ text }) => text);
    for (const privateText of [vendor.id, vendor.email, batch.reference, stops[0].recipientPhone]) {
      expect(responseTexts.join()).not.toContain(privateText);
    }
    expect(responses.getVendorPhoto.status).toBe(404);
    expect(responses.getDashboard.body.codCollected).toBe(0);
    expect(responses.getCashStatement.body.totals.codCollected).toBe(0);
  });

  it("changes nothing of another vendor's through an operation without an id", async () => {
    const storedRows = Object.values(await readStoredData(server.pool)).flat();

    await sendAsOtherVendors();

    const currentRows = Object.values(await readStoredData(server.pool)).flat();
    expect(currentRows).toEqual(expect.arrayContaining(storedRows));
  });
});

describe.each(['pending', 'rejected', 'suspended'] as const)('a %s vendor', (approvalStatus) => {
  it('is refused exactly the operations that need approval', async () => {
    const { vendor, requests } = scenario;
    await setApproval(server, { email: vendor.email, approvalStatus });

    const statuses = await mapOperations(vendorOperations, async (operation) => {
      return (await sendOperation(server, operation, requests[operation.operationId])).status;
    });

    expect(statuses).toEqual(
      await mapOperations(vendorOperations, (operation) =>
        APPROVED_ONLY_IDS.includes(operation.operationId) ? 403 : getSuccessStatus(operation),
      ),
    );
  });
});
