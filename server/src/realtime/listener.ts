import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { NOTIFICATION_CHANNEL, type Notification } from './notifications.ts';

/** Identifies the connection in `pg_stat_activity`. */
export const LISTENER_APPLICATION_NAME = 'soma-listener';

const RESPONSE_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 10_000;

export interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  healthCheckIntervalMs?: number;
  onNotification: (notification: Notification) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
}

export interface Listener {
  stop(): Promise<void>;
}

async function connectAndListen(options: ListenerOptions): Promise<pg.Client> {
  const { databaseUrl, logger, onNotification } = options;
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: LISTENER_APPLICATION_NAME,
    connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
  });
  // Without a listener, an 'error' event ends the process.
  client.on('error', () => {});
  client.on('notification', ({ payload = '' }) => {
    try {
      onNotification(JSON.parse(payload) as Notification);
    } catch (error) {
      logger.error({ err: error }, 'notification could not be delivered');
    }
  });

  try {
    await client.connect();
    await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** A connection that a firewall or a failover drops silently fails only when it is used. */
async function runHealthChecks(
  client: pg.Client,
  intervalMs: number,
  signal: AbortSignal,
): Promise<never> {
  while (true) {
    await delay(intervalMs, undefined, { signal });
    await client.query('SELECT');
  }
}

/** Resolves once it is listening, then keeps a LISTEN connection open until it is stopped. */
export async function startListener(options: ListenerOptions): Promise<Listener> {
  const { logger, onReconnect, healthCheckIntervalMs = HEALTH_CHECK_INTERVAL_MS } = options;
  const stopController = new AbortController();
  const { signal } = stopController;

  function logFailure(error: unknown): void {
    if (!signal.aborted) logger.warn({ err: error }, 'LISTEN connection failed');
  }

  async function reconnectClient(): Promise<pg.Client | null> {
    while (!signal.aborted) {
      try {
        await delay(RECONNECT_DELAY_MS, undefined, { signal });
        const client = await connectAndListen(options);
        logger.info('LISTEN connection restored');
        onReconnect();
        return client;
      } catch (error) {
        logFailure(error);
      }
    }
    return null;
  }

  async function maintainConnection(firstClient: pg.Client): Promise<void> {
    for (let client: pg.Client | null = firstClient; client; client = await reconnectClient()) {
      const healthChecks = runHealthChecks(client, healthCheckIntervalMs, signal);
      await Promise.race([once(client, 'end'), healthChecks]).catch(logFailure);
      await client.end();
    }
  }

  const completion = maintainConnection(await connectAndListen(options));
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
