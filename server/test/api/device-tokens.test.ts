import { describe, expect, it } from 'vitest';
import { createAccount } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function registerToken(account, token, platform = 'android') {
  return account.client.post('/device-tokens').send({ token, platform });
}

async function selectTokens() {
  const { rows } = await server.pool.query(
    'SELECT token, platform, vendor_id AS "vendorId" FROM device_tokens',
  );
  return rows;
}

describe('POST /device-tokens', () => {
  it('stores a token once', async () => {
    const account = await createAccount(server);

    await registerToken(account, 'token-1').expect(204);
    await registerToken(account, 'token-1').expect(204);

    expect(await selectTokens()).toEqual([
      { token: 'token-1', platform: 'android', vendorId: account.id },
    ]);
  });

  it("replaces the session's previous token", async () => {
    const account = await createAccount(server);
    await registerToken(account, 'token-1').expect(204);

    await registerToken(account, 'token-2').expect(204);

    expect(await selectTokens()).toMatchObject([{ token: 'token-2' }]);
  });

  it('moves a token to the account that registered it last', async () => {
    await registerToken(await createAccount(server), 'token-1').expect(204);
    const secondAccount = await createAccount(server);

    await registerToken(secondAccount, 'token-1').expect(204);

    expect(await selectTokens()).toMatchObject([{ vendorId: secondAccount.id }]);
  });

  it('deletes the token on sign-out', async () => {
    const account = await createAccount(server);
    await registerToken(account, 'token-1').expect(204);

    await account.client.post('/auth/logout').expect(204);

    expect(await selectTokens()).toEqual([]);
  });

  it.each([
    ['an empty token', '', 'android'],
    ['a NUL character', 'a\0', 'android'],
    ['a token of 2,049 characters', 'a'.repeat(2049), 'ios'],
    ['an unknown platform', 'token-1', 'web'],
  ])('refuses %s', async (_, token, platform) => {
    const response = await registerToken(await createAccount(server), token, platform);

    expect(response.status).toBe(400);
  });
});
