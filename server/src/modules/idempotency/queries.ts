import type { PoolClient } from 'pg';
import { getFirstRow } from '../../db/pool.ts';

export interface IdempotencyKey {
  vendorId: string;
  key: string;
}

interface StoredRequest {
  requestHash: Buffer;
  /** Null for a key that this transaction has just inserted. */
  response: { result?: unknown } | null;
}

/** Inserts the key or returns its existing row, after waiting for a transaction that holds it. */
export async function lockIdempotencyKey(
  client: PoolClient,
  { vendorId, key }: IdempotencyKey,
  requestHash: Buffer,
  now: Date,
): Promise<StoredRequest> {
  // DO NOTHING would return no row, so the conflict case is an update that changes nothing.
  const result = await client.query<StoredRequest>(
    `INSERT INTO idempotency_keys (vendor_id, key, request_hash, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (vendor_id, key) DO UPDATE SET key = excluded.key
     RETURNING request_hash AS "requestHash", response`,
    [vendorId, key, requestHash, now],
  );
  return getFirstRow(result);
}

export async function storeResponse(
  client: PoolClient,
  { vendorId, key }: IdempotencyKey,
  result: unknown,
): Promise<void> {
  await client.query(
    'UPDATE idempotency_keys SET response = $3 WHERE vendor_id = $1 AND key = $2',
    [vendorId, key, JSON.stringify({ result })],
  );
}
