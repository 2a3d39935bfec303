import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { canTransitionBatch } from '../../domain/statuses.ts';
import { AppError } from '../../errors.ts';
import { publishBatchUpdated } from '../../realtime/publish.ts';
import type { Batch } from '../batches/schemas.ts';
import { addFailureCount } from '../dashboard/queries.ts';
import { publishHeroStates } from '../heroes/service.ts';
import { updateBatchProgress } from './batch-queries.ts';
import { selectBatchByReferenceForUpdate, type OperatorBatch } from './operator-queries.ts';
import { failOpenStops } from './stop-queries.ts';

/** A failed stop costs its fee, so a batch that has not started is left for its vendor to change. */
function assertClosable({ reference, status }: Batch): void {
  if (canTransitionBatch(status, 'completed')) return;
  const advice = status === 'assigned' ? '; its vendor can reassign or cancel it' : '';
  throw new AppError('batch_changed', `${reference} is ${status}, not in_progress${advice}`);
}

/** Completes a batch that its hero cannot finish, by failing its open stops with `note`. */
export function closeBatch(
  { pool, clock }: ServiceContext,
  reference: string,
  note: string,
): Promise<OperatorBatch> {
  return runInTransaction(pool, async (client) => {
    const batch = await selectBatchByReferenceForUpdate(client, reference);
    if (!batch) throw new AppError('not_found', `No batch has the reference ${reference}`);
    assertClosable(batch);

    const now = clock.now();
    const openStopCount = await failOpenStops(client, batch.id, note, now);
    await addFailureCount(client, batch, { reason: 'other', count: openStopCount });
    const failedCount = batch.failedCount + openStopCount;
    const closedBatch = await updateBatchProgress(
      client,
      batch.id,
      { ...batch, status: 'completed', inTransitCount: 0, failedCount },
      now,
    );
    await publishBatchUpdated(client, closedBatch, { requiresRefetch: true });
    await publishHeroStates(client, [batch.heroId]);
    return { ...batch, ...closedBatch };
  });
}
