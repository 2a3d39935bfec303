import { formatDateRange, parseRangePreset, resolveDateRange } from './dateRanges';

it.each([
  ['today', '2028-03-01', '2028-03-01'],
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['week', '2028-02-24', '2028-03-01'],
  ['month', '2028-03-01', '2028-03-01'],
] as const)('resolves "%s" on 1 March of a leap year', (preset, from, to) => {
  expect(resolveDateRange(preset, '2028-03-01')).toEqual({ from, to });
});

it('treats an unknown range parameter as today', () => {
  expect(parseRangePreset('decade')).toBe('today');
});

it('names the weekday of a single day', () => {
  expect(formatDateRange({ from: '2027-01-09', to: '2027-01-09' }, '2027-01-10')).toBe('Sat 9 Jan');
});

it('names the year of a date in another year', () => {
  const range = { from: '2026-12-28', to: '2027-01-03' };

  expect(formatDateRange(range, '2027-01-10')).toBe('28 Dec 2026 – 3 Jan');
});
