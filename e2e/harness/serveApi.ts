// Starts the development server on a new database.
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase } from '../../server/src/db/databases.ts';
import { API_PORT, getTestDatabaseUrl } from './settings.ts';

process.env.MEDIA_DIRECTORY = path.join(tmpdir(), `soma-e2e-media-${API_PORT}`);
await rm(process.env.MEDIA_DIRECTORY, { recursive: true, force: true });
await dropDatabase(getTestDatabaseUrl());
await import('../../dev/server/main.ts');
