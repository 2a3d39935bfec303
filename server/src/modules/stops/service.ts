import type { PoolClient } from 'pg';
import { isConstraintViolation } from '../../db/errors.ts';
import { AppError } from '../../errors.ts';
import { hasTombstone } from '../batches/draft-queries.ts';
import {
  deleteStops,
  DRAFT_STOP_FIELDS,
  insertStops,
  updateStops,
  type DraftStop,
  type DraftStopField,
} from './draft-queries.ts';

interface StopDiff {
  addedStops: DraftStop[];
  changedStops: DraftStop[];
  /** The fields that differ in at least one of `changedStops`. */
  changedFields: DraftStopField[];
  removedIds: string[];
}

function diffStops(storedStops: readonly DraftStop[], stops: readonly DraftStop[]): StopDiff {
  const unmatchedStops = new Map(storedStops.map((stop) => [stop.id, stop]));
  const addedStops: DraftStop[] = [];
  const changedStops: DraftStop[] = [];
  const changedFields = new Set<DraftStopField>();

  for (const stop of stops) {
    const storedStop = unmatchedStops.get(stop.id);
    if (!storedStop) {
      addedStops.push(stop);
      continue;
    }
    unmatchedStops.delete(stop.id);
    const fields = DRAFT_STOP_FIELDS.filter((field) => stop[field] !== storedStop[field]);
    if (fields.length > 0) changedStops.push(stop);
    for (const field of fields) changedFields.add(field);
  }
  const removedIds = [...unmatchedStops.keys()];
  return { addedStops, changedStops, changedFields: [...changedFields], removedIds };
}

/** Makes `stops` the locked batch's stops, and writes only those that differ from `storedStops`. */
export async function replaceStops(
  client: PoolClient,
  batchId: string,
  { storedStops, stops }: Record<'storedStops' | 'stops', readonly DraftStop[]>,
  now: Date,
): Promise<void> {
  const { addedStops, changedStops, changedFields, removedIds } = diffStops(storedStops, stops);
  // In this order, no two stops share a sequence at the end of a statement.
  await deleteStops(client, removedIds);
  await updateStops(client, changedStops, changedFields);
  try {
    await insertStops(client, batchId, addedStops, now);
  } catch (error) {
    throw isConstraintViolation(error, 'stops_pkey') ? new AppError('id_conflict') : error;
  }

  // An insert waits for a concurrent deletion of its id, so the tombstone is visible by now.
  const ids = [batchId, ...addedStops.map(({ id }) => id)];
  if (await hasTombstone(client, ids)) throw new AppError('id_conflict');
}
