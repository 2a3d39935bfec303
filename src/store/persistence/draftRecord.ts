import { buildDraft } from '../slices/drafts/draft';
import type { ImportRow } from '../slices/drafts/importRow';
import type { Draft, DraftContent, DraftStop, PendingSave } from '../slices/drafts/types';
import { splitIntoChunks, type Chunk } from './chunks';

type ContentRecord = Omit<DraftContent, 'stops'> & { stopChunkIds: string[] };

/** A draft as stored: its long lists are replaced by the ids of their chunks. */
export type DraftRecord = Omit<Draft, keyof DraftContent | 'importRows' | 'pendingSave'> & {
  content: ContentRecord;
  importRowChunkIds: string[];
  pendingSave: (Omit<PendingSave, 'content'> & { content: ContentRecord }) | null;
};

export interface EncodedDraft {
  record: DraftRecord;
  chunks: Chunk[];
}

export function encodeDraft(draft: Draft, storedChunks: readonly Chunk[]): EncodedDraft {
  const chunks: Chunk[] = [];

  function encodeList(items: readonly object[]): string[] {
    const listChunks = splitIntoChunks(items, [...storedChunks, ...chunks]);
    chunks.push(...listChunks);
    return listChunks.map(({ id }) => id);
  }

  function encodeContent({ pickup, note, stops }: DraftContent): ContentRecord {
    return { pickup, note, stopChunkIds: encodeList(stops) };
  }

  const { pickup, note, stops, importRows, pendingSave, ...fields } = draft;
  const record = {
    ...fields,
    content: encodeContent({ pickup, note, stops }),
    importRowChunkIds: encodeList(importRows),
    pendingSave: pendingSave && { ...pendingSave, content: encodeContent(pendingSave.content) },
  };
  return { record, chunks: [...new Set(chunks)] };
}

export interface DecodedDraft {
  draft: Draft;
  chunks: Chunk[];
  isDamaged: boolean;
}

export function isDraftRecord(value: Partial<DraftRecord>): value is DraftRecord {
  return Array.isArray(value.content?.stopChunkIds) && Array.isArray(value.importRowChunkIds);
}

/**
 * When a chunk is missing, the readable stops become a new batch, so that an incomplete list
 * never overwrites the complete one on the server.
 */
export function decodeDraft(record: DraftRecord, chunksById: Map<string, Chunk>): DecodedDraft {
  const chunks: Chunk[] = [];
  let isDamaged = false;

  function decodeList<Item>(chunkIds: string[]): Item[] {
    return chunkIds.flatMap((id) => {
      const chunk = chunksById.get(id);
      if (chunk) chunks.push(chunk);
      else isDamaged = true;
      return (chunk?.items ?? []) as Item[];
    });
  }

  function decodeContent({ pickup, note, stopChunkIds }: ContentRecord): DraftContent {
    return { pickup, note, stops: decodeList<DraftStop>(stopChunkIds) };
  }

  const { content, importRowChunkIds, pendingSave, ...fields } = record;
  const draft: Draft = {
    ...fields,
    ...decodeContent(content),
    importRows: decodeList<ImportRow>(importRowChunkIds),
    pendingSave: pendingSave && { ...pendingSave, content: decodeContent(pendingSave.content) },
  };
  if (!isDamaged) return { draft, chunks, isDamaged };
  const recoveredDraft = { ...buildDraft(draft), id: draft.id, isDeleted: draft.isDeleted };
  return { draft: recoveredDraft, chunks, isDamaged };
}
