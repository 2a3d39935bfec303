import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { NOTIFICATION_CHANNEL } from '../../src/realtime/notifications.ts';
import { buildBatchInput, createVendor, PASSWORD } from '../support/factories.ts';
import { mapOperations, OPERATIONS, sendOperation } from '../support/openapi.ts';
import { WAIT_OPTIONS } from '../support/processes.ts';
import { createScenario } from '../support/scenario.ts';
import { useTestServer } from '../support/test-server.ts';

const RECIPIENT_TEXTS = ['Kofi Mensah', '240000301', 'Lagos Avenue', '5.604966'];

const server = useTestServer();

function findInLog(texts) {
  return texts.filter((text) => server.logLines.join('').includes(text));
}

function waitForLogLine(text) {
  return vi.waitUntil(() => server.logLines.find((line) => line.includes(text)), WAIT_OPTIONS);
}

describe('the log', () => {
  it('has one structured line for a request', async () => {
    await server.client.get('/health');

    await waitForLogLine('/health');
    expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'GET', path: '/health', status: 200 },
    ]);
  });

  it('holds no token, password, code, email or recipient after every operation', async () => {
    const { vendor, hero, requests } = await createScenario(server);
    requests.listBatches = { token: vendor.token, query: { q: 'Kofi Mensah' } };
    requests.openSocket = { query: { token: vendor.token } };

    const responses = await mapOperations(OPERATIONS, (operation) =>
      sendOperation(server, operation, requests[operation.operationId]),
    );

    await waitForLogLine('/health');
    const tokens = [vendor.token, hero.token, responses.signIn.body.token, 'push-token'];
    const credentials = [...tokens, PASSWORD, requests.resetPassword.body.code, '@example.com'];
    expect(findInLog([...credentials, ...RECIPIENT_TEXTS])).toEqual([]);
  });

  it.each([
    ['its detail', 'recipient_name IS NULL', '23514'],
    ['its message', 'recipient_name::integer > 0', '22P02'],
  ])('omits the values that a PostgreSQL error has in %s', async (_field, condition, code) => {
    const vendor = await createVendor(server);
    await server.pool.query(`ALTER TABLE stops ADD CONSTRAINT fault CHECK (${condition})`);
    onTestFinished(
      async () => void (await server.pool.query('ALTER TABLE stops DROP CONSTRAINT fault')),
    );

    await vendor.client.post('/batches').send(buildBatchInput()).expect(500);

    expect(JSON.parse(await waitForLogLine('request failed')).err.code).toBe(code);
    expect(findInLog(RECIPIENT_TEXTS)).toEqual([]);
  });

  it('omits the text of a notification that cannot be parsed', async () => {
    await server.pool.query('SELECT pg_notify($1, $2)', [NOTIFICATION_CHANNEL, 'Kofi Mensah']);

    await waitForLogLine('SyntaxError');
    expect(findInLog(RECIPIENT_TEXTS)).toEqual([]);
  });
});

describe('a crash', () => {
  it("is logged without the error's other fields, and ends the process", async () => {
    const script = `
      import { createLogger, logUncaughtErrors } from './src/logger.ts';
      logUncaughtErrors(createLogger('info'));
      Promise.reject(Object.assign(new Error('Unexpected'), { detail: 'Kofi Mensah' }));`;
    const args = ['--import', 'tsx', '--input-type=module', '--eval', script];

    const { code, stdout, stderr } = await promisify(execFile)(process.execPath, args).catch(
      (error) => error,
    );

    expect(code).toBe(1);
    expect(JSON.parse(stdout)).toMatchObject({
      msg: 'server failed',
      err: { message: 'Unexpected' },
    });
    expect(stdout + stderr).not.toContain('Kofi Mensah');
  });
});
