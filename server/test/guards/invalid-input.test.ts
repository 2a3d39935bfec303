import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { readStoredData } from '../support/database.ts';
import { OPERATIONS, sendOperation } from '../support/openapi.ts';
import { createScenario } from '../support/scenario.ts';
import { useTestServer } from '../support/test-server.ts';
import { listInvalidRequests } from './invalid-requests.ts';

const server = useTestServer();

async function readStoredState() {
  const fileNames = await readdir(server.mediaDirectory, { recursive: true });
  return { ...(await readStoredData(server.pool)), fileNames: fileNames.sort() };
}

it('refuses every invalid request with a 4xx and changes nothing', async () => {
  const { requests } = await createScenario(server);
  const storedState = await readStoredState();
  const unexpectedResults = [];
  let requestCount = 0;

  for (const operation of OPERATIONS) {
    const invalidRequests = listInvalidRequests(operation, requests[operation.operationId]);
    requestCount += invalidRequests.length;
    for (const { description, request } of invalidRequests) {
      const { status } = await sendOperation(server, operation, request);
      if (status < 400 || status >= 500) unexpectedResults.push(`${status} ${description}`);
    }
  }

  expect(requestCount).toBeGreaterThan(1000);
  expect(unexpectedResults).toEqual([]);
  expect(await readStoredState()).toEqual(storedState);
}, 120_000);
