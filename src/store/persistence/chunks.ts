import { createId } from '@/utils/createId';

/** An immutable slice of a long list, stored as one entry. */
export interface Chunk {
  id: string;
  items: readonly object[];
}

const MAX_CHUNK_LENGTH = 100;
/** Shorter chunks are rewritten with their neighbours, so that edits do not fragment a list. */
const MIN_REUSED_LENGTH = 25;

function startsAt(chunk: Chunk, items: readonly object[], startIndex: number): boolean {
  return chunk.items.every((item, offset) => items[startIndex + offset] === item);
}

/**
 * Splits `items` into chunks, reusing each of `storedChunks` whose items are unchanged. An edit,
 * an insertion or a removal therefore writes one or two chunks, however long the list is.
 */
export function splitIntoChunks(items: readonly object[], storedChunks: readonly Chunk[]): Chunk[] {
  const storedByFirstItem = new Map(storedChunks.map((chunk) => [chunk.items[0], chunk]));
  const chunks: Chunk[] = [];
  let unstoredIndex = 0;

  function addNewChunks(endIndex: number): void {
    for (let index = unstoredIndex; index < endIndex; index += MAX_CHUNK_LENGTH) {
      const chunkEndIndex = Math.min(index + MAX_CHUNK_LENGTH, endIndex);
      chunks.push({ id: createId(), items: items.slice(index, chunkEndIndex) });
    }
  }

  let index = 0;
  while (index < items.length) {
    const stored = storedByFirstItem.get(items[index]);
    if (stored && stored.items.length >= MIN_REUSED_LENGTH && startsAt(stored, items, index)) {
      addNewChunks(index);
      chunks.push(stored);
      index += stored.items.length;
      unstoredIndex = index;
    } else {
      index += 1;
    }
  }
  addNewChunks(items.length);
  return chunks;
}
