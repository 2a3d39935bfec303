import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { createPool } from '../../src/db/pool.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { MEGABYTE } from '../../src/http/body-formats.ts';
import { startHttpServer, stopHttpServer } from '../../src/http/server.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import {
  buildBatchInput,
  createClient,
  createDraft,
  createVendor,
  saveDraft,
} from '../support/factories.ts';
import { OPERATIONS } from '../support/openapi.ts';
import { openRequest } from '../support/requests.ts';
import { createScenario } from '../support/scenario.ts';
import { useTestServer } from '../support/test-server.ts';

const SHORT_TIMEOUT_MS = 1000;

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

async function startInstance({ poolOptions = {}, httpOptions = {} }) {
  const pool = createPool(server.databaseUrl, server.logger, poolOptions);
  const options = { host: '127.0.0.1', port: 0, ...httpOptions };
  const httpServer = await startHttpServer(createApp({ ...server, pool }), options);
  onTestFinished(async () => {
    await stopHttpServer(httpServer, 0);
    await pool.end();
  });
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return { url, httpServer, client: createClient({ url }, vendor.token) };
}

describe('an oversized body', () => {
  it('is refused by every operation from its Content-Length, before it is sent', async () => {
    const { requests } = await createScenario(server);

    for (const { operationId, path, method } of OPERATIONS.filter((item) => item.requestBody)) {
      const { id, token } = requests[operationId];
      const url = server.url + path.replace('{id}', id);
      const { response } = openRequest(url, method, token, { 'Content-Length': 11 * MEGABYTE });

      expect((await response).statusCode, operationId).toBe(413);
    }
  });

  it.each([
    ['POST', '/batches', 'application/json'],
    ['PUT', '/vendor/photo', 'multipart/form-data; boundary=boundary'],
  ])('without a length is refused by %s %s before it ends', async (method, path, contentType) => {
    const headers = { 'Content-Type': contentType };
    const { request, response } = openRequest(server.url + path, method, vendor.token, headers);

    request.write(Buffer.alloc(11 * MEGABYTE, ' '));

    expect((await response).statusCode).toBe(413);
  });

  it('is refused when it is small only while compressed', async () => {
    const headers = { 'Content-Encoding': 'gzip' };
    const { request, response } = openRequest(
      `${server.url}/batches`,
      'POST',
      vendor.token,
      headers,
    );

    request.end(gzipSync(Buffer.alloc(11 * MEGABYTE, ' ')));

    expect((await response).statusCode).toBe(413);
  });

  it('of very many invalid stops gets a bounded list of errors', async () => {
    const input = buildBatchInput({ stops: Array(80_000).fill({}) });

    const { body } = await vendor.client.post('/batches').send(input).expect(400);

    expect(body.errors).toHaveLength(1000);
  });
});

describe('database timeouts', () => {
  it('are set on every connection', async () => {
    const { rows } = await server.pool.query(
      `SELECT current_setting('statement_timeout') AS statement,
         current_setting('idle_in_transaction_session_timeout') AS "idleTransaction"`,
    );

    expect(rows).toEqual([{ statement: '30s', idleTransaction: '30s' }]);
  });

  it('answer 503 to a write that waits too long for a lock', async () => {
    const draft = await createDraft(vendor);
    const { client } = await startInstance({
      poolOptions: { statement_timeout: SHORT_TIMEOUT_MS },
    });

    const response = await runInTransaction(server.pool, async (lockHolder) => {
      await lockHolder.query('SELECT FROM batches FOR UPDATE');
      return saveDraft({ ...vendor, client }, draft);
    });

    expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });

  it('replace a connection that stops answering without closing', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const poolOptions = { connectionString: proxy.databaseUrl, query_timeout: SHORT_TIMEOUT_MS };
    const { client } = await startInstance({ poolOptions });
    await client.get('/vendor').expect(200);

    proxy.stopForwarding();

    expect((await client.get('/vendor')).status).toBe(503);
    expect((await client.get('/vendor')).status).toBe(200);
  });
});

describe('request timeouts', () => {
  it('are set for the headers, the whole request and inactivity', async () => {
    const { httpServer } = await startInstance({});

    expect(httpServer).toMatchObject({
      headersTimeout: 20_000,
      requestTimeout: 600_000,
      timeout: 60_000,
    });
  });

  it('disconnect a client whose upload stalls', async () => {
    const { url } = await startInstance({ httpOptions: { inactivityTimeoutMs: SHORT_TIMEOUT_MS } });

    const { response } = openRequest(`${url}/batches`, 'POST', vendor.token);

    await expect(response).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  it('keep a stalled upload from blocking a shutdown', async () => {
    const { url, httpServer } = await startInstance({});
    const { response } = openRequest(`${url}/batches`, 'POST', vendor.token);
    await once(httpServer, 'request');

    const shutdown = stopHttpServer(httpServer, 100);

    await expect(response).rejects.toMatchObject({ code: 'ECONNRESET' });
    await shutdown;
  });
});
