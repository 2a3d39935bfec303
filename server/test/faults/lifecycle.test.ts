import { once } from 'node:events';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../src/db/databases.ts';
import { SOCKET_CLOSE_CODES } from '../../src/domain/realtime.ts';
import { writeTemporaryFile } from '../support/admin.ts';
import { createTemporaryDatabase } from '../support/database.ts';
import { buildBatchInput, createVendor } from '../support/factories.ts';
import { startProcess, WAIT_OPTIONS } from '../support/processes.ts';
import { openRequest } from '../support/requests.ts';
import { openSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('on SIGTERM the server', () => {
  let vendor;
  let instance;

  beforeEach(async () => {
    server.clock.set(new Date());
    vendor = await createVendor(server);
    instance = await startProcess(server);
  });

  /** Resolves when the server has read the headers. The connection is kept alive afterwards. */
  async function startUpload() {
    const headers = { Expect: '100-continue', Connection: 'keep-alive' };
    const upload = openRequest(`${instance.url}/batches`, 'POST', vendor.token, headers);
    await once(upload.request, 'continue');
    return upload;
  }

  function waitUntilStopping() {
    return expect.poll(() => instance.logLines.join(), WAIT_OPTIONS).toContain('server stopping');
  }

  it('finishes a request in progress despite a repeated signal, then exits with 0', async () => {
    const { request, response } = await startUpload();

    const exitCode = instance.stop('SIGTERM');
    await waitUntilStopping();
    void instance.stop('SIGTERM');
    request.end(JSON.stringify(buildBatchInput()));

    expect((await response).resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('refuses new connections while it finishes', async () => {
    const { request, response } = await startUpload();

    void instance.stop('SIGTERM');
    await waitUntilStopping();

    await expect(fetch(`${instance.url}/health`)).rejects.toThrow('fetch failed');
    request.end();
    await response;
  });

  it('tells its sockets to reconnect, then exits with 0', async () => {
    const socket = await openSocket({ ...server, url: instance.url }, vendor);

    const exitCode = instance.stop('SIGTERM');

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
    expect(await exitCode).toBe(0);
  });
});

describe('the server refuses to start', () => {
  it('on a database with pending migrations', async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const start = startProcess(server, { DATABASE_URL: databaseUrl });

    await expect(start).rejects.toThrow(/code 1.*npm run migrate/s);
  });

  it('when it cannot write to the media directory', async () => {
    const start = startProcess(server, { MEDIA_DIRECTORY: await writeTemporaryFile('') });

    await expect(start).rejects.toThrow(/code 1.*ENOTDIR/s);
  });
});
