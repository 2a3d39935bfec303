import { once } from 'node:events';

/** Jest's global teardown. */
export default async function stopServer(): Promise<void> {
  const server = globalThis.syncTestServer;
  if (server?.kill('SIGTERM')) await once(server, 'exit');
}
