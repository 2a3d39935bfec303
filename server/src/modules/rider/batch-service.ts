import type { PoolClient } from 'pg';
import { runInSnapshot, runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
import { publishBatchUpdated } from '../../realtime/publish.ts';
import type { Batch } from '../batches/schemas.ts';
import { selectStops } from '../stops/queries.ts';
import {
  markBatchAccepted,
  selectActiveBatches,
  selectHeroBatchForUpdate,
} from './batch-queries.ts';
import {
  riderBatchListSchema,
  riderBatchSummarySchema,
  type RiderBatchList,
  type RiderBatchSummary,
} from './schemas.ts';

/** Takes the row lock that a vendor's cancellation or reassignment also takes. */
export async function lockHeroBatch(
  client: PoolClient,
  heroId: string,
  batchId: string,
): Promise<Batch> {
  const batch = await selectHeroBatchForUpdate(client, heroId, batchId);
  if (!batch) throw new AppError('not_found', 'The batch is not assigned to this hero');
  if (batch.status === 'cancelled') throw new AppError('batch_changed', 'The batch is cancelled');
  return batch;
}

export function listRiderBatches(
  { pool }: ServiceContext,
  heroId: string,
): Promise<RiderBatchList> {
  return runInSnapshot(pool, async (client) => {
    const items = [];
    for (const batch of await selectActiveBatches(client, heroId)) {
      items.push({ ...batch, stops: await selectStops(client, batch.id) });
    }
    return riderBatchListSchema.parse({ items });
  });
}

export function acceptBatch(
  { pool, clock }: ServiceContext,
  heroId: string,
  batchId: string,
): Promise<RiderBatchSummary> {
  return runInTransaction(pool, async (client) => {
    const batch = await lockHeroBatch(client, heroId, batchId);
    if (batch.acceptedAt) return riderBatchSummarySchema.parse(batch);

    const acceptedBatch = await markBatchAccepted(client, batchId, clock.now());
    await publishBatchUpdated(client, acceptedBatch);
    return riderBatchSummarySchema.parse(acceptedBatch);
  });
}
