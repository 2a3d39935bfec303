import { expect } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.ts';
import type { TestServer } from './test-server.ts';

async function countBlockedQueries({ pool }: TestServer): Promise<number> {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Locks the rows that `selectSql` returns until every request waits for a lock, then releases
 * them. The requests' transactions therefore overlap, and they get a row in the given order.
 */
export async function raceRequests<Result>(
  server: TestServer,
  selectSql: string,
  requests: (() => PromiseLike<Result>)[],
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  await runInTransaction(server.pool, async (client) => {
    await client.query(`${selectSql} FOR UPDATE`);
    for (const sendRequest of requests) {
      results.push(Promise.resolve(sendRequest()));
      await expect
        .poll(() => countBlockedQueries(server), { timeout: 20_000 })
        .toBe(results.length);
    }
  });
  return Promise.all(results);
}
