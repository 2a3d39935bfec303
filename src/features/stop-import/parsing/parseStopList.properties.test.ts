import { isValidCodAmount } from '@domain/money';
import { normalizePhoneNumber } from '@domain/phone';
import fc from 'fast-check';
import Papa from 'papaparse';

import { CHAT_LINE_FIXTURES } from './fixtures/chatLines';
import { CHAT_MESSAGE_FIXTURES } from './fixtures/chatMessages';
import { TABLE_FIXTURES } from './fixtures/tables';
import { parseStopList } from './parseStopList';

const PARAMETERS = { seed: 20270110, numRuns: 150 };

const FIXTURE_TEXT = [...CHAT_LINE_FIXTURES, ...CHAT_MESSAGE_FIXTURES, ...TABLE_FIXTURES]
  .map(({ text }) => text)
  .join('\n');

/** Realistic lines and their fragments in any order, mixed with arbitrary characters. */
const scrambledText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...FIXTURE_TEXT.split('\n').map((line) => `${line}\n`)),
      fc.constantFrom(...FIXTURE_TEXT.split(/(?<=[ ,;:\t])/)),
      fc.constantFrom('\n', '\r\n', '\t', '"', ',', ':', '\0', '\ud83d'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    ),
    { maxLength: 40 },
  )
  .map((parts) => parts.join(''));

const order = fc.record({
  name: fc.constantFrom('Ama Owusu', 'Efua Dɔnkɔ', 'Gifty', 'Mrs Quaye', "N'da Tagoe", 'Ben Carr'),
  phone: fc.integer({ min: 240_000_000, max: 599_999_999 }).map((digits) => `0${digits}`),
  address: fc.constantFrom(
    'Osu',
    'Oyibi',
    'East Legon, House 25',
    'Tema Community 1',
    'Accra Mall',
  ),
  amount: fc.integer({ min: 1, max: 5_000_000 }).map((pesewas) => (pesewas / 100).toFixed(2)),
});
const orders = fc.array(order, { minLength: 1, maxLength: 12 });

const formatLine = ({ name, phone, address, amount }) =>
  `${name} - ${phone} - ${address} - ${amount}`;
const formatBlock = ({ name, phone, address, amount }) =>
  [name, phone, address, `GH₵${amount}`].filter(Boolean).join('\n');
const formatLabels = ({ name, phone, address, amount }) =>
  `*Name:* ${name}\n*Phone:* ${phone}\n*Location:* ${address}\n*Amount:* ${amount}`;

const FORMATS = {
  'numbered lines': (list) =>
    list.map((item, index) => `${index + 1}. ${formatLine(item)}`).join('\n'),
  'chat messages': (list) =>
    list.map((item) => `[10/01, 09:12] Akos: ${formatLine(item)}`).join('\n'),
  blocks: (list) => list.map(formatBlock).join('\n\n'),
  'blocks without empty lines': (list) => list.map(formatBlock).join('\n'),
  'labelled blocks': (list) => list.map(formatLabels).join('\n'),
  'CSV with a header': (list) => Papa.unparse(list),
  'cells without a header': (list) =>
    Papa.unparse(list, {
      header: false,
      delimiter: '\t',
      columns: ['name', 'phone', 'address', 'amount'],
    }),
};

it('never throws', () => {
  fc.assert(
    fc.property(fc.oneof(scrambledText, fc.string({ unit: 'binary' })), (text) => {
      expect(() => parseStopList(text)).not.toThrow();
    }),
    { ...PARAMETERS, numRuns: 1000 },
  );
});

it('returns a row without errors only when its phone, amount and texts are valid', () => {
  fc.assert(
    fc.property(scrambledText, (text) => {
      for (const row of parseStopList(text).filter((row) => row.validationErrors.length === 0)) {
        expect(normalizePhoneNumber(row.recipientPhone)).toBe(row.recipientPhone);
        expect(isValidCodAmount(row.codAmount)).toBe(true);
        expect(row.addressText.trim()).not.toBe('');
        expect(JSON.stringify(row)).not.toMatch(/\\u0000|\\ud[89a-f]/);
      }
    }),
    PARAMETERS,
  );
});

describe.each(Object.entries(FORMATS))('%s', (_format, formatList) => {
  it('returns every order with its fields', () => {
    fc.assert(
      fc.property(orders, (list) => {
        expect(parseStopList(formatList(list))).toMatchObject(
          list.map(({ name, phone, address, amount }) => ({
            recipientName: name,
            recipientPhone: normalizePhoneNumber(phone),
            addressText: address,
            codAmount: Number(amount),
            validationErrors: [],
          })),
        );
      }),
      PARAMETERS,
    );
  });

  it('keeps an order with a damaged or missing phone as a row with errors', () => {
    const badPhone = fc.constantFrom('', '0240003', '02400003011', '2.3324E+11', 'unknown');
    fc.assert(
      fc.property(orders, fc.nat(), badPhone, (list, seed, phone) => {
        const damagedIndex = seed % list.length;
        const damagedList = list.map((item, index) =>
          index === damagedIndex ? { ...item, phone } : item,
        );

        const rows = parseStopList(formatList([...damagedList, ...list]));

        expect(rows.map((row) => row.validationErrors.length > 0)).toEqual(
          [...list, ...list].map((_, index) => index === damagedIndex),
        );
      }),
      PARAMETERS,
    );
  });
});

it('reads a table with a header in any column order and with any delimiter', () => {
  const columns = fc.shuffledSubarray(['name', 'phone', 'address', 'amount'], { minLength: 4 });
  fc.assert(
    fc.property(
      orders,
      columns,
      fc.constantFrom(',', ';', '\t', '|'),
      (list, columns, delimiter) => {
        expect(parseStopList(Papa.unparse(list, { columns, delimiter }))).toEqual(
          parseStopList(Papa.unparse(list)),
        );
      },
    ),
    PARAMETERS,
  );
});

it('keeps the phone number of every order when other text comes between them', () => {
  const otherLine = fc.constantFrom(
    ...FIXTURE_TEXT.split('\n').filter((line) => !/[\t;|]|,\S/.test(line)),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(otherLine, order), { minLength: 1 }), (pairs) => {
      const text = pairs.map(([line, item]) => `${line}\n${formatLine(item)}`).join('\n');

      const output = JSON.stringify(parseStopList(text));

      for (const [, { phone }] of pairs) expect(output).toContain(phone.slice(1));
    }),
    PARAMETERS,
  );
});
