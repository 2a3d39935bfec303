import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import type { BatchStatus } from '../../domain/statuses.ts';
import { BATCH_COLUMNS } from '../batches/queries.ts';
import type { Batch } from '../batches/schemas.ts';

export type OperatorBatch = Batch & { businessName: string };

const SELECT_BATCHES = `
  SELECT ${BATCH_COLUMNS},
    (SELECT business_name FROM vendors WHERE vendors.id = vendor_id) AS "businessName"
  FROM batches`;

/** Lists every vendor's batches, newest first. */
export async function selectAllBatches(
  database: Queryable,
  filter: { status?: BatchStatus; limit: number },
): Promise<OperatorBatch[]> {
  const { rows } = await database.query<OperatorBatch>(
    `${SELECT_BATCHES}
     WHERE $1::text IS NULL OR status = $1
     ORDER BY created_at DESC, reference DESC
     LIMIT $2`,
    [filter.status, filter.limit],
  );
  return rows;
}

export async function selectBatchByReferenceForUpdate(
  client: PoolClient,
  reference: string,
): Promise<OperatorBatch | null> {
  const { rows } = await client.query<OperatorBatch>(
    `${SELECT_BATCHES} WHERE reference = upper($1) FOR UPDATE`,
    [reference],
  );
  return rows[0] ?? null;
}
