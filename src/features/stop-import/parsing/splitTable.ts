import Papa from 'papaparse';

import { collapseWhitespace, truncateText } from './cleanText';
import { containsPhone } from './phones';
import { readHeader } from './tableHeader';

export interface TableRow {
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 30;
/** A timestamp, a list number or a label. */
const CHAT_PREFIX = /^(?:\[|\d{1,4}[.)] |[a-z ]{2,20}: )/i;
const SEPARATOR_HINT = /^"?sep=."?$/i;

/** Also removes the `'024…` and `="024…"` by which spreadsheets keep a number as text. */
export function cleanCell(cell: string): string {
  const lines = truncateText(cell).split('\n').map(collapseWhitespace).filter(Boolean);
  return lines.join(', ').replace(/^'(?=[\d+=@-])|^="(.*)"$|^"(.*)"$/, '$1$2');
}

function splitLine(line: string, delimiter: string): string[] {
  const [cells = []] = Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data;
  return cells;
}

/** A program writes no space after a comma, whereas a person typing a chat line does. */
function isDelimitedLine(line: string, delimiter: string): boolean {
  const cells = splitLine(line, delimiter);
  if (cells.length < 3 || CHAT_PREFIX.test(line)) return false;
  return delimiter === '\t' || !cells.some((cell) => cell.startsWith(' '));
}

/** Returns the delimiter of the table in `lines`, or null when they are not a table. */
export function detectDelimiter(lines: readonly string[]): string | null {
  const sample = lines
    .filter((line) => line.trim() !== '')
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => truncateText(line));
  for (const line of sample) {
    const delimiter = DELIMITERS.find(
      (candidate) =>
        line.includes(candidate) && readHeader(splitLine(line, candidate).map(cleanCell)),
    );
    if (delimiter) return delimiter;
  }
  const phoneLines = sample.filter(containsPhone);
  const isTable = (delimiter: string): boolean =>
    phoneLines.length > 0 && phoneLines.every((line) => isDelimitedLine(line, delimiter));
  return DELIMITERS.find(isTable) ?? null;
}

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

export function splitTable(text: string, delimiter: string): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unclosed quote would swallow the rows after it, so each line is then read alone.
  const rows =
    errors.length === 0 ? data : text.split('\n').map((line) => splitLine(line, delimiter));

  let nextLineNumber = 1;
  return rows.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += countLines(cells);
    return { lineNumber, cells: SEPARATOR_HINT.test(cells.join(delimiter)) ? [] : cells };
  });
}
