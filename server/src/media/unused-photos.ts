import type { PoolClient } from 'pg';
import type { Queryable } from '../db/pool.ts';
import type { ServiceContext } from '../dependencies.ts';
import type { MediaStore } from './media-store.ts';

// A file cannot be part of a transaction. Each photo is therefore either referred to by a row or
// listed in unused_photos, so that no crash leaves a file that an account's deletion would miss.

export interface MediaContext extends ServiceContext {
  mediaStore: MediaStore;
}

const PAGE_LENGTH = 500;

export async function markPhotosUnused(
  database: Queryable,
  keys: readonly string[],
  removableAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO unused_photos (key, removable_at) SELECT unnest($1::text[]), $2',
    [keys, removableAt],
  );
}

/** Call it in the transaction that writes `key` to a row. */
export async function markPhotoUsed(client: PoolClient, key: string): Promise<void> {
  await client.query('DELETE FROM unused_photos WHERE key = $1', [key]);
}

export async function removePhotos(
  { pool, mediaStore }: MediaContext,
  keys: readonly string[],
): Promise<void> {
  for (const key of keys) await mediaStore.remove(key);
  await pool.query('DELETE FROM unused_photos WHERE key = ANY($1)', [keys]);
}

/** Removes one page of the photos that are due, and returns their number. */
export async function removeUnusedPhotos(context: MediaContext): Promise<number> {
  const { rows } = await context.pool.query<{ key: string }>(
    'SELECT key FROM unused_photos WHERE removable_at <= $1 LIMIT $2',
    [context.clock.now(), PAGE_LENGTH],
  );
  await removePhotos(
    context,
    rows.map(({ key }) => key),
  );
  return rows.length;
}
