import { CsvError, parse, type Info } from 'csv-parse/sync';
import { AppError } from '../errors.ts';
import type { ImportedPlace } from '../modules/places/service.ts';
import { parseImportEntries } from './entries.ts';
import { parsePlaceFields } from './place-fields.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['name', 'category', 'lat', 'lng'];
const COLUMN_BY_ALIAS = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['long', 'lng'],
  ['lon', 'lng'],
]);

interface CsvHeader {
  lineNumber: number;
  delimiter: string;
  columns: string[];
}

interface CsvRow {
  record: string[];
  info: Info;
}

function getColumnName(cell: string): string {
  const name = cell.replaceAll('"', '').trim().toLowerCase();
  return COLUMN_BY_ALIAS.get(name) ?? name;
}

/** The header is the first line with the required columns; a spreadsheet may have titles above. */
function findHeader(text: string): CsvHeader {
  for (const [index, line] of text.split('\n').entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(getColumnName);
      if (REQUIRED_COLUMNS.every((name) => columns.includes(name))) {
        return { lineNumber: index + 1, delimiter, columns };
      }
    }
  }
  const expectedColumns = REQUIRED_COLUMNS.join(', ');
  throw new AppError('validation_failed', `No header row has the columns ${expectedColumns}`);
}

function parseRows(text: string, { lineNumber, delimiter }: CsvHeader): CsvRow[] {
  try {
    // The library's types do not reflect the `info` option.
    return parse(text, {
      delimiter,
      from_line: lineNumber + 1,
      info: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    }) as unknown as CsvRow[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new AppError('validation_failed', `The file is not valid CSV: ${error.message}`);
  }
}

/** Accepts a decimal comma, which is unambiguous because a coordinate has no thousands. */
function parseCoordinate(columnName: string, cell = ''): number {
  const numberText = cell.trim().replace(',', '.').replace('−', '-');
  const coordinate = numberText === '' ? NaN : Number(numberText);
  if (!Number.isFinite(coordinate)) {
    throw new AppError(
      'validation_failed',
      `${columnName} ${JSON.stringify(cell)} is not a number`,
    );
  }
  return coordinate;
}

function parseRow(cells: string[], columns: string[]): ImportedPlace {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new AppError(
      'validation_failed',
      `The row has ${cells.length} cells and the header ${columns.length}; quote text that contains the delimiter`,
    );
  }
  const getCell = (columnName: string): string | undefined => cells[columns.indexOf(columnName)];
  return parsePlaceFields({
    name: getCell('name'),
    category: getCell('category'),
    area: getCell('area'),
    lat: parseCoordinate('lat', getCell('lat')),
    lng: parseCoordinate('lng', getCell('lng')),
  });
}

export function parsePlaceCsv(fileText: string): ImportedPlace[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  return parseImportEntries(
    parseRows(text, header),
    ({ record }) => parseRow(record, header.columns),
    ({ info }) => `Line ${info.lines}`,
  );
}
