import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.ts';
import { SOCKET_CLOSE_CODES } from '../../src/domain/realtime.ts';
import { endSessions, signIn } from '../../src/modules/auth/service.ts';
import { setApproval } from '../../src/modules/vendors/service.ts';
import { KUMASI_PICKUP } from '../support/cities.ts';
import { buildVendorInput, createAccount, createVendor, PASSWORD } from '../support/factories.ts';
import { createHero, setAvailability } from '../support/heroes.ts';
import { connectWebSocket, openSocket, startSecondInstance } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function listHeroIdsInEvents(socket) {
  return (await socket.readEvents()).flatMap((event) => event.heroId ?? []);
}

describe('the handshake', () => {
  it('accepts the token in the query string', async () => {
    const { token } = await createAccount(server);

    const webSocket = await connectWebSocket(`${server.url}/ws?token=${token}`);

    expect(webSocket.readyState).toBe(webSocket.OPEN);
  });

  it('keeps a token in the query string out of the log', async () => {
    const { token } = await createAccount(server);

    await connectWebSocket(`${server.url}/ws?token=${token}`);

    expect(server.logLines.join('')).not.toContain(token);
  });

  it.each(['/ws', '/ws?token=', '/ws?token=unknown'])('answers 401 to %s', async (path) => {
    await expect(connectWebSocket(server.url + path)).rejects.toThrow('401');
  });

  it("answers 401 to a hero's token", async () => {
    const { token } = await createHero(server);

    await expect(connectWebSocket(`${server.url}/ws?token=${token}`)).rejects.toThrow('401');
  });

  it('answers 404 on another path', async () => {
    const { token } = await createAccount(server);

    await expect(connectWebSocket(`${server.url}/events?token=${token}`)).rejects.toThrow('404');
  });
});

describe('hero event permissions', () => {
  it.each([
    ['is pending', { approvalStatus: 'pending' as const }],
    ['is in another city', { cityName: 'Kumasi' as const }],
  ])('sends no hero event to a vendor who %s', async (_, vendorOptions) => {
    const hero = await createHero(server);
    const socket = await openSocket(server, await createVendor(server, vendorOptions));

    await setAvailability(hero, 'busy').expect(200);

    expect(await socket.readEvents()).toEqual([]);
  });

  it('sends the approval, then hero events, to a socket that was open before it', async () => {
    const hero = await createHero(server);
    const vendor = await createVendor(server, { approvalStatus: 'pending' });
    const socket = await openSocket(server, vendor);

    await setApproval(server, { email: vendor.email, approvalStatus: 'approved' });
    await setAvailability(hero, 'busy').expect(200);

    expect(await socket.readEvents()).toMatchObject([
      { type: 'vendor.updated', approvalStatus: 'approved' },
      { type: 'hero.availability', heroId: hero.id },
    ]);
  });

  it('stops sending hero events when the vendor is suspended', async () => {
    const hero = await createHero(server);
    const vendor = await createVendor(server);
    const socket = await openSocket(server, vendor);

    await setApproval(server, { email: vendor.email, approvalStatus: 'suspended' });
    await setAvailability(hero, 'busy').expect(200);

    expect(await listHeroIdsInEvents(socket)).toEqual([]);
  });

  it("sends only the new city's hero events after a change of city is approved", async () => {
    const accraHero = await createHero(server);
    const kumasiHero = await createHero(server, { cityName: 'Kumasi' });
    const vendor = await createVendor(server);
    const socket = await openSocket(server, vendor);
    const pickup = { pickupLat: KUMASI_PICKUP.lat, pickupLng: KUMASI_PICKUP.lng };
    await vendor.client.put('/vendor').send(buildVendorInput(kumasiHero.cityId, pickup));
    await setApproval(server, { email: vendor.email, approvalStatus: 'approved' });

    await setAvailability(accraHero, 'busy').expect(200);
    await setAvailability(kumasiHero, 'busy').expect(200);

    expect(await listHeroIdsInEvents(socket)).toEqual([kumasiHero.id]);
  });

  it('stops sending hero events when a profile edit returns the vendor to pending', async () => {
    const hero = await createHero(server);
    const vendor = await createVendor(server);
    const socket = await openSocket(server, vendor);
    const input = buildVendorInput(vendor.cityId, { businessName: 'Ama’s Grill' });

    await vendor.client.put('/vendor').send(input).expect(200);
    await setAvailability(hero, 'busy').expect(200);

    expect(await socket.readEvents()).toMatchObject([{ approvalStatus: 'pending' }]);
  });
});

describe('ending a session', () => {
  async function openSocketInNewSession(instance, { id, email }) {
    const { token } = await signIn(server, { email, password: PASSWORD });
    return openSocket(instance, { id, token });
  }

  it('closes its socket on another instance', async () => {
    const account = await createAccount(server);
    const socket = await openSocket(await startSecondInstance(server), account);

    await account.client.post('/auth/logout').expect(204);

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.sessionEnded);
  });

  it("leaves the socket of the account's other session open", async () => {
    const account = await createAccount(server);
    const otherSocket = await openSocketInNewSession(server, account);

    await account.client.post('/auth/logout').expect(204);

    await otherSocket.readEvents();
    expect(otherSocket.webSocket.readyState).toBe(otherSocket.webSocket.OPEN);
  });

  it("closes every socket when all of the account's sessions end", async () => {
    const account = await createAccount(server);
    const firstSocket = await openSocket(server, account);
    const secondSocket = await openSocketInNewSession(await startSecondInstance(server), account);

    await runInTransaction(server.pool, (client) => endSessions(client, account.id));

    expect(await firstSocket.closeCode).toBe(SOCKET_CLOSE_CODES.sessionEnded);
    expect(await secondSocket.closeCode).toBe(SOCKET_CLOSE_CODES.sessionEnded);
  });
});
