import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOCAL_DATABASE_URL, replaceDatabaseName } from '../../server/src/db/databases.ts';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4200);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MEDIA_DIRECTORY = path.join(tmpdir(), `soma-e2e-media-${API_PORT}`);

/**
 * The API address inside the exported preview, which Chromium maps to API_URL. Metro inlines the
 * address and caches the result, so it must not change with E2E_PORT.
 */
export const BUNDLED_API_HOST = 'api.localhost';
export const BUNDLED_API_URL = `http://${BUNDLED_API_HOST}`;

/** A database of this run's own, on the PostgreSQL server that DATABASE_URL names. */
export function getTestDatabaseUrl(): string {
  const serverUrl = process.env.DATABASE_URL ?? LOCAL_DATABASE_URL;
  return replaceDatabaseName(serverUrl, `soma_e2e_${PREVIEW_PORT}`);
}

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
