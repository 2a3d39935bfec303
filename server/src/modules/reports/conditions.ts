// SQL conditions that the Dashboard, the cash statement and the export share.

export const IS_BILLED_BATCH = `batches.status NOT IN ('draft', 'cancelled')`;

export const IS_FINISHED_STOP = `stops.status IN ('delivered', 'failed')`;

/**
 * For `batches JOIN stops`. `$1` is the vendor's id, `$2` and `$3` are the bounds of the range and
 * `$4` is the present. A stop counts on the day it finished, and an open stop counts today.
 *
 * The conditions on the batch's times only let an index skip batches. Their margin of a day
 * covers the clocks of server instances that differ.
 */
export const IS_STOP_IN_RANGE = `
  batches.vendor_id = $1 AND ${IS_BILLED_BATCH}
  AND batches.created_at < $3::timestamptz + interval '1 day'
  AND coalesce(batches.completed_at, 'infinity') >= $2::timestamptz - interval '1 day'
  AND CASE
    WHEN ${IS_FINISHED_STOP} THEN stops.status_updated_at >= $2 AND stops.status_updated_at < $3
    ELSE $4::timestamptz >= $2 AND $4::timestamptz < $3
  END`;
