import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import supertest from 'supertest';
import { createApp } from '../../src/app.ts';
import { overrideIpAddressLimits, RATE_LIMITS } from '../../src/modules/rate-limits/limits.ts';
import { readAllRows } from '../support/database.ts';
import { createAccount, PASSWORD } from '../support/factories.ts';
import { OPERATIONS, sendOperation } from '../support/openapi.ts';
import { startSecondInstance } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const WRONG_PASSWORD = 'not the password';

const server = useTestServer();
let account;

beforeEach(async () => {
  account = await createAccount(server);
});

/** Each limited operation fails for this request, except the request for a code. */
function sendAttempt(instance, operationId, { email, token }) {
  const operation = OPERATIONS.find((item) => item.operationId === operationId);
  const body = { email, password: WRONG_PASSWORD, code: '00000000' };
  return sendOperation(instance, operation, { token, body });
}

function signIn(email, password = PASSWORD) {
  return server.client.post('/auth/login').send({ email, password });
}

async function exhaustSignInAttempts(email) {
  const length = RATE_LIMITS.signIn.attemptsPerAccount;
  await Promise.all(Array.from({ length }, () => signIn(email, WRONG_PASSWORD).expect(401)));
}

describe.each(Object.entries(RATE_LIMITS))('%s', (operationId, { attemptsPerAccount }) => {
  it('allows an account exactly its attempts, in parallel on two instances', async () => {
    const instances = [server, await startSecondInstance(server)];

    const responses = await Promise.all(
      Array.from({ length: attemptsPerAccount + 2 }, (_, index) =>
        sendAttempt(instances[index % 2], operationId, account),
      ),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  it('limits an IP address across accounts and instances', async () => {
    server.rateLimits = overrideIpAddressLimits(1);
    await sendAttempt(await startSecondInstance(server), operationId, account);

    const response = await sendAttempt(server, operationId, await createAccount(server));

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});

describe('the limit on sign-in', () => {
  it('refuses the right password too, and says when to retry', async () => {
    await exhaustSignInAttempts(account.email);

    const response = await signIn(account.email).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(900);
  });

  it('does not count successes', async () => {
    for (let count = 0; count < RATE_LIMITS.signIn.attemptsPerAccount; count += 1) {
      await signIn(account.email).expect(200);
    }

    expect((await signIn(account.email)).status).toBe(200);
  });

  it('applies to an unknown email, however it is spelled', async () => {
    await exhaustSignInAttempts('nobody@example.com');

    expect((await signIn(' Nobody@Example.com')).status).toBe(429);
  });

  it('leaves other accounts at the same address alone', async () => {
    await exhaustSignInAttempts('nobody@example.com');

    expect((await signIn(account.email)).status).toBe(200);
  });

  it('ends with its window', async () => {
    await exhaustSignInAttempts(account.email);

    // The limiter reads the system's time.
    vi.setSystemTime(Date.now() + RATE_LIMITS.signIn.windowSeconds * 1000);
    onTestFinished(() => void vi.useRealTimers());

    expect((await signIn(account.email)).status).toBe(200);
  });

  it('ends with a password reset', async () => {
    const { email } = account;
    await exhaustSignInAttempts(email);
    await server.client.post('/auth/forgot').send({ email });
    const [code] = /\d{8}/.exec(server.sentMails[0].text);

    await server.client.post('/auth/reset').send({ email, code, password: PASSWORD }).expect(204);

    expect((await signIn(email)).status).toBe(200);
  });

  it('stores neither the email nor the address', async () => {
    await signIn(account.email, WRONG_PASSWORD);

    const rows = (await readAllRows(server.pool)).rate_limits;

    expect(rows).toHaveLength(2);
    expect(rows.join()).not.toMatch(/example\.com|127\.0\.0\.1/);
  });
});

describe("a client's address", () => {
  it.each([
    ['is not taken from the header without a proxy', 0, '192.0.2.1', '192.0.2.2', 429],
    ['is taken from the header behind a proxy', 1, '192.0.2.1', '192.0.2.2', 401],
    ['cannot be forged behind a proxy', 1, '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['is the same in IPv4-mapped form', 1, '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['is the same within an IPv6 /64', 1, '2001:db8::1', '2001:db8::2:3', 429],
    ['differs between IPv6 networks', 1, '2001:db8::1', '2001:db8:0:1::1', 401],
  ])('%s', async (_name, trustedProxyCount, firstHeader, secondHeader, expectedStatus) => {
    server.rateLimits = overrideIpAddressLimits(1);
    const app = createApp(server, { trustedProxyCount });
    const signInFrom = (header) =>
      supertest(app)
        .post('/auth/login')
        .set('X-Forwarded-For', header)
        .send({ email: account.email, password: WRONG_PASSWORD });
    await signInFrom(firstHeader).expect(401);

    expect((await signInFrom(secondHeader)).status).toBe(expectedStatus);
  });
});
