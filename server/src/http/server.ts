import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

const HEADERS_TIMEOUT_MS = 20_000;

/** Enough to upload a 10 MB draft at 20 kB/s. */
const REQUEST_TIMEOUT_MS = 600_000;

/** Ends a request or response that makes no progress. It exceeds the database's timeouts. */
const INACTIVITY_TIMEOUT_MS = 60_000;

/** Above the 60 s of common proxies, so that a proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Below the 30 s after which container platforms follow SIGTERM with SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

const IDLE_CHECK_INTERVAL_MS = 50;

export interface ListenOptions {
  host: string;
  port: number;
  inactivityTimeoutMs?: number;
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port, inactivityTimeoutMs = INACTIVITY_TIMEOUT_MS }: ListenOptions,
): Promise<Server> {
  const timeouts = {
    headersTimeout: HEADERS_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  const server = createServer(timeouts, listener).setTimeout(inactivityTimeoutMs);
  await once(server.listen(port, host), 'listening');
  return server;
}

/** Refuses new connections, and waits up to `timeoutMs` for the requests in progress. */
export async function stopHttpServer(
  server: Server,
  timeoutMs = SHUTDOWN_TIMEOUT_MS,
): Promise<void> {
  // `close` ends only the connections that are idle now. The others would go on serving requests.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** The listeners stay, because npm forwards a signal that the process may also get directly. */
export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
