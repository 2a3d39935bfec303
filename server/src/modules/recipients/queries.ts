import type { Queryable } from '../../db/pool.ts';
import type { Recipient } from './schemas.ts';

const MAX_RECIPIENT_COUNT = 2000;

/** Returns each phone number's most recently submitted stop, newest first. */
export async function selectRecipients(
  database: Queryable,
  vendorId: string,
): Promise<Recipient[]> {
  const { rows } = await database.query<Recipient>(
    `WITH submitted_stops AS (
       SELECT DISTINCT ON (recipient_phone COLLATE "C")
         stops.id, submitted_at,
         count(*) OVER (PARTITION BY recipient_phone COLLATE "C") AS delivery_count
       FROM batches JOIN stops ON stops.batch_id = batches.id
       WHERE vendor_id = $1 AND submitted_at IS NOT NULL
       ORDER BY recipient_phone COLLATE "C", submitted_at DESC, sequence DESC
     ), recent_stops AS (
       SELECT * FROM submitted_stops ORDER BY submitted_at DESC, id LIMIT $2
     )
     SELECT recipient_name AS "recipientName", recipient_phone AS "recipientPhone",
       address_text AS "addressText",
       CASE WHEN NOT is_location_wrong THEN lat END AS lat,
       CASE WHEN NOT is_location_wrong THEN lng END AS lng,
       is_location_approximate AND NOT is_location_wrong AS "isLocationApproximate",
       instructions, delivery_count AS "deliveryCount", submitted_at AS "lastUsedAt"
     FROM recent_stops
     JOIN stops USING (id)
     CROSS JOIN LATERAL (
       -- A retry may have reused the failed location. Only a delivery there makes it valid again.
       SELECT stops.status <> 'delivered' AND count(*) > 0 AS is_location_wrong
       FROM stops AS failed_stops JOIN batches ON batches.id = failed_stops.batch_id
       WHERE failed_stops.failure_reason = 'wrong_address'
         AND failed_stops.recipient_phone = stops.recipient_phone
         AND (failed_stops.lat, failed_stops.lng) = (stops.lat, stops.lng)
         AND batches.vendor_id = $1
     ) AS location_check
     ORDER BY submitted_at DESC, id`,
    [vendorId, MAX_RECIPIENT_COUNT],
  );
  return rows;
}
