import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';

export async function selectPasswordHash(
  database: Queryable,
  accountId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ passwordHash: string }>(
    'SELECT password_hash AS "passwordHash" FROM accounts WHERE id = $1 AND erased_at IS NULL',
    [accountId],
  );
  return rows[0]?.passwordHash;
}

/** Takes the locks in the order of a batch write, which then waits and finds no vendor. */
export async function lockAccount(client: PoolClient, accountId: string): Promise<void> {
  await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [accountId]);
  await client.query('SELECT FROM vendors WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
}

export async function hasActiveBatch(client: PoolClient, vendorId: string): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT FROM batches
     WHERE vendor_id = $1 AND status IN ('submitted', 'assigned', 'in_progress') LIMIT 1`,
    [vendorId],
  );
  return rowCount === 1;
}

export async function selectPhotoKeys(client: PoolClient, vendorId: string): Promise<string[]> {
  const { rows } = await client.query<{ key: string }>(
    `SELECT photo_key AS key FROM vendors WHERE id = $1 AND photo_key IS NOT NULL
     UNION ALL
     SELECT proof_photo_key FROM batches JOIN stops ON stops.batch_id = batches.id
     WHERE vendor_id = $1 AND proof_photo_key IS NOT NULL`,
    [vendorId],
  );
  return rows.map(({ key }) => key);
}

/** Keeps the business name, references, statuses, zones, times and amounts. */
export async function erasePersonalData(
  client: PoolClient,
  accountId: string,
  now: Date,
): Promise<void> {
  const deletions = [
    "DELETE FROM batches WHERE vendor_id = $1 AND status = 'draft'",
    'DELETE FROM idempotency_keys WHERE vendor_id = $1',
    'DELETE FROM recipients WHERE vendor_id = $1',
    'DELETE FROM password_resets WHERE account_id = $1',
  ];
  const erasures = [
    `UPDATE stops
     SET erased_at = $2, recipient_name = NULL, recipient_phone = NULL, address_text = NULL,
         lat = NULL, lng = NULL, item_description = NULL, instructions = NULL,
         failure_note = NULL, proof_photo_key = NULL
     WHERE batch_id IN (SELECT id FROM batches WHERE vendor_id = $1)`,
    `UPDATE batches
     SET erased_at = $2, pickup_lat = NULL, pickup_lng = NULL, pickup_address_text = NULL,
         note = NULL, search_text = ''
     WHERE vendor_id = $1`,
    `UPDATE vendors
     SET erased_at = $2, contact_name = NULL, contact_phone = NULL, pickup_lat = NULL,
         pickup_lng = NULL, pickup_address_text = NULL, photo_key = NULL, rejection_note = NULL
     WHERE id = $1`,
    'UPDATE accounts SET erased_at = $2, email = NULL, password_hash = NULL WHERE id = $1',
  ];
  for (const statement of deletions) await client.query(statement, [accountId]);
  for (const statement of erasures) await client.query(statement, [accountId, now]);
}
