// Starts the development server on a new database.
import { dropDatabase } from '../../server/src/db/databases.ts';
import { getTestDatabaseUrl } from './settings.ts';

await dropDatabase(getTestDatabaseUrl());
await import('../../dev/server/main.ts');
