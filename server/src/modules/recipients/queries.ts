import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import type { Batch } from '../batches/schemas.ts';
import { IS_BILLED_BATCH } from '../reports/conditions.ts';
import type { Recipient } from './schemas.ts';

const MAX_RECIPIENT_COUNT = 2000;

/** `$2` is a batch's id. */
const BATCH_PHONES = 'SELECT recipient_phone FROM stops WHERE batch_id = $2';

type BatchKey = Pick<Batch, 'id' | 'vendorId'>;

/** Returns each phone number's most recently submitted stop, newest first. */
export async function selectRecipients(
  database: Queryable,
  vendorId: string,
): Promise<Recipient[]> {
  const { rows } = await database.query<Recipient>(
    `SELECT recipient_name AS "recipientName", recipient_phone AS "recipientPhone",
       address_text AS "addressText",
       CASE WHEN NOT is_location_wrong THEN lat END AS lat,
       CASE WHEN NOT is_location_wrong THEN lng END AS lng,
       is_location_approximate AND NOT is_location_wrong AS "isLocationApproximate",
       instructions, delivery_count AS "deliveryCount", last_used_at AS "lastUsedAt"
     FROM recipients
     JOIN stops ON stops.id = last_stop_id
     CROSS JOIN LATERAL (
       -- A retry may have reused the failed location. Only a delivery there makes it valid again.
       SELECT stops.status <> 'delivered' AND count(*) > 0 AS is_location_wrong
       FROM stops AS failed_stops JOIN batches ON batches.id = failed_stops.batch_id
       WHERE failed_stops.failure_reason = 'wrong_address'
         AND failed_stops.recipient_phone = stops.recipient_phone
         AND (failed_stops.lat, failed_stops.lng) = (stops.lat, stops.lng)
         AND batches.vendor_id = $1
     ) AS location_check
     WHERE vendor_id = $1
     ORDER BY last_used_at DESC, last_stop_id
     LIMIT $2`,
    [vendorId, MAX_RECIPIENT_COUNT],
  );
  return rows;
}

export async function selectRecipientListVersion(
  database: Queryable,
  vendorId: string,
): Promise<string> {
  const { rows } = await database.query<{ version: string }>(
    'SELECT version FROM recipient_lists WHERE vendor_id = $1',
    [vendorId],
  );
  return rows[0]?.version ?? 'empty';
}

/** Holds the list's row lock until the transaction ends. Take it after the batch's, before heroes'. */
async function replaceListVersion(client: PoolClient, vendorId: string): Promise<void> {
  await client.query(
    `INSERT INTO recipient_lists (vendor_id) VALUES ($1)
     ON CONFLICT (vendor_id) DO UPDATE SET version = excluded.version`,
    [vendorId],
  );
}

/** Adds the vendor's billed stops that meet `condition`, in which `$2` is the batch's id. */
async function upsertRecipients(
  client: PoolClient,
  batch: BatchKey,
  condition: string,
): Promise<void> {
  await client.query(
    `INSERT INTO recipients (vendor_id, phone, last_stop_id, last_used_at, delivery_count)
     SELECT DISTINCT ON (recipient_phone) vendor_id, recipient_phone, stops.id, submitted_at,
       count(*) OVER (PARTITION BY recipient_phone)
     FROM batches JOIN stops ON stops.batch_id = batches.id
     WHERE vendor_id = $1 AND ${IS_BILLED_BATCH} AND ${condition}
     ORDER BY recipient_phone, submitted_at DESC, sequence DESC
     ON CONFLICT (vendor_id, phone) DO UPDATE
       SET last_stop_id = excluded.last_stop_id, last_used_at = excluded.last_used_at,
           delivery_count = recipients.delivery_count + excluded.delivery_count`,
    [batch.vendorId, batch.id],
  );
}

/** Call it once the batch has the status submitted. */
export async function addBatchRecipients(client: PoolClient, batch: BatchKey): Promise<void> {
  await replaceListVersion(client, batch.vendorId);
  await upsertRecipients(client, batch, 'batches.id = $2');
}

/**
 * Call it once the batch has the status cancelled. Its recipients return to their earlier details,
 * because a batch is often cancelled to correct them.
 */
export async function removeBatchRecipients(client: PoolClient, batch: BatchKey): Promise<void> {
  await replaceListVersion(client, batch.vendorId);
  await client.query(`DELETE FROM recipients WHERE vendor_id = $1 AND phone IN (${BATCH_PHONES})`, [
    batch.vendorId,
    batch.id,
  ]);
  await upsertRecipients(client, batch, `recipient_phone IN (${BATCH_PHONES})`);
}

/** A stop's outcome changes the list only for a phone number with a wrong_address failure. */
export async function refreshRecipientLocation(
  client: PoolClient,
  vendorId: string,
  recipientPhone: string,
): Promise<void> {
  const { rowCount } = await client.query(
    `SELECT FROM stops WHERE recipient_phone = $1 AND failure_reason = 'wrong_address' LIMIT 1`,
    [recipientPhone],
  );
  if (rowCount === 1) await replaceListVersion(client, vendorId);
}
