import pg from 'pg';
import type { Queryable } from './pool.ts';

// For development, tests and benchmarks. A production database is created by its administrator.

export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/soma_dev';

const CONNECTION_TIMEOUT_MS = 5000;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

/** Returns the tables that hold data, as quoted identifiers. */
export async function listTables(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'schema_migrations'
     ORDER BY name`,
  );
  return rows.map(({ name }) => name);
}

/** DELETE takes a few milliseconds on small tables, where TRUNCATE takes hundreds. */
export async function deleteAllRows(database: Queryable): Promise<void> {
  const tables = await listTables(database);
  // Within one statement, foreign keys are checked after all the deletions.
  const deletions = tables.map((table, index) => `deletion_${index} AS (DELETE FROM ${table})`);
  await database.query(`WITH ${deletions.join(', ')} SELECT`);
}
