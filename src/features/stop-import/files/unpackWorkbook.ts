import { strFromU8, unzipSync, zipSync } from 'fflate';

import { ImportError } from '../importLimits';

/** 5,000 rows of 30 filled columns unpack to about 8 MB. */
const MAX_UNPACKED_BYTE_COUNT = 24 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 2_000_000;
/** Excel's own limit. */
const MAX_ROW_NUMBER = 1_048_576;

const XML_ENTRY = /\.(?:xml|rels)$/;
const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
const REFERENCE = /\sr=["']([A-Z]*)(\d+)["']/;

function getColumnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader allocates the whole grid, so one value in a far cell would exhaust the memory. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG)) {
    const [, letters = '', rowNumber = '0'] = REFERENCE.exec(tag) ?? [];
    if (Number(rowNumber) > MAX_ROW_NUMBER) return Infinity;
    // An empty, formatted cell or row does not widen the grid.
    if (letters === '' || tag.endsWith('/>')) continue;
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/**
 * Returns the workbook's XML in an uncompressed archive, once its size is known to be safe.
 * read-excel-file would inflate a large entry in a Worker, which Hermes does not have, and
 * without a limit.
 */
export function unpackWorkbook(bytes: Uint8Array): Uint8Array {
  let unpackedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!XML_ENTRY.test(name)) return false;
      unpackedByteCount += Math.max(size, originalSize);
      if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
        const message = `unpackedByteCount exceeds ${MAX_UNPACKED_BYTE_COUNT}`;
        throw new ImportError('workbook_too_large', message);
      }
      return true;
    },
  });

  const gridCellCount = Object.values(entries).reduce(
    (count, entry) => count + countGridCells(strFromU8(entry)),
    0,
  );
  if (gridCellCount > MAX_GRID_CELL_COUNT) {
    const message = `gridCellCount ${gridCellCount} exceeds ${MAX_GRID_CELL_COUNT}`;
    throw new ImportError('workbook_too_large', message);
  }
  return zipSync(entries, { level: 0 });
}
