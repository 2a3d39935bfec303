import { AppError } from '../errors.ts';
import { createTextSchema } from '../validation.ts';

const MAX_REPORTED_ERROR_COUNT = 20;

/** Names are matched across imports, so equivalent spacing and Unicode forms are unified. */
export const importedNameSchema = createTextSchema({ min: 1, max: 200 }).overwrite((name) =>
  name.normalize().replace(/\s+/g, ' '),
);

/** Parses every row or feature of a file, or throws one error that lists the invalid ones. */
export function parseImportEntries<Input, Entry>(
  inputs: readonly Input[],
  parseEntry: (input: Input) => Entry,
  describeInput: (input: Input, index: number) => string,
): Entry[] {
  if (inputs.length === 0) throw new AppError('validation_failed', 'The file has no entries');

  const entries: Entry[] = [];
  const errorLines: string[] = [];
  for (const [index, input] of inputs.entries()) {
    try {
      entries.push(parseEntry(input));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      errorLines.push(`${describeInput(input, index)}: ${error.message}`);
    }
  }
  if (errorLines.length === 0) return entries;

  const summary = `Nothing was imported. Invalid entries: ${errorLines.length} of ${inputs.length}`;
  const reportedLines = errorLines.slice(0, MAX_REPORTED_ERROR_COUNT);
  throw new AppError('validation_failed', [summary, ...reportedLines].join('\n'));
}
