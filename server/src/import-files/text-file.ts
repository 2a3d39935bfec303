import { readFile } from 'node:fs/promises';
import { AppError } from '../errors.ts';

/** Drops a byte order mark. Another encoding is refused, because it would corrupt names. */
export async function readTextFile(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('validation_failed', `${filePath} is not UTF-8 text; save it as UTF-8`);
  }
}
