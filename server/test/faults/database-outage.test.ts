import { beforeEach, describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { createClient, createVendor } from '../support/factories.ts';
import { mapOperations, OPERATIONS, sendOperation } from '../support/openapi.ts';
import { startProcess, WAIT_OPTIONS } from '../support/processes.ts';
import { createScenario } from '../support/scenario.ts';
import { useTestServer } from '../support/test-server.ts';
import { COMMIT_FAULTS, prepareWrites, SUCCESS_STATUSES } from './commit-faults.ts';
import { expectEachWriteAppliedOnce, runWorkload } from './workload.ts';

const server = useTestServer();
let proxy;
let instance;

beforeEach(async () => {
  server.clock.set(new Date());
  proxy = await startDatabaseProxy(server.databaseUrl);
  instance = await startProcess(server, { DATABASE_URL: proxy.databaseUrl });
});

function startOutage() {
  proxy.isRefusing = true;
  proxy.closeConnections();
}

describe('during a database outage', () => {
  it('every operation answers 503', async () => {
    const { requests } = await createScenario(server);

    startOutage();

    const statuses = await mapOperations(OPERATIONS, async (operation) => {
      return (await sendOperation(instance, operation, requests[operation.operationId])).status;
    });
    expect(statuses).toEqual(await mapOperations(OPERATIONS, () => 503));
  });

  it('the process lives, and serves requests again when the outage ends', async () => {
    const client = createClient(instance, (await createVendor(server)).token);
    startOutage();
    await client.get('/vendor').expect(503);

    proxy.isRefusing = false;

    expect((await client.get('/vendor')).status).toBe(200);
    await expect
      .poll(() => instance.logLines.join(), WAIT_OPTIONS)
      .toContain('LISTEN connection restored');
  });
});

describe('when database connections are cut', () => {
  it.each(COMMIT_FAULTS)(
    'writes interrupted $timing their commit get 503, and are applied once by a retry',
    async ({ phase, expectation }) => {
      const writes = await prepareWrites(server);
      proxy.droppedCommitPhase = phase;
      const statuses = writes.sendWrites(instance);
      await expect.poll(() => proxy.droppedCommitCount, WAIT_OPTIONS).toBe(writes.writeCount);

      proxy.droppedCommitPhase = null;
      proxy.closeConnections();

      expect(new Set(await statuses)).toEqual(new Set([503]));
      await writes[expectation]();
      expect(await writes.sendWrites(instance)).toEqual(SUCCESS_STATUSES);
      await writes.expectAppliedOnce();
    },
  );

  it('every acknowledged write of concurrent clients is applied exactly once', async () => {
    const { failures, results } = await runWorkload(server, {
      getUrl: () => instance.url,
      faultInterval: 3,
      injectFault: async () => proxy.closeConnections(),
    });

    expect(new Set(failures)).toEqual(new Set([503]));
    await expectEachWriteAppliedOnce(results);
  });
});
