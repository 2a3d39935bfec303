import { randomBytes } from 'node:crypto';
import { ensureDatabase, LOCAL_DATABASE_URL, replaceDatabaseName } from '../../src/db/databases.ts';

/** Creates an empty database with a unique name on DATABASE_URL's server, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `soma_test_${randomBytes(8).toString('hex')}`;
  const serverUrl = process.env.DATABASE_URL ?? LOCAL_DATABASE_URL;
  const databaseUrl = replaceDatabaseName(serverUrl, databaseName);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}
