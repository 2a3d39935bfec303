import type { PoolClient } from 'pg';
import { canTransitionBatch, type BatchStatus } from '../../domain/statuses.ts';
import { AppError } from '../../errors.ts';
import type { IdempotentCommand } from '../idempotency/service.ts';
import { selectBatchForUpdate } from './queries.ts';
import type { Batch } from './schemas.ts';

export interface BatchCommand extends IdempotentCommand {
  batchId: string;
}

/** Every write to a batch or its stops takes this row lock first, so writes run one at a time. */
export async function lockBatch(
  client: PoolClient,
  vendorId: string,
  batchId: string,
): Promise<Batch> {
  const batch = await selectBatchForUpdate(client, vendorId, batchId);
  if (!batch) throw new AppError('not_found', `Batch ${batchId} does not exist`);
  return batch;
}

export function assertVersion(batch: Batch, version: number): void {
  if (batch.version !== version) {
    throw new AppError('batch_changed', `The batch has version ${batch.version}, not ${version}`);
  }
}

export function assertTransition(from: BatchStatus, to: BatchStatus): void {
  if (!canTransitionBatch(from, to)) {
    throw new AppError('batch_changed', `The batch status cannot change from ${from} to ${to}`);
  }
}

export function assertDraft(batch: Batch): void {
  if (batch.status !== 'draft') {
    throw new AppError('batch_changed', `The batch has status ${batch.status}, not draft`);
  }
}
