import { describe, expect, it } from 'vitest';
import { routes } from '../../src/routes.ts';
import { getSuccessStatus, mapOperations, OPERATIONS, sendOperation } from '../support/openapi.ts';
import { createScenario } from '../support/scenario.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function sendEveryOperation() {
  const { requests } = await createScenario(server);
  return mapOperations(OPERATIONS, (operation) =>
    sendOperation(server, operation, requests[operation.operationId]),
  );
}

describe('the OpenAPI file', () => {
  it('has every route', () => {
    const operationIds = OPERATIONS.map(({ operationId }) => operationId);

    expect(operationIds).toEqual(
      expect.arrayContaining(routes.map(({ contract }) => contract.operationId)),
    );
  });

  it('has no operation that the scenario of the guard tests lacks', async () => {
    const { requests } = await createScenario(server);

    expect(OPERATIONS.filter(({ operationId }) => !requests[operationId])).toEqual([]);
  });
});

describe("each of the scenario's requests", () => {
  it('gets the documented success status', async () => {
    const responses = await sendEveryOperation();

    expect(
      await mapOperations(OPERATIONS, ({ operationId }) => responses[operationId].status),
    ).toEqual(await mapOperations(OPERATIONS, getSuccessStatus));
  });

  it('gets exactly the fields of its response schema', async () => {
    const responses = await sendEveryOperation();

    for (const { contract } of routes) {
      const schema = contract.response.content?.['application/json']?.schema;
      const { body } = responses[contract.operationId];
      if (schema) expect(schema.parse(body), contract.operationId).toEqual(body);
    }
  });
});
