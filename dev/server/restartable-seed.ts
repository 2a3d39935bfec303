import { deleteAllRows } from '../../server/src/db/databases.ts';
import type { Queryable } from '../../server/src/db/pool.ts';

/** Exists only while a database that had no account is being seeded. */
const MARKER_TABLE = 'unfinished_seed';

/**
 * Runs `seed`, after discarding the rows of a first seed that was interrupted. The server does not
 * listen until a seed has finished, so those rows are all sample data.
 */
export async function runRestartableSeed(
  database: Queryable,
  seed: () => Promise<void>,
): Promise<void> {
  const marker = await database.query('SELECT FROM pg_tables WHERE tablename = $1', [MARKER_TABLE]);
  const accounts = await database.query('SELECT FROM accounts LIMIT 1');
  if (marker.rowCount === 1) await deleteAllRows(database);
  else if (accounts.rowCount === 0) await database.query(`CREATE TABLE ${MARKER_TABLE} ()`);

  await seed();
  await database.query(`DROP TABLE IF EXISTS ${MARKER_TABLE}`);
}
