import type { Queryable } from '../../db/pool.ts';

export interface Account {
  id: string;
  email: string;
  passwordHash: string;
}

export interface StoredSession {
  sessionId: string;
  vendorId: string;
  lastUsedAt: string;
}

/** Returns the new account's id, or null when the email is taken. */
export async function insertAccount(
  database: Queryable,
  account: Omit<Account, 'id'>,
  now: Date,
): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO accounts (email, password_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [account.email, account.passwordHash, now],
  );
  return rows[0]?.id ?? null;
}

export async function selectAccountByEmail(
  database: Queryable,
  email: string,
): Promise<Account | null> {
  const { rows } = await database.query<Account>(
    'SELECT id, email, password_hash AS "passwordHash" FROM accounts WHERE email = $1',
    [email],
  );
  return rows[0] ?? null;
}

/** Inserts nothing and returns false when the password has changed since `account` was read. */
export async function insertSession(
  database: Queryable,
  account: Account,
  tokenHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO sessions (token_hash, account_id, last_used_at)
     SELECT $1, id, $2 FROM accounts WHERE id = $3 AND password_hash = $4 FOR SHARE`,
    [tokenHash, now, account.id, account.passwordHash],
  );
  return rowCount === 1;
}

export async function selectSession(
  database: Queryable,
  tokenHash: Buffer,
  usedAfter: Date,
): Promise<StoredSession | null> {
  // Named, so that each connection plans this statement once instead of on every request.
  const { rows } = await database.query<StoredSession>({
    name: 'select-session',
    text: `SELECT id AS "sessionId", account_id AS "vendorId", last_used_at AS "lastUsedAt"
           FROM sessions WHERE token_hash = $1 AND last_used_at > $2`,
    values: [tokenHash, usedAfter],
  });
  return rows[0] ?? null;
}

export async function updateSessionLastUsedAt(
  database: Queryable,
  sessionId: string,
  now: Date,
): Promise<void> {
  await database.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [sessionId, now]);
}

/** Returns the ids of the deleted sessions. */
export async function deleteSessions(
  database: Queryable,
  accountId: string,
  sessionId?: string,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'DELETE FROM sessions WHERE account_id = $1 AND ($2::uuid IS NULL OR id = $2) RETURNING id',
    [accountId, sessionId],
  );
  return rows.map(({ id }) => id);
}
