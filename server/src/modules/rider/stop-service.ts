import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { sumAmounts } from '../../domain/money.ts';
import { canTransitionStop } from '../../domain/statuses.ts';
import { AppError } from '../../errors.ts';
import { storePhoto } from '../../media/photos.ts';
import { markPhotoUsed, removePhotos, type MediaContext } from '../../media/unused-photos.ts';
import { publishStopUpdated } from '../../realtime/publish.ts';
import type { Batch } from '../batches/schemas.ts';
import { addFailureCount } from '../dashboard/queries.ts';
import { publishHeroStates } from '../heroes/service.ts';
import { refreshRecipientLocation } from '../recipients/queries.ts';
import type { Stop } from '../stops/schemas.ts';
import { updateBatchProgress, type BatchCounters } from './batch-queries.ts';
import { lockHeroBatch } from './batch-service.ts';
import {
  riderStopResultSchema,
  type DeliverStopInput,
  type FailStopInput,
  type RiderStopResult,
} from './schemas.ts';
import {
  selectHeroStop,
  updateStopStatus,
  type HeroStop,
  type StopChange,
} from './stop-queries.ts';

export interface StopCommand {
  heroId: string;
  stopId: string;
}

interface StopWithBatch {
  stop: Stop;
  batch: Batch;
}

async function getHeroStop(database: Queryable, command: StopCommand): Promise<HeroStop> {
  const stop = await selectHeroStop(database, command.heroId, command.stopId);
  if (!stop) throw new AppError('not_found', `Stop ${command.stopId} is not assigned to this hero`);
  return stop;
}

function isAlreadyApplied(stop: HeroStop, change: StopChange): boolean {
  switch (change.status) {
    case 'in_transit':
      return stop.wasStarted;
    case 'delivered':
      return stop.codCollected === change.codCollected;
    case 'failed':
      return stop.failureReason === change.failureReason;
  }
}

function assertStopTransition(stop: Stop, { status }: StopChange): void {
  if (canTransitionStop(stop.status, status)) return;
  const detail =
    stop.status === status
      ? `The stop is already ${status} with another codCollected or failureReason`
      : `The stop status cannot change from ${stop.status} to ${status}`;
  throw new AppError('stop_conflict', detail);
}

function calculateCounters(batch: BatchCounters, change: StopChange): BatchCounters {
  const { inTransitCount, deliveredCount, failedCount, codCollected } = batch;
  switch (change.status) {
    case 'in_transit':
      return { ...batch, inTransitCount: inTransitCount + 1 };
    case 'delivered':
      return {
        ...batch,
        inTransitCount: inTransitCount - 1,
        deliveredCount: deliveredCount + 1,
        codCollected: sumAmounts([codCollected, change.codCollected]),
      };
    case 'failed':
      return { ...batch, inTransitCount: inTransitCount - 1, failedCount: failedCount + 1 };
  }
}

async function writeStopChange(
  client: PoolClient,
  previous: StopWithBatch,
  change: StopChange,
  now: Date,
): Promise<StopWithBatch> {
  const counters = calculateCounters(previous.batch, change);
  const isCompleted = counters.deliveredCount + counters.failedCount === previous.batch.stopCount;
  const status = isCompleted ? 'completed' : 'in_progress';

  const stop = await updateStopStatus(client, previous.stop.id, change, now);
  const batch = await updateBatchProgress(client, stop.batchId, { ...counters, status }, now);
  if (change.status === 'delivered') await markPhotoUsed(client, change.proofPhotoKey);
  if (change.status === 'failed') {
    await addFailureCount(client, batch, { reason: change.failureReason, count: 1 });
  }
  if (change.status !== 'in_transit') {
    await refreshRecipientLocation(client, batch.vendorId, stop.recipientPhone);
  }
  await publishStopUpdated(client, stop, batch);
  if (isCompleted) await publishHeroStates(client, [batch.heroId]);
  return { stop, batch };
}

/** A repeated change returns the current state and writes nothing. */
function changeStop(
  { pool, clock }: ServiceContext,
  command: StopCommand,
  change: StopChange,
): Promise<StopWithBatch> {
  return runInTransaction(pool, async (client) => {
    const { batchId } = await getHeroStop(client, command);
    const batch = await lockHeroBatch(client, command.heroId, batchId);
    // The stop may have changed while this transaction waited for the batch's lock.
    const stop = await getHeroStop(client, command);
    if (isAlreadyApplied(stop, change)) return { stop, batch };

    assertStopTransition(stop, change);
    return writeStopChange(client, { stop, batch }, change, clock.now());
  });
}

function createResult({ stop, batch }: StopWithBatch): RiderStopResult {
  return riderStopResultSchema.parse({ ...stop, batchStatus: batch.status });
}

export async function startStop(
  context: ServiceContext,
  command: StopCommand,
): Promise<RiderStopResult> {
  return createResult(await changeStop(context, command, { status: 'in_transit' }));
}

export async function failStop(
  context: ServiceContext,
  { failureReason, failureNote, ...command }: StopCommand & FailStopInput,
): Promise<RiderStopResult> {
  const change: StopChange = { status: 'failed', failureReason, failureNote };
  return createResult(await changeStop(context, command, change));
}

/** The photo is stored first and outside the transaction, so no lock is held while it is encoded. */
export async function deliverStop(
  context: MediaContext,
  { photo, codCollected, ...command }: StopCommand & DeliverStopInput,
): Promise<RiderStopResult> {
  // Refuses another hero's stop before the cost of decoding the image.
  await getHeroStop(context.pool, command);
  const proofPhotoKey = await storePhoto(context, photo);

  try {
    const change: StopChange = { status: 'delivered', codCollected, proofPhotoKey };
    const result = await changeStop(context, command, change);
    const isRepeat = result.stop.proofPhotoKey !== proofPhotoKey;
    if (isRepeat) await removePhotos(context, [proofPhotoKey]);
    return createResult(result);
  } catch (error) {
    // After any other error, such as a lost connection, the commit may have succeeded. If it
    // has not, the periodic cleanup removes the photo.
    if (error instanceof AppError) await removePhotos(context, [proofPhotoKey]);
    throw error;
  }
}
