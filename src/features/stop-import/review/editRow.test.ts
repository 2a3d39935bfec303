import { STOP_POINT } from '@test/fixtures';

import {
  applyRowForm,
  convertToStop,
  getRowFormValues,
  keepNumberInAddress,
  moveNumberToAmount,
} from './editRow';
import { buildImportRows, PIN_SOURCES } from './fixtures';
import { createPin } from './resolvePin';

function editRow(row, changes) {
  return applyRowForm(row, { ...getRowFormValues(row), ...changes }, PIN_SOURCES);
}

it('drops a matched pin when the address changes', () => {
  const [row] = buildImportRows('Ama, 0240000301, Osu');

  expect(editRow(row, { addressText: 'Oyibi' }).pin).toBe('place_not_found');
});

it("keeps the vendor's pin when the address changes", () => {
  const pin = createPin(STOP_POINT, 'vendor', false);
  const [row] = buildImportRows('Ama, 0240000301, Oyibi');

  expect(editRow({ ...row, pin }, { addressText: 'Osu' }).pin).toEqual(pin);
});

it('keeps "paid" when another field is edited', () => {
  const [row] = buildImportRows('Ama, 0240000301, Osu, paid');

  expect(editRow(row, { recipientName: 'Ama Owusu' }).codStatus).toBe('paid');
});

it("moves an address's last number to the amount", () => {
  const [row] = buildImportRows('Ama 0240000301 Osu, House 120 120');

  expect(moveNumberToAmount(row, PIN_SOURCES)).toMatchObject({
    addressText: 'Osu, House 120',
    codAmount: 120,
    validationErrors: [],
  });
});

it('keeps a number in the address without collecting it', () => {
  const [row] = buildImportRows('Ama 0240000301 Osu 120');

  expect(keepNumberInAddress(row)).toMatchObject({
    addressText: 'Osu 120',
    codStatus: 'missing',
    validationErrors: [],
  });
});

it('passes a link that gave no pin on to the hero', () => {
  const [row] = buildImportRows('Ama, 0240000301, Osu, https://maps.app.goo.gl/AbCd');

  expect(convertToStop(row, row.pin).instructions).toBe('https://maps.app.goo.gl/AbCd');
});
