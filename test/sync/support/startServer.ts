import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

declare global {
  var syncTestServer: ChildProcess | undefined;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(server: ChildProcess, apiUrl: string): Promise<void> {
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error(`The server exited with code ${server.exitCode}`);
    await setTimeout(200);
  }
}

/** Jest's global setup: starts the real server on a database of its own. */
export default async function startServer(): Promise<void> {
  const port = await findFreePort();
  const script = path.join(__dirname, 'serveApi.mts');
  const server = spawn(process.execPath, ['--import', 'tsx', script], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port), LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  globalThis.syncTestServer = server;

  const apiUrl = `http://127.0.0.1:${port}`;
  const [operatorUrl] = (await once(server, 'message')) as [string];
  await waitUntilListening(server, apiUrl);
  process.env.SYNC_TEST_API_URL = apiUrl;
  process.env.SYNC_TEST_OPERATOR_URL = operatorUrl;
}
