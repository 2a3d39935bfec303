import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.ts';
import { startListener } from '../../src/realtime/listener.ts';
import { NOTIFICATION_CHANNEL, sendNotifications } from '../../src/realtime/notifications.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { useTestServer } from '../support/test-server.ts';

const WAIT_OPTIONS = { timeout: 20_000 };

const server = useTestServer();

function buildNotification(sessionId) {
  return { kind: 'sessionEnded', vendorId: 'vendor-1', sessionId } as const;
}

async function startTestListener(databaseUrl = server.databaseUrl) {
  const callbacks = { onNotification: vi.fn(), onReconnect: vi.fn() };
  const options = { databaseUrl, logger: server.logger, healthCheckIntervalMs: 200 };
  const listener = await startListener({ ...options, ...callbacks });
  onTestFinished(() => listener.stop());
  return callbacks;
}

describe('startListener', () => {
  it('receives nothing from a transaction that rolls back', async () => {
    const { onNotification } = await startTestListener();
    const transaction = runInTransaction(server.pool, async (client) => {
      await sendNotifications(client, [buildNotification('rolled-back')]);
      throw new Error('Rollback');
    });
    await expect(transaction).rejects.toThrow('Rollback');

    await sendNotifications(server.pool, [buildNotification('committed')]);

    await expect
      .poll(() => onNotification.mock.calls, WAIT_OPTIONS)
      .toEqual([[buildNotification('committed')]]);
  });

  it('continues after a payload that is not JSON', async () => {
    const { onNotification } = await startTestListener();

    await server.pool.query('SELECT pg_notify($1, $2)', [NOTIFICATION_CHANNEL, 'not JSON']);
    await sendNotifications(server.pool, [buildNotification('valid')]);

    await expect.poll(() => onNotification, WAIT_OPTIONS).toHaveBeenCalledOnce();
  });

  it('retries until the database accepts connections again', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const { onReconnect } = await startTestListener(proxy.databaseUrl);
    proxy.isRefusing = true;
    proxy.closeConnections();
    await expect.poll(() => proxy.refusalCount, WAIT_OPTIONS).toBeGreaterThanOrEqual(2);

    proxy.isRefusing = false;

    await expect.poll(() => onReconnect, WAIT_OPTIONS).toHaveBeenCalledOnce();
  });

  it('replaces a connection that stops answering without closing', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const { onReconnect } = await startTestListener(proxy.databaseUrl);

    proxy.stopForwarding();

    await expect.poll(() => onReconnect, WAIT_OPTIONS).toHaveBeenCalledOnce();
  });
});
