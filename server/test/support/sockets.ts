import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApp } from '../../src/app.ts';
import { createPool } from '../../src/db/pool.ts';
import { startHttpServer, stopHttpServer } from '../../src/http/server.ts';
import type { RealtimeEvent } from '../../src/realtime/events.ts';
import { sendNotifications } from '../../src/realtime/notifications.ts';
import { startRealtimeServer, type RealtimeServer } from '../../src/realtime/server.ts';
import type { TestAccount } from './factories.ts';
import type { TestServer } from './test-server.ts';

export interface TestSocket {
  webSocket: WebSocket;
  closeCode: Promise<number>;
  /** Returns the events of every write that has committed since the previous call. */
  readEvents(): Promise<RealtimeEvent[]>;
}

/** Rejects when the handshake is refused. The socket is closed when the current test ends. */
export async function connectWebSocket(url: string, options = {}): Promise<WebSocket> {
  const webSocket = new WebSocket(url, options);
  await once(webSocket, 'open');
  onTestFinished(() => webSocket.terminate());
  return webSocket;
}

export async function openSocket(
  server: TestServer,
  account: Pick<TestAccount, 'id' | 'token'>,
): Promise<TestSocket> {
  const headers = { Authorization: `Bearer ${account.token}` };
  const webSocket = await connectWebSocket(`${server.url}/ws`, { headers });
  const closeCode = new Promise<number>((resolve) => webSocket.on('close', resolve));
  const events = [];
  webSocket.on('message', (message) => events.push(JSON.parse(String(message))));

  // Notifications arrive in commit order, so a marker event follows all earlier ones. That lets a
  // test assert that an event was not sent without waiting for a timeout.
  async function readEvents(): Promise<RealtimeEvent[]> {
    const event = { type: 'batch.deleted', batchId: randomUUID() } as const;
    const isMarker = ({ batchId }) => batchId === event.batchId;
    await sendNotifications(server.pool, [{ kind: 'vendorEvent', vendorId: account.id, event }]);
    while (!events.some(isMarker)) await once(webSocket, 'message');
    return events.splice(0).filter((item) => !isMarker(item) && item.type !== 'heartbeat');
  }

  // Discards the events of the test's setup.
  await readEvents();
  return { webSocket, closeCode, readEvents };
}

/** Starts another instance on the database and media of `server`, until the current test ends. */
export async function startSecondInstance(
  server: TestServer,
  realtimeOptions = {},
): Promise<TestServer & { realtimeServer: RealtimeServer }> {
  const instance = { ...server, pool: createPool(server.databaseUrl, server.logger) };
  const httpServer = await startHttpServer(createApp(instance), { host: '127.0.0.1', port: 0 });
  const realtimeServer = await startRealtimeServer(httpServer, instance, {
    databaseUrl: server.databaseUrl,
    ...realtimeOptions,
  });
  onTestFinished(async () => {
    await realtimeServer.stop();
    await stopHttpServer(httpServer);
    await instance.pool.end();
  });
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return { ...instance, url, realtimeServer };
}
