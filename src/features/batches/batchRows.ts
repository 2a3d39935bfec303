import type { Batch } from '@/store/api';
import { hasUnsyncedContent, type Draft } from '@/store/slices/drafts';

export type BatchRow = { key: string; createdAt: string } & (
  { kind: 'batch'; batch: Batch } | { kind: 'draft'; draft: Draft }
);

/**
 * Merges the server's batches with the phone's drafts, newest first. A draft on the phone replaces
 * the server's copy of it. `localBatchIds` also holds the drafts that are deleted or filtered out.
 */
export function mergeBatchRows(
  batches: readonly Batch[],
  drafts: readonly Draft[],
  localBatchIds: ReadonlySet<string>,
): BatchRow[] {
  const visibleBatches = batches.filter(
    ({ id, status }) => status !== 'draft' || !localBatchIds.has(id),
  );
  const visibleBatchIds = new Set(visibleBatches.map(({ id }) => id));
  // A draft that another phone submitted stays only for its unsynced edits, which become a new draft.
  const visibleDrafts = drafts.filter(
    (draft) => !visibleBatchIds.has(draft.batchId) || hasUnsyncedContent(draft),
  );

  const rows = [...visibleDrafts.map(createDraftRow), ...visibleBatches.map(createBatchRow)];
  return rows.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function createDraftRow(draft: Draft): BatchRow {
  // The draft that holds what a submit left behind has the submitted batch's id.
  return { kind: 'draft', key: `draft-${draft.id}`, createdAt: draft.createdAt, draft };
}

function createBatchRow(batch: Batch): BatchRow {
  return { kind: 'batch', key: batch.id, createdAt: batch.createdAt, batch };
}
