import type { Pool, PoolClient } from 'pg';
import { isDatabaseUnavailableError } from './errors.ts';

/** Resolves to false when the connection is unusable. */
function rollBack(client: PoolClient): Promise<boolean> {
  return client.query('ROLLBACK').then(
    () => true,
    () => false,
  );
}

export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // Closing a connection also rolls back, and does not wait for one that has stopped answering.
    isConnectionBroken = isDatabaseUnavailableError(error) || !(await rollBack(client));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Every query of `operation` sees the same committed state, so that their figures agree. */
export function runInSnapshot<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return operation(client);
  });
}
