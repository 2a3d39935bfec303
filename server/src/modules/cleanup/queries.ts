import type { Queryable } from '../../db/pool.ts';

/** Keeps each statement short, however many rows have accumulated. */
const PAGE_LENGTH = 5000;

/** The condition under which a table's row has expired, given a cutoff time in `$1`. */
const EXPIRY_CONDITIONS = {
  sessions: 'last_used_at <= $1',
  password_resets: 'expires_at <= $1',
  idempotency_keys: 'created_at <= $1',
  rate_limits: 'expire <= extract(epoch FROM $1::timestamptz) * 1000',
};

export type ExpiringTable = keyof typeof EXPIRY_CONDITIONS;

/** Deletes one page and returns its length. SKIP LOCKED lets instances do so at the same time. */
export async function deleteExpiredRows(
  database: Queryable,
  table: ExpiringTable,
  cutoff: Date,
): Promise<number> {
  const { rowCount } = await database.query(
    `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
       SELECT ctid FROM ${table} WHERE ${EXPIRY_CONDITIONS[table]} LIMIT $2 FOR UPDATE SKIP LOCKED
     ))`,
    [cutoff, PAGE_LENGTH],
  );
  return rowCount ?? 0;
}
