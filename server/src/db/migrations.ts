import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { isMissingTableError } from './errors.ts';
import type { Queryable } from './pool.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';

/** Applies the pending migrations and returns their names. Concurrent callers run in turn. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}

export async function listMigrationNames(): Promise<string[]> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames.filter((name) => name.endsWith('.sql')).map((name) => basename(name, '.sql'));
}

async function selectAppliedNames(database: Queryable): Promise<string[]> {
  try {
    const { rows } = await database.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(({ name }) => name);
  } catch (error) {
    if (isMissingTableError(error)) return [];
    throw error;
  }
}

/** Accepts a newer schema, which an instance of the previous version meets during a rollout. */
export async function assertMigrated(database: Queryable): Promise<void> {
  const appliedNames = await selectAppliedNames(database);
  const pendingNames = (await listMigrationNames()).filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}; run "npm run migrate" first`);
  }
}
