export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 5000;

export type ImportErrorCode =
  | 'too_large'
  | 'too_many_rows'
  | 'workbook_too_large'
  | 'empty_clipboard'
  | 'no_rows'
  | 'not_utf8'
  | 'legacy_workbook'
  | 'unreadable_file';

/** A refusal of a whole list or file. The screen maps `code` to its own words. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportError('too_large', `byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`);
  }
}
