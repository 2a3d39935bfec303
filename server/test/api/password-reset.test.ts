import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAccount, PASSWORD } from '../support/factories.ts';
import { startInbox } from '../support/smtp.ts';
import { useTestServer } from '../support/test-server.ts';

const NEW_PASSWORD = 'a brand new password';
const CODE_LIFETIME_MS = 15 * 60_000;

const server = useTestServer();
let account;
let inbox;

beforeEach(async () => {
  account = await createAccount(server);
  inbox = await startInbox(server);
});

const postForgot = (email = account.email) => server.client.post('/auth/forgot').send({ email });
const postReset = (code, email = account.email) =>
  server.client.post('/auth/reset').send({ email, code, password: NEW_PASSWORD });
const postLogin = (password) =>
  server.client.post('/auth/login').send({ email: account.email, password });
const createWrongCode = (code) => String((Number(code) + 1) % 1e8).padStart(8, '0');

async function requestCode() {
  await postForgot().expect(204);
  return /\b\d{8}\b/.exec((await inbox.readMail()).text)[0];
}

describe('POST /auth/forgot', () => {
  it("mails the account's address, whatever case is typed", async () => {
    await postForgot(` ${account.email.toUpperCase()}`).expect(204);

    expect((await inbox.readMail()).to.text).toBe(account.email);
  });

  it('answers 204 and sends nothing for an unknown email', async () => {
    server.mailer = { send: vi.fn() };

    await postForgot('nobody@example.com').expect(204);

    expect(server.mailer.send).not.toHaveBeenCalled();
  });

  it('answers without waiting for a mail server that never greets', async () => {
    await startInbox(server, { onConnect: () => {} });

    expect((await postForgot()).status).toBe(204);
  });

  it('answers 204 and logs no address when the mail server refuses', async () => {
    const onRcptTo = ({ address }, _session, callback) => callback(new Error(`No user ${address}`));
    await startInbox(server, { onRcptTo });

    await postForgot().expect(204);

    await vi.waitUntil(() => server.logLines.join().includes('mail not sent'), { timeout: 10_000 });
    expect(server.logLines.join()).not.toContain(account.email);
  });

  it('stores the code hashed', async () => {
    await requestCode();

    const { rows } = await server.pool.query('SELECT code_hash FROM password_resets');

    expect(rows[0].code_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('POST /auth/reset', () => {
  it('replaces the password', async () => {
    await postReset(await requestCode()).expect(204);

    expect((await postLogin(PASSWORD)).status).toBe(401);
    expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
  });

  it('ends every session', async () => {
    await postReset(await requestCode()).expect(204);

    expect((await account.client.get('/cities')).status).toBe(401);
  });

  it('accepts a code typed with a space', async () => {
    const code = await requestCode();

    expect((await postReset(`${code.slice(0, 4)} ${code.slice(4)}`)).status).toBe(204);
  });

  it.each([
    [CODE_LIFETIME_MS - 1, 204],
    [CODE_LIFETIME_MS, 400],
  ])('after %i ms answers %i', async (elapsedMs, expectedStatus) => {
    const code = await requestCode();
    server.clock.advance(elapsedMs);

    expect((await postReset(code)).status).toBe(expectedStatus);
  });

  it('accepts a code once, also from parallel requests', async () => {
    const code = await requestCode();

    const responses = [
      ...(await Promise.all([postReset(code), postReset(code)])),
      await postReset(code),
    ];

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400, 400]);
  });

  it.each([
    [4, 204],
    [5, 400],
  ])(
    'after %i wrong attempts answers the right code with %i',
    async (attemptCount, expectedStatus) => {
      const code = await requestCode();
      await Promise.all(
        Array.from({ length: attemptCount }, () => postReset(createWrongCode(code)).expect(400)),
      );

      expect((await postReset(code)).status).toBe(expectedStatus);
    },
  );

  it('rejects a code that a newer one replaced', async () => {
    const oldCode = await requestCode();
    await requestCode();

    expect((await postReset(oldCode)).body.code).toBe('invalid_reset_code');
  });

  it('answers an unknown email as it answers a wrong code', async () => {
    const wrongCode = createWrongCode(await requestCode());

    const unknownEmailResponse = await postReset(wrongCode, 'nobody@example.com');

    expect(unknownEmailResponse.body).toEqual((await postReset(wrongCode)).body);
  });
});
