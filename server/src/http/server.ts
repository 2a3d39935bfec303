import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

export interface ListenAddress {
  host: string;
  port: number;
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: ListenAddress,
): Promise<Server> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return server;
}

/** Refuses new connections and resolves when the requests in progress have finished. */
export async function stopHttpServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}

export function waitForShutdownSignal(): Promise<unknown> {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
