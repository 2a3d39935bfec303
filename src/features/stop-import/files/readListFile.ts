import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import type { PickedDocument } from '@/services/types';

import { assertByteCount, ImportError } from '../importLimits';
import { normalizeListText } from '../parsing/cleanText';
import { createRecordReader, type RecordReader } from '../parsing/parseStopList';
import { readTableRecords } from '../parsing/tableRecords';
import { unpackWorkbook } from './unpackWorkbook';

export interface ListSheet {
  name: string;
  reader: RecordReader;
}

/** Android labels CSV files in several ways, and files from chat apps often only as binary. */
export const LIST_FILE_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** An .xls file, or an .xlsx file with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** What Excel shows, so that a formula's 59.969999999999999 reads 59.97. */
const EXCEL_SIGNIFICANT_DIGIT_COUNT = 15;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** A spreadsheet stores a time of day as a date in 1899. */
function formatDateCell(date: Date): string {
  if (Number.isNaN(date.getTime())) return '';
  // The stored fraction of a day may fall a millisecond short of the minute.
  const [day = '', time = ''] = new Date(date.getTime() + 1).toISOString().slice(0, 16).split('T');
  if (day < '1900') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number')
    return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGIT_COUNT)));
  return normalizeListText(String(value ?? ''));
}

async function readWorkbook(bytes: Uint8Array): Promise<ListSheet[]> {
  const sheets = await readXlsxFile(unpackWorkbook(bytes));
  return sheets
    .filter(({ data }) => data.some((cells) => cells.some((cell) => cell !== null)))
    .map(({ sheet, data }) => {
      const rows = data.map((cells, index) => ({
        lineNumber: index + 1,
        cells: cells.map(formatCell),
      }));
      return { name: sheet, reader: { lineCount: rows.length, records: readTableRecords(rows) } };
    });
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError('not_utf8', `bytes are not UTF-8: ${String(error)}`);
  }
}

/** Returns the sheets that hold anything; a text file is one sheet. Throws an `ImportError`. */
export async function readListFile(document: PickedDocument): Promise<ListSheet[]> {
  assertByteCount(document.byteCount);
  const bytes = await document.readBytes();
  // A file provider may not report the size.
  assertByteCount(bytes.length);

  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError('legacy_workbook', `${document.name} is an OLE compound file`);
  }
  if (!hasSignature(bytes, ZIP_SIGNATURE)) {
    return [{ name: document.name, reader: createRecordReader(decodeText(bytes)) }];
  }
  try {
    return await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('unreadable_file', `${document.name} is not XLSX: ${String(error)}`);
  }
}
