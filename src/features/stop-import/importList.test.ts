import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from './importLimits';
import { createTextReader, importList } from './importList';
import { PIN_SOURCES } from './review/fixtures';

function createList(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `Ama, 0${240000000 + index}, Osu, 5`).join(
    '\n',
  );
}

function importText(text, options = {}) {
  return importList(createTextReader(text), {
    listId: 'list',
    listNumber: 1,
    pinSources: PIN_SOURCES,
    pricePin: () => null,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}

/** Makes every row appear to take a second. */
function mockSlowClock() {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
}

afterEach(() => jest.restoreAllMocks());

it('imports 5,000 rows with distinct ids', async () => {
  const rows = await importText(createList(MAX_IMPORT_ROW_COUNT));

  expect(new Set(rows.map(({ id }) => id)).size).toBe(MAX_IMPORT_ROW_COUNT);
}, 30_000);

it('refuses 5,001 rows before it looks for any pin', async () => {
  const pinSources = { ...PIN_SOURCES, matchAddress: jest.fn() };

  const result = importText(createList(MAX_IMPORT_ROW_COUNT + 1), { pinSources });

  await expect(result).rejects.toMatchObject({ code: 'too_many_rows' });
  expect(pinSources.matchAddress).not.toHaveBeenCalled();
}, 30_000);

it('measures the 5 MB limit in bytes, not characters', () => {
  const text = '₵'.repeat(MAX_IMPORT_BYTE_COUNT / 2);

  expect(() => createTextReader(text)).toThrow(expect.objectContaining({ code: 'too_large' }));
});

it('refuses a list without rows', async () => {
  await expect(importText('Good morning')).rejects.toMatchObject({ code: 'no_rows' });
});

it('reports rising progress during a slow import', async () => {
  mockSlowClock();
  const fractions = [];

  await importText(createList(4), { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0.125, 0.25, 0.375, 0.5, 0.5, 0.625, 0.75, 0.875]);
});

it('stops at the next pause once it is cancelled', async () => {
  mockSlowClock();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const rows = await importText(createList(4), { signal: controller.signal, onProgress });

  expect(rows).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});
