import { randomBytes } from 'node:crypto';
import {
  ensureDatabase,
  listTables,
  LOCAL_DATABASE_URL,
  replaceDatabaseName,
} from '../../src/db/databases.ts';
import type { Queryable } from '../../src/db/pool.ts';

/** Creates an empty database with a unique name on DATABASE_URL's server, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `soma_test_${randomBytes(8).toString('hex')}`;
  const serverUrl = process.env.DATABASE_URL ?? LOCAL_DATABASE_URL;
  const databaseUrl = replaceDatabaseName(serverUrl, databaseName);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

/** Returns each table's rows as sorted text. */
export async function readAllRows(database: Queryable): Promise<Record<string, string[]>> {
  const columns = (await listTables(database)).map(
    (table) => `ARRAY(SELECT row_value::text FROM ${table} AS row_value ORDER BY 1) AS ${table}`,
  );
  return (await database.query(`SELECT ${columns.join(', ')}`)).rows[0];
}

/** Leaves out the counters that a refused request may also increment. */
export async function readStoredData(database: Queryable): Promise<Record<string, string[]>> {
  const { rate_limits, batch_reference_counters, ...tables } = await readAllRows(database);
  return tables;
}
