import type { Queryable } from '../../db/pool.ts';

export interface PasswordReset {
  accountId: string;
  codeHash: string;
}

/** Returns false when no account has `email`. */
export async function upsertPasswordReset(
  database: Queryable,
  email: string,
  codeHash: string,
  expiresAt: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO password_resets (account_id, code_hash, expires_at)
     SELECT id, $2, $3 FROM accounts WHERE email = $1
     ON CONFLICT (account_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
  return rowCount === 1;
}

/** Counts an attempt before the code is checked, so that parallel guesses are limited too. */
export async function claimResetAttempt(
  database: Queryable,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<PasswordReset | null> {
  const { rows } = await database.query<PasswordReset>(
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     WHERE account_id = (SELECT id FROM accounts WHERE email = $1)
       AND attempt_count < $2 AND expires_at > $3
     RETURNING account_id AS "accountId", code_hash AS "codeHash"`,
    [email, maxAttemptCount, now],
  );
  return rows[0] ?? null;
}

/** Uses up the code and sets the password. Returns false when the code is gone or replaced. */
export async function redeemPasswordReset(
  database: Queryable,
  { accountId, codeHash }: PasswordReset,
  passwordHash: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH redeemed AS (
       DELETE FROM password_resets WHERE account_id = $1 AND code_hash = $2 RETURNING account_id
     )
     UPDATE accounts SET password_hash = $3
     WHERE id IN (SELECT account_id FROM redeemed) AND erased_at IS NULL`,
    [accountId, codeHash, passwordHash],
  );
  return rowCount === 1;
}
