import { beforeEach, describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { startProcess, WAIT_OPTIONS } from '../support/processes.ts';
import { useTestServer } from '../support/test-server.ts';
import { COMMIT_FAULTS, prepareWrites, SUCCESS_STATUSES } from './commit-faults.ts';
import { expectEachWriteAppliedOnce, runWorkload } from './workload.ts';

const server = useTestServer();

beforeEach(() => server.clock.set(new Date()));

describe('after SIGKILL and a restart', { timeout: 90_000 }, () => {
  it.each(COMMIT_FAULTS)(
    'writes interrupted $timing their commit are applied once by a retry',
    async ({ phase, expectation }) => {
      const writes = await prepareWrites(server);
      const proxy = await startDatabaseProxy(server.databaseUrl);
      const instance = await startProcess(server, { DATABASE_URL: proxy.databaseUrl });
      proxy.droppedCommitPhase = phase;
      const statuses = writes.sendWrites(instance);
      await expect.poll(() => proxy.droppedCommitCount, WAIT_OPTIONS).toBe(writes.writeCount);

      await instance.stop('SIGKILL');

      expect(new Set(await statuses)).toEqual(new Set(['no response']));
      await writes[expectation]();
      expect(await writes.sendWrites(await startProcess(server))).toEqual(SUCCESS_STATUSES);
      await writes.expectAppliedOnce();
    },
  );

  it('every acknowledged write of concurrent clients is applied exactly once', async () => {
    let instance = await startProcess(server);

    const { failures, results } = await runWorkload(server, {
      getUrl: () => instance.url,
      faultInterval: 12,
      async injectFault() {
        await instance.stop('SIGKILL');
        instance = await startProcess(server);
      },
    });

    expect(failures).toContain('no response');
    await expectEachWriteAppliedOnce(results);
  });
});
