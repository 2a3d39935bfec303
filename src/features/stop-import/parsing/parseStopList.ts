import { createRowBuilder } from './buildRows';
import { readChatRecords } from './chatRecords';
import { normalizeListText } from './cleanText';
import { detectDelimiter, splitTable } from './splitTable';
import { readTableRecords } from './tableRecords';
import type { ParsedStopRow, StopRecord } from './types';

export interface RecordReader {
  lineCount: number;
  /** Lazy, so that a caller can report progress and stop early. */
  records: Iterable<StopRecord>;
}

export function createRecordReader(rawText: string): RecordReader {
  const text = normalizeListText(rawText);
  const lines = text.split('\n');
  const delimiter = detectDelimiter(lines);
  return {
    lineCount: lines.length,
    records: delimiter ? readTableRecords(splitTable(text, delimiter)) : readChatRecords(lines),
  };
}

/** Reads chat text or a delimited table. A row that is unclear has `validationErrors`. */
export function parseStopList(text: string): ParsedStopRow[] {
  const records = Array.from(createRecordReader(text).records);
  return records.map(createRowBuilder(records));
}
