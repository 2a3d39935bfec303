import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { SOCKET_CLOSE_CODES } from '../../src/domain/realtime.ts';
import { LISTENER_APPLICATION_NAME } from '../../src/realtime/listener.ts';
import { runAdminCommand } from '../support/admin.ts';
import { createAccount, createClient, createVendor, getBatch } from '../support/factories.ts';
import { createAssignment, deliverStop, startStop } from '../support/heroes.ts';
import { connectWebSocket, openSocket, startSecondInstance } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

const server = useTestServer();

describe('two instances', () => {
  it("sends a rider's update through one instance to the vendor on the other", async () => {
    const { vendor, hero, stops } = await createAssignment(server);
    const socket = await openSocket(await startSecondInstance(server), vendor);

    await startStop(hero, stops[0]).expect(200);

    expect(await socket.readEvents()).toMatchObject([
      { type: 'stop.updated', stopId: stops[0].id, status: 'in_transit' },
      { type: 'batch.updated', status: 'in_progress' },
    ]);
  });

  it("sends a rider's update to no other vendor on either instance", async () => {
    const { hero, stops } = await createAssignment(server);
    const otherVendor = await createVendor(server);
    const firstSocket = await openSocket(server, otherVendor);
    const secondSocket = await openSocket(await startSecondInstance(server), otherVendor);

    await startStop(hero, stops[0]).expect(200);
    await deliverStop(hero, stops[0]).expect(200);

    for (const socket of [firstSocket, secondSocket]) {
      // Each read's marker event reaches both sockets.
      const events = (await socket.readEvents()).filter(({ type }) => type !== 'batch.deleted');
      expect(events).toEqual([]);
    }
  });

  it('serves a photo that the other instance stored', async () => {
    const { vendor, hero, stops } = await createAssignment(server);
    await startStop(hero, stops[0]).expect(200);
    await deliverStop(hero, stops[0]).expect(200);
    const client = createClient(await startSecondInstance(server), vendor.token);

    const response = await client.get(`/stops/${stops[0].id}/proof`);

    expect(response.type).toBe('image/jpeg');
  });

  it("sends an operator command's change", async () => {
    const vendor = await createVendor(server, { approvalStatus: 'pending' });
    const socket = await openSocket(await startSecondInstance(server), vendor);

    await runAdminCommand(server, 'set-approval', vendor.email, 'rejected', '--note', 'No permit');

    expect(await socket.readEvents()).toMatchObject([
      { type: 'vendor.updated', approvalStatus: 'rejected', rejectionNote: 'No permit' },
    ]);
  });
});

describe('a lost LISTEN connection', () => {
  async function terminateListener() {
    const { rowCount } = await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [LISTENER_APPLICATION_NAME],
    );
    expect(rowCount).toBe(1);
  }

  it('closes the socket, so that a refetch shows the change that it missed', async () => {
    const { vendor, hero, batch, stops } = await createAssignment(server);
    const socket = await openSocket(server, vendor);

    await terminateListener();
    await startStop(hero, stops[0]).expect(200);

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
    expect((await getBatch(vendor, batch.id)).status).toBe('in_progress');
  });

  it('sends events again after the client reconnects', async () => {
    const { vendor, hero, stops } = await createAssignment(server);
    const firstSocket = await openSocket(server, vendor);
    await terminateListener();
    await firstSocket.closeCode;
    const secondSocket = await openSocket(server, vendor);

    await startStop(hero, stops[0]).expect(200);

    expect((await secondSocket.readEvents())[0]).toMatchObject({ stopId: stops[0].id });
  });
});

describe('the connection', () => {
  async function connectWithShortHeartbeat(options = {}) {
    const { token } = await createAccount(server);
    const instance = await startSecondInstance(server, { heartbeatIntervalMs: 200 });
    return connectWebSocket(`${instance.url}/ws?token=${token}`, options);
  }

  it('receives heartbeat messages', async () => {
    const webSocket = await connectWithShortHeartbeat();

    const [message] = await once(webSocket, 'message');

    expect(JSON.parse(message)).toEqual({ type: 'heartbeat' });
  });

  it('stays open while the client answers pings', async () => {
    const webSocket = await connectWithShortHeartbeat();

    for (let pingCount = 0; pingCount < 3; pingCount += 1) await once(webSocket, 'ping');

    expect(webSocket.readyState).toBe(webSocket.OPEN);
  });

  it('is dropped when the client does not answer a ping', async () => {
    const webSocket = await connectWithShortHeartbeat({ autoPong: false });

    const [closeCode] = await once(webSocket, 'close');

    expect(closeCode).toBe(ABNORMAL_CLOSURE);
  });

  it('is closed when the client sends a large message', async () => {
    const socket = await openSocket(server, await createAccount(server));

    socket.webSocket.send('a'.repeat(2000));

    expect(await socket.closeCode).toBe(MESSAGE_TOO_BIG);
  });

  it('is closed with the restart code when the instance stops', async () => {
    const instance = await startSecondInstance(server);
    const socket = await openSocket(instance, await createAccount(server));

    await instance.realtimeServer.stop();

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
  });
});
