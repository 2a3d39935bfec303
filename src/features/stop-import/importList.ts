import type { ImportRow } from '@/store/slices/drafts/importRow';
import { yieldToUi } from '@/utils/yieldToUi';

import { assertByteCount, ImportError, MAX_IMPORT_ROW_COUNT } from './importLimits';
import { createRowBuilder } from './parsing/buildRows';
import { createRecordReader, type RecordReader } from './parsing/parseStopList';
import type { StopRecord } from './parsing/types';
import { resolvePin, type PinSources } from './review/resolvePin';
import { getPin, type PinPricer } from './review/reviewRows';

export interface ImportOptions {
  /** Unique to this import. Row ids are derived from it. */
  listId: string;
  listNumber: number;
  pinSources: PinSources;
  pricePin: PinPricer;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** How long the import may hold the JavaScript thread before it lets a frame or a touch through. */
const TIME_SLICE_MS = 30;
/** Reading the lines takes about as long as finding the pins. */
const READING_SHARE = 0.5;

export function createTextReader(text: string): RecordReader {
  // Every UTF-16 code unit takes at least a byte, so the first check spares encoding a huge text.
  assertByteCount(text.length);
  assertByteCount(new TextEncoder().encode(text).length);
  return createRecordReader(text);
}

/** Returns null when `signal` aborts. Throws an `ImportError` when the list is refused. */
export async function importList(
  reader: RecordReader,
  options: ImportOptions,
): Promise<ImportRow[] | null> {
  const { listId, listNumber, pinSources, pricePin, signal, onProgress } = options;
  let sliceEnd = Date.now() + TIME_SLICE_MS;
  async function reportProgressAndYield(fraction: number): Promise<void> {
    onProgress(fraction);
    await yieldToUi();
    sliceEnd = Date.now() + TIME_SLICE_MS;
  }

  const records: StopRecord[] = [];
  for (const record of reader.records) {
    if (records.push(record) > MAX_IMPORT_ROW_COUNT) {
      throw new ImportError('too_many_rows', `row count exceeds ${MAX_IMPORT_ROW_COUNT}`);
    }
    if (Date.now() >= sliceEnd)
      await reportProgressAndYield((READING_SHARE * record.lineNumber) / reader.lineCount);
    if (signal.aborted) return null;
  }
  if (records.length === 0) throw new ImportError('no_rows', 'row count is 0');

  const buildRow = createRowBuilder(records);
  const rows: ImportRow[] = [];
  for (const [index, record] of records.entries()) {
    const fields = buildRow(record);
    const pin = resolvePin(fields, pinSources);
    const row = { ...fields, id: `${listId}-${index}`, listNumber, pin, isRepeatAccepted: false };
    rows.push(row);
    // Fills the pricer's cache here, between pauses, instead of in the review's first render.
    const point = getPin(row);
    if (point) pricePin(point);
    if (Date.now() >= sliceEnd)
      await reportProgressAndYield(READING_SHARE + ((1 - READING_SHARE) * index) / records.length);
    if (signal.aborted) return null;
  }
  return rows;
}
