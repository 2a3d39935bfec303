import { formatSuccessRate, getAxisMaximum, getDayPart, getFraction } from './figures';

it.each([
  [null, '–'],
  [0, '0%'],
  [1 / 1000, '1%'],
  [24 / 25, '96%'],
  [999 / 1000, '99%'],
  [1, '100%'],
])('formats the success rate %s as %s', (successRate, expected) => {
  expect(formatSuccessRate(successRate)).toBe(expected);
});

it.each([
  [0, 0, 0],
  [25, 100, 0.25],
  [120, 100, 1],
  [5, 0, 1],
])('draws %s of %s as %s', (part, whole, expected) => {
  expect(getFraction(part, whole)).toBe(expected);
});

it.each([
  [0, 2],
  [7, 8],
  [16, 16],
  [101, 120],
  [4999, 5000],
])('ends the axis for %s stops at %s', (largestCount, expected) => {
  expect(getAxisMaximum(largestCount)).toBe(expected);
});

it.each([
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'evening'],
])('counts hour %s as %s', (hour, expected) => {
  expect(getDayPart(hour)).toBe(expected);
});
