import type { Queryable } from '../../db/pool.ts';
import type { DeviceTokenInput } from './schemas.ts';

/**
 * Makes `token` the session's only token, and takes it from any other session, so that a phone
 * gets the messages of only the account that is signed in on it. It is deleted with the session.
 */
export async function upsertDeviceToken(
  database: Queryable,
  sessionId: string,
  { token, platform }: DeviceTokenInput,
  now: Date,
): Promise<void> {
  await database.query(
    `WITH replaced_tokens AS (DELETE FROM device_tokens WHERE session_id = $1 AND token <> $2)
     INSERT INTO device_tokens (session_id, vendor_id, token, platform, updated_at)
     SELECT id, account_id, $2, $3, $4 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE
       SET session_id = excluded.session_id, vendor_id = excluded.vendor_id,
           platform = excluded.platform, updated_at = excluded.updated_at`,
    [sessionId, token, platform, now],
  );
}
