import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal';

import { MAX_IMPORT_BYTE_COUNT } from '../importLimits';
import { createRowBuilder } from '../parsing/buildRows';
import { readListFile } from './readListFile';

// The build that Metro bundles. Its asynchronous functions need a Worker, which is absent here as
// it is on Hermes.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const HEADER = ['Name', 'Phone', 'Address', 'COD'];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function createDocument(bytes, byteCount = bytes.length) {
  return { name: 'orders', byteCount, readBytes: jest.fn(async () => bytes) };
}

async function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  return new Uint8Array(await (await writeXlsxFile(sheets).toBlob()).arrayBuffer());
}

async function createWorkbookWithRows(rowsXml) {
  const entries = unzipSync(await createWorkbook({ Orders: [HEADER] }));
  const sheetXml = strFromU8(entries[SHEET_PATH]).replace('</sheetData>', `${rowsXml}$&`);
  return zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) });
}

async function readRows(bytes) {
  const [sheet] = await readListFile(createDocument(bytes));
  const records = Array.from(sheet.reader.records);
  return records.map(createRowBuilder(records));
}

it('reads a UTF-8 CSV file with a byte order mark', async () => {
  const bytes = strToU8('\ufeffName;Phone;Address;COD\r\nEfua Dɔnkɔ;0200000303;Osu;GH₵12,50\r\n');

  expect(await readRows(bytes)).toMatchObject([{ recipientName: 'Efua Dɔnkɔ', codAmount: 12.5 }]);
});

it('restores phone numbers that a workbook stores as numbers', async () => {
  const rows = [HEADER, ['Ama', 240000301, 'Osu', 1], ['Kofi', 233550000302, 'Osu', 1]];

  expect(await readRows(await createWorkbook({ Orders: rows }))).toMatchObject([
    { recipientPhone: '+233240000301' },
    { recipientPhone: '+233550000302' },
  ]);
});

it("reads a formula's result without its floating-point error", async () => {
  const bytes = await createWorkbook({ Orders: [HEADER, ['Ama', '0240000301', 'Osu', 0.1 + 0.2]] });

  expect(await readRows(bytes)).toMatchObject([{ codAmount: 0.3, validationErrors: [] }]);
});

it('reads a cell that holds a time of day as that time', async () => {
  const timeCell = { value: 14.5 / 24, format: 'h:mm AM/PM' };
  const rows = [
    [...HEADER, 'Time'],
    ['Ama', '0240000301', 'Osu', 5, timeCell],
  ];

  expect(await readRows(await createWorkbook({ Orders: rows }))).toMatchObject([
    { instructions: '14:30' },
  ]);
});

it("numbers a workbook's rows as the spreadsheet does", async () => {
  const rows = [['Friday'], [], HEADER, [], ['Ama', '0240000301', 'Osu', 5]];

  expect(await readRows(await createWorkbook({ Orders: rows }))).toMatchObject([{ lineNumber: 5 }]);
});

it('returns each sheet that holds anything', async () => {
  const bytes = await createWorkbook({ Monday: [HEADER], Empty: [], Tuesday: [HEADER] });

  const sheets = await readListFile(createDocument(bytes));

  expect(sheets.map(({ name }) => name)).toEqual(['Monday', 'Tuesday']);
});

it('reads a workbook of 5,000 rows without a Worker', async () => {
  // write-excel-file itself needs a Worker at this size, so the rows are inserted as XML.
  const rowsXml = Array.from({ length: 5000 }, (_, index) => {
    const cells = ['A', 'B', 'D'].map(
      (column) => `<c r="${column}${index + 2}" t="str"><v>Osu ${index}</v></c>`,
    );
    return `<row r="${index + 2}">${cells.join('')}</row>`;
  }).join('');

  expect(await readRows(await createWorkbookWithRows(rowsXml))).toHaveLength(5000);
}, 30_000);

it('refuses a file over 5 MB without reading it', async () => {
  const document = createDocument(new Uint8Array(), MAX_IMPORT_BYTE_COUNT + 1);

  await expect(readListFile(document)).rejects.toMatchObject({ code: 'too_large' });
  expect(document.readBytes).not.toHaveBeenCalled();
});

it('refuses a file over 5 MB whose size was not reported', async () => {
  const document = createDocument(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1), 0);

  await expect(readListFile(document)).rejects.toMatchObject({ code: 'too_large' });
});

it('refuses a small workbook that unpacks to a huge one', async () => {
  const bytes = await createWorkbookWithRows(' '.repeat(25 * 1024 * 1024));

  await expect(readRows(bytes)).rejects.toMatchObject({ code: 'workbook_too_large' });
}, 30_000);

it.each([
  ['a value in a far cell', '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row>'],
  ['a row number that Excel cannot have', '<row r="4000000000"></row>'],
])('refuses a workbook with %s', async (_name, rowXml) => {
  const bytes = await createWorkbookWithRows(rowXml);

  await expect(readRows(bytes)).rejects.toMatchObject({ code: 'workbook_too_large' });
});

it.each([
  [
    'not_utf8',
    'a Windows-1252 file',
    Uint8Array.from(Buffer.from('Café,0240000301,Osu', 'latin1')),
  ],
  ['legacy_workbook', 'an .xls file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['unreadable_file', 'another kind of archive', zipSync({ 'word/document.xml': strToU8('<a/>') })],
  ['unreadable_file', 'a truncated workbook', Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0x14)],
])('reports %s for %s', async (code, _name, bytes) => {
  await expect(readRows(bytes)).rejects.toMatchObject({ code });
});
