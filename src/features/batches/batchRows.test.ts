import { buildStopFields, OSU_PICKUP } from '@test/draftFixtures';
import { buildBatch } from '@test/fixtures';

import type { Batch } from '@/store/api';
import type { Draft } from '@/store/slices/drafts';
import { buildDraft } from '@/store/slices/drafts/draft';

import { mergeBatchRows } from './batchRows';

const SYNCED_DRAFT: Draft = {
  ...buildDraft({ pickup: OSU_PICKUP, stops: [buildStopFields()] }),
  id: 'local',
  batchId: 'remote',
  createdAt: '2026-06-11T10:00:00.000Z',
  syncedRevision: 0,
  serverVersion: 1,
};

function getRowIds(batches: Batch[], drafts: Draft[]) {
  return mergeBatchRows(batches, drafts, new Set(['remote'])).map((row) =>
    row.kind === 'draft' ? row.draft.id : row.batch.id,
  );
}

describe('mergeBatchRows', () => {
  it('orders drafts among batches, newest first', () => {
    const newer = buildBatch({ id: 'newer', createdAt: '2026-06-11T11:00:00.000Z' });
    const older = buildBatch({ id: 'older', createdAt: '2026-06-11T09:00:00.000Z' });

    expect(getRowIds([newer, older], [SYNCED_DRAFT])).toEqual(['newer', 'local', 'older']);
  });

  it('replaces the server’s copy of a draft with the phone’s', () => {
    const serverCopy = buildBatch({ id: 'remote', status: 'draft' });

    expect(getRowIds([serverCopy], [SYNCED_DRAFT])).toEqual(['local']);
  });

  it('omits the server’s copy of a draft that was deleted on the phone', () => {
    expect(getRowIds([buildBatch({ id: 'remote', status: 'draft' })], [])).toEqual([]);
  });

  it('gives different keys to a batch and a draft with the same id', () => {
    const rows = mergeBatchRows([buildBatch({ id: SYNCED_DRAFT.id })], [SYNCED_DRAFT], new Set());

    expect(new Set(rows.map(({ key }) => key)).size).toBe(2);
  });

  it('keeps a draft that only the server has', () => {
    expect(getRowIds([buildBatch({ id: 'other', status: 'draft' })], [])).toEqual(['other']);
  });

  it('replaces an unedited draft with the batch that another phone submitted', () => {
    expect(getRowIds([buildBatch({ id: 'remote' })], [SYNCED_DRAFT])).toEqual(['remote']);
  });

  it('keeps unsynced edits beside the batch that another phone submitted', () => {
    const editedDraft = { ...SYNCED_DRAFT, revision: 1 };

    expect(getRowIds([buildBatch({ id: 'remote' })], [editedDraft])).toEqual(['local', 'remote']);
  });
});
