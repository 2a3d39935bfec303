// Starts the development server on a new database.
import { rm } from 'node:fs/promises';

import { dropDatabase } from '../../server/src/db/databases.ts';
import { getTestDatabaseUrl, MEDIA_DIRECTORY } from './settings.ts';

process.env.MEDIA_DIRECTORY = MEDIA_DIRECTORY;
await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
await dropDatabase(getTestDatabaseUrl());
await import('../../dev/server/main.ts');
