import { describe, expect, it } from 'vitest';
import { MILLISECONDS_PER_DAY } from '../../src/time/clock.ts';
import { createAccount, createClient, PASSWORD } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function signUp(email, password = PASSWORD) {
  return server.client.post('/auth/signup').send({ email, password });
}

function signIn(email, password = PASSWORD) {
  return server.client.post('/auth/login').send({ email, password });
}

describe('POST /auth/signup', () => {
  it('returns a token that authenticates requests', async () => {
    const { body } = await signUp('ama@example.com').expect(201);

    const response = await createClient(server, body.token).get('/cities');

    expect(response.status).toBe(200);
  });

  it('refuses an email that differs from a taken one only in case and spaces', async () => {
    await signUp('ama@example.com');

    const response = await signUp(' AMA@Example.com ');

    expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('creates one account for two simultaneous requests', async () => {
    const responses = await Promise.all([signUp('ama@example.com'), signUp('ama@example.com')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['email', 'invalid_email', 'ama', PASSWORD],
    ['password', 'too_short', 'ama@example.com', '1234567'],
    ['password', 'too_long', 'ama@example.com', 'x'.repeat(129)],
  ])('reports %s as %s', async (path, code, email, password) => {
    const response = await signUp(email, password);

    expect(response.body.errors).toEqual([{ path, code }]);
  });

  it('stores the password as an argon2id hash', async () => {
    await signUp('ama@example.com');

    const { rows } = await server.pool.query('SELECT password_hash FROM accounts');

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it('stores only the hash of the token', async () => {
    const { body } = await signUp('ama@example.com');

    const { rows } = await server.pool.query(
      `SELECT token_hash = sha256(convert_to($1, 'UTF8')) AS "isHashed" FROM sessions`,
      [body.token],
    );

    expect(rows).toEqual([{ isHashed: true }]);
  });
});

describe('POST /auth/login', () => {
  it('ignores the case of the email', async () => {
    const account = await createAccount(server);

    const response = await signIn(account.email.toUpperCase());

    expect(response.body).toEqual({ token: expect.any(String), vendorId: account.id });
  });

  it('answers the same for a wrong password and an unknown email', async () => {
    const account = await createAccount(server);

    const wrongPasswordResponse = await signIn(account.email, 'wrong');
    const unknownEmailResponse = await signIn('nobody@example.com');

    expect(wrongPasswordResponse.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(unknownEmailResponse.body).toEqual(wrongPasswordResponse.body);
  });

  it('does not trim the password', async () => {
    const account = await createAccount(server);

    const response = await signIn(account.email, `${PASSWORD} `);

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('invalidates the token', async () => {
    const account = await createAccount(server);
    await account.client.post('/auth/logout').expect(204);

    const response = await account.client.get('/cities');

    expect(response.body).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it("keeps the account's other sessions", async () => {
    const account = await createAccount(server);
    const { body: otherSession } = await signIn(account.email);
    await account.client.post('/auth/logout');

    const response = await createClient(server, otherSession.token).get('/cities');

    expect(response.status).toBe(200);
  });
});

describe('a session', () => {
  it('expires after 90 days without use', async () => {
    const account = await createAccount(server);
    server.clock.advance(90 * MILLISECONDS_PER_DAY);

    const response = await account.client.get('/cities');

    expect(response.status).toBe(401);
  });

  it('is extended by use', async () => {
    const account = await createAccount(server);
    server.clock.advance(89 * MILLISECONDS_PER_DAY);
    await account.client.get('/cities');
    server.clock.advance(89 * MILLISECONDS_PER_DAY);

    const response = await account.client.get('/cities');

    expect(response.status).toBe(200);
  });
});
