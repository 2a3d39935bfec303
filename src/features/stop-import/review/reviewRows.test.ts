import { createZoneLocator } from '@domain/zones';
import { OUTSIDE_POINT, PICKUP_POINT, STOP_POINT, TARIFF, ZONES } from '@test/fixtures';

import { convertToStop } from './editRow';
import { buildImportRows } from './fixtures';
import { createPin } from './resolvePin';
import { createPinPricer, reviewRows } from './reviewRows';
import { groupRowsByFilter } from './rowActions';

const AMA_LINE = 'Ama, 0240000301, Osu, 50';
const pricePin = createPinPricer(PICKUP_POINT, TARIFF, createZoneLocator(ZONES));

function listProblems(rows, stops = []) {
  return reviewRows(rows, stops, pricePin).map(({ problems }) => problems);
}

function buildPinnedRow(point) {
  return { ...buildImportRows(AMA_LINE)[0], pin: createPin(point, 'link', false) };
}

it('prices a row from the pickup', () => {
  const [{ price }] = reviewRows([buildPinnedRow(STOP_POINT)], [], pricePin);

  expect(price).toEqual({ distanceKm: 6.5, cost: 29.5 });
});

it('flags a pin outside the zones', () => {
  expect(listProblems([buildPinnedRow(OUTSIDE_POINT)])).toEqual([['outside_zones']]);
});

it('flags the later of two rows with the same phone and address', () => {
  const rows = buildImportRows(AMA_LINE, 'Ama Owusu, 024 000 0301, Osu., 70');

  expect(listProblems(rows)).toEqual([[], ['repeat']]);
});

it('flags a row with the same phone and pin under another address', () => {
  expect(listProblems(buildImportRows(AMA_LINE, 'Ama, 0240000301, Osu RE'))).toEqual([
    [],
    ['repeat'],
  ]);
});

it('accepts one phone number at two places', () => {
  const [first, second] = buildImportRows(AMA_LINE, 'Ama, 0240000301, Oyibi');

  expect(listProblems([first, { ...second, pin: createPin(STOP_POINT, 'vendor', false) }])).toEqual(
    [[], []],
  );
});

it('names the stop that a row repeats', () => {
  const [row] = buildImportRows(AMA_LINE);

  const [{ repeatSource }] = reviewRows([row], [convertToStop(row, row.pin)], pricePin);

  expect(repeatSource).toMatchObject({ kind: 'stop', stopNumber: 1 });
});

it('does not flag a repeat that the vendor kept', () => {
  const [first, second] = buildImportRows(AMA_LINE, AMA_LINE);

  expect(listProblems([first, { ...second, isRepeatAccepted: true }])).toEqual([[], []]);
});

it('orders rows by line, whatever their stored order', () => {
  const rows = buildImportRows(AMA_LINE, 'Kofi, 0550000302, Osu').reverse();

  expect(reviewRows(rows, [], pricePin).map(({ row }) => row.lineNumber)).toEqual([1, 2]);
});

it('lists rows with problems before ready ones', () => {
  const rows = buildImportRows(AMA_LINE, 'Kofi, 0550000302, Oyibi', 'Esi, 02400003, Osu');

  const { all } = groupRowsByFilter(reviewRows(rows, [], pricePin));

  expect(all.map(({ row }) => row.lineNumber)).toEqual([3, 2, 1]);
});
