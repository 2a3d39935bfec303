import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { beforeAll, beforeEach } from 'vitest';
import { createApp } from '../../src/app.ts';
import { deleteAllRows, dropDatabase } from '../../src/db/databases.ts';
import { runMigrations } from '../../src/db/migrations.ts';
import { createPool } from '../../src/db/pool.ts';
import type { AppDependencies } from '../../src/dependencies.ts';
import { startHttpServer, stopHttpServer } from '../../src/http/server.ts';
import { createLogger } from '../../src/logger.ts';
import type { Mail } from '../../src/mail/mailer.ts';
import { createFileMediaStore } from '../../src/media/media-store.ts';
import { RATE_LIMITS } from '../../src/modules/rate-limits/limits.ts';
import { startRealtimeServer } from '../../src/realtime/server.ts';
import type { Clock } from '../../src/time/clock.ts';
import { seedCities } from './cities.ts';
import { createTemporaryDatabase } from './database.ts';

/** The clock's time at the start of each test. */
export const START_TIME = '2026-06-11T10:00:00.000Z';

/** Stands still until a test moves it. */
export interface TestClock extends Clock {
  set(time: string | Date): void;
  advance(milliseconds: number): void;
}

export interface TestServer extends AppDependencies {
  clock: TestClock;
  databaseUrl: string;
  mediaDirectory: string;
  url: string;
  /** Sends requests without a token. */
  client: supertest.Agent;
  /** The current test's log output. */
  logLines: string[];
  /** The current test's mail, unless the test replaces `mailer`. */
  sentMails: Mail[];
}

function createTestClock(): TestClock {
  let currentTimeMs = Date.parse(START_TIME);
  return {
    now: () => new Date(currentTimeMs),
    set(time) {
      currentTimeMs = new Date(time).getTime();
    },
    advance(milliseconds) {
      currentTimeMs += milliseconds;
    },
  };
}

/** The other fields are set by `startTestServer`. */
export function createTestServer(): TestServer {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  return { clock: createTestClock(), logger, logLines } as TestServer;
}

function resetStandIns(server: TestServer): void {
  server.clock.set(START_TIME);
  server.logLines.length = 0;
  server.rateLimits = RATE_LIMITS;
  server.sentMails = [];
  server.mailer = { send: async (mail) => void server.sentMails.push(mail) };
  server.mediaStore = createFileMediaStore(server.mediaDirectory);
}

/** Migrates and serves the database. The returned function stops the server and drops it. */
export async function startTestServer(
  server: TestServer,
  databaseUrl: string,
): Promise<() => Promise<void>> {
  await runMigrations(databaseUrl);
  server.databaseUrl = databaseUrl;
  server.pool = createPool(databaseUrl, server.logger);
  server.mediaDirectory = await mkdtemp(join(tmpdir(), 'soma-test-'));
  resetStandIns(server);
  const httpServer = await startHttpServer(createApp(server), { host: '127.0.0.1', port: 0 });
  const realtimeServer = await startRealtimeServer(httpServer, server, server);
  server.url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  server.client = supertest.agent(server.url);

  return async () => {
    await realtimeServer.stop();
    await stopHttpServer(httpServer);
    await server.pool.end();
    await dropDatabase(databaseUrl);
    await rm(server.mediaDirectory, { recursive: true });
  };
}

/**
 * Gives the calling test file a database and an HTTP server of its own. Each test starts with the
 * cities of `cities.ts` and no other data. The result's fields are set before the first test.
 */
export function useTestServer(): TestServer {
  const server = createTestServer();

  // Vitest runs the function that this hook returns after the file's last test.
  beforeAll(async () => startTestServer(server, await createTemporaryDatabase()));

  beforeEach(async () => {
    resetStandIns(server);
    await deleteAllRows(server.pool);
    await seedCities(server);
  });

  return server;
}
