import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations and returns their names. Concurrent callers run in turn. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}
