import { findLocationInText } from '@/features/locations/parsing';

import { agreesWithPastAddress } from './addressAgreement';
import { buildImportRows, OSU, PIN_SOURCES } from './fixtures';
import { resolvePin } from './resolvePin';

const PAST_STOP = {
  recipientPhone: '+233240000301',
  addressText: 'Osu, blue gate',
  lat: 5.56,
  lng: -0.18,
  isLocationApproximate: false,
};
const SOURCES = {
  ...PIN_SOURCES,
  findLocation: (text) => findLocationInText(text, OSU),
  pastStopsByPhone: new Map([[PAST_STOP.recipientPhone, PAST_STOP]]),
};

function resolveLine(line, sources = SOURCES) {
  return resolvePin(buildImportRows(line)[0], sources);
}

it("prefers a map link to the recipient's last stop", () => {
  const pin = resolveLine('Ama, 0240000301, Osu, https://maps.google.com/?q=5.6393,-0.1625');

  expect(pin).toMatchObject({ source: 'link', lat: 5.6393, lng: -0.1625 });
});

it.each(['5.6037, -0.187', 'JR37+F5 Accra', `5°36'13.3"N 0°11'13.2"W`])(
  'pins the coordinates %s',
  (text) => {
    const pin = resolveLine(`Ama, 0240000301, ${text}, GH₵5`);

    expect(pin).toMatchObject({ source: 'coordinates', lat: expect.closeTo(5.6037, 3) });
  },
);

it("prefers the recipient's last stop to a place match", () => {
  expect(resolveLine('Ama, 0240000301, Osu')).toMatchObject({ source: 'recipient', lat: 5.56 });
});

it('does not reuse the last stop of a recipient who gives another address', () => {
  expect(resolveLine('Ama, 0240000301, Oyibi')).toBe('place_not_found');
});

it("marks a neighbourhood's centre as approximate", () => {
  expect(resolveLine('Kofi, 0550000302, Osu')).toMatchObject({
    source: 'place',
    place: { name: 'Osu', isNeighbourhood: true },
    isApproximate: true,
  });
});

it('gives an ambiguous place no pin', () => {
  const sources = { ...SOURCES, matchAddress: () => ({ kind: 'ambiguous', candidates: [OSU] }) };

  expect(resolveLine('Kofi, 0550000302, Zongo', sources)).toBe('place_ambiguous');
});

it.each([
  ['https://maps.app.goo.gl/AbCd', 'link_without_coordinates'],
  ['GA-183-8164', 'digital_address'],
])('says why %s gives no pin', (text, reason) => {
  expect(resolveLine(`Kofi, 0550000302, ${text}`)).toBe(reason);
});

it.each([
  ['osu.', 'Osu', true],
  ['Blue gate, Osu', 'Osu blue gate', true],
  ['Osu', 'Osu, blue gate', true],
  ['Osu, House 9', 'Osu', false],
  ['Legon', 'East Legon', false],
  ['Community 2', 'Community 25', false],
  ['', 'Osu', false],
])('agreesWithPastAddress(%p, %p) is %p', (addressText, pastAddressText, expected) => {
  expect(agreesWithPastAddress(addressText, pastAddressText)).toBe(expected);
});
