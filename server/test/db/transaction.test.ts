import { describe, expect, it } from 'vitest';
import { isDatabaseUnavailableError } from '../../src/db/errors.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function terminateOwnConnection() {
  return runInTransaction(server.pool, (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  ).catch((error) => error);
}

describe('runInTransaction', () => {
  it('rolls back when the operation throws', async () => {
    const transaction = runInTransaction(server.pool, async (client) => {
      await client.query('DELETE FROM tariffs');
      throw new Error('operation failed');
    });

    await expect(transaction).rejects.toThrow('operation failed');
    expect((await server.pool.query('SELECT FROM tariffs')).rowCount).toBe(2);
  });

  it('reports a lost connection as an unavailable database', async () => {
    expect(isDatabaseUnavailableError(await terminateOwnConnection())).toBe(true);
  });

  it('does not return a lost connection to the pool', async () => {
    await terminateOwnConnection();

    expect((await server.client.get('/health')).status).toBe(200);
  });
});
