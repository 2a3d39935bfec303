import fc from 'fast-check';

import { findLocationInText, parseLocationText } from './parseLocationText';

const ACCRA = { lat: 5.6037, lng: -0.187 };

function createCoordinates(lat, lng) {
  return { kind: 'coordinates', lat: expect.closeTo(lat, 3.5), lng: expect.closeTo(lng, 3.5) };
}

describe('parseLocationText', () => {
  it.each([
    '5.6037, -0.187',
    '5.6037,-0.187',
    '5.6037-0.187',
    '5.6037, - 0.187',
    '(5.6037; −0.187)',
    '\u200e5.6037, \u200e-0.187\n',
    '5,6037, -0,187',
    '-0.187, 5.6037',
    '5.6037° N, 0.1870° W',
    '5.6037N 0.187W',
    'N5.6037 W0.187',
    '0.187W 5.6037N',
    `5°36'13.3"N 0°11'13.2"W`,
    '5° 36′ 13.3″ N, 0° 11′ 13.2″ W',
    '5°36’13.3”N 0°11’13.2”W',
    `N 05°36.222' W 000°11.220'`,
    `5°36'13.3", -0°11'13.2"`,
    '5 36 13.3 N 0 11 13.2 W',
    'Lat: 5.6037, Long: -0.187',
    'longitude -0.187\nlatitude 5.6037',
    'House 12, 5.6037, -0.187.',
  ])('reads the coordinates %j', (text) => {
    expect(parseLocationText(text, ACCRA)).toEqual(createCoordinates(5.6037, -0.187));
  });

  it.each([
    ['5.6698 0.0166', 5.6698, 0.0166],
    ['5.6698, 0', 5.6698, 0],
    ['5.6, -0.2', 5.6, -0.2],
    ['51.5074, -0.1278', 51.5074, -0.1278],
  ])('reads the edge case %s', (text, lat, lng) => {
    expect(parseLocationText(text, ACCRA)).toEqual(createCoordinates(lat, lng));
  });

  it.each([
    'https://maps.google.com/maps?q=5.6393%2C-0.1625&z=17&hl=en',
    'location: https://maps.google.com/?q=5.6393,-0.1625.',
    'maps.google.com/?q=loc:5.6393,+-0.1625',
    'https://maps.google.com/?q=5.6393, -0.1625',
    'https://www.google.com/maps/search/?api=1&query=5.6393%2C-0.1625',
    'https://www.google.com.gh/maps/@5.6393,-0.1625,17z',
    'https://maps.apple.com/?ll=5.6393,-0.1625&q=Dropped%20Pin',
    'https://maps.apple.com/?address=Legon,Accra&ll=5.6393,-0.1625',
    'https://waze.com/ul?ll=5.6393%2C-0.1625&navigate=yes',
    'https://www.openstreetmap.org/#map=17/5.6393/-0.1625',
    'geo:5.6393,-0.1625;u=35',
    'geo:0,0?q=5.6393,-0.1625(Shop)',
    'https://maps.google.com/?q=5.6393%2C-0.1625&hl=%E0%A',
  ])('reads the link %s', (text) => {
    expect(parseLocationText(text, ACCRA)).toEqual(createCoordinates(5.6393, -0.1625));
  });

  it.each([
    'https://www.google.com/maps/place/Shop/@5.61,-0.19,14z/data=!4m6!3m5!8m2!3d5.62218!4d-0.17326',
    'https://www.google.com/maps/place/5%C2%B037%2719.8%22N+0%C2%B010%2723.7%22W/@5.61,-0.19,14z',
    'https://www.google.com/maps/search/5.62218,+-0.17326/@5.61,-0.19,14z',
    'https://maps.google.com/maps?ll=5.61,-0.19&q=5.62218,-0.17326',
    'https://maps.apple.com/place?center=5.61,-0.19&coordinate=5.62218,-0.17326',
    'https://www.openstreetmap.org/?mlat=5.62218&mlon=-0.17326#map=14/5.61/-0.19',
  ])('prefers the pin to the map centre in %s', (text) => {
    expect(parseLocationText(text, ACCRA)).toEqual(createCoordinates(5.62218, -0.17326));
  });

  it.each([
    'https://www.google.com/maps/dir/5.55,-0.2/5.62218,-0.17326/@5.61,-0.19,14z',
    'https://www.google.com/maps/dir//5.62218,-0.17326',
    'https://www.google.com/maps/dir/?api=1&origin=5.55,-0.2&destination=5.62218,-0.17326',
    'https://www.google.com/maps/dir/5.55,-0.2/Mall/@5.6,-0.19,14z/data=!2m2!1d-0.17326!2d5.62218',
    'https://maps.apple.com/?saddr=5.55,-0.2&daddr=5.62218,-0.17326',
  ])('reads the destination of the route %s', (text) => {
    expect(parseLocationText(text, ACCRA)).toEqual(createCoordinates(5.62218, -0.17326));
  });

  it.each([
    ['6CQXHQ2M+32', 5.55019, -0.21744],
    ['JR37+F5 Accra', 5.60369, -0.18706],
    ['jr37+f5c, Accra, Ghana', 5.60369, -0.18706],
    ['https://plus.codes/6CQXHQ2M+32', 5.55019, -0.21744],
    ['https://www.google.com/maps/place/JR37%2BF5+Accra', 5.60369, -0.18706],
  ])('reads the Plus Code in %s', (text, lat, lng) => {
    expect(parseLocationText(text, ACCRA)).toEqual(createCoordinates(lat, lng));
  });

  it('resolves a short Plus Code across the prime meridian', () => {
    expect(parseLocationText('M298+WJ Tema', ACCRA)).toEqual(createCoordinates(5.6698, 0.0166));
  });

  it.each([
    'https://maps.app.goo.gl/AbCdEf123',
    'goo.gl/maps/AbCdEf123',
    'https://maps.apple/p/AbCd.Ef123',
    'https://maps.google.com/?q=Accra+Mall',
    'https://www.google.com/maps/dir/5.55,-0.2/Accra+Mall/@5.6,-0.19,14z',
    'geo:0,0?q=Accra+Mall',
    'https://www.google.com/maps/search/pharmacy/@5.55,-0.2,12z',
  ])('reports that %s holds no coordinates', (text) => {
    expect(parseLocationText(text, ACCRA)).toEqual({ kind: 'link_without_coordinates' });
  });

  it.each(['GA-183-8164', 'ga-183-8164', 'GA 183 8164', 'GA1838164', 'GPS: GA – 183 – 8164, Osu'])(
    'recognizes the digital address in %s',
    (text) => {
      expect(parseLocationText(text, ACCRA)).toEqual({
        kind: 'digital_address',
        code: 'GA-183-8164',
      });
    },
  );

  it.each([
    '',
    'Accra Mall',
    'Community 5, 1',
    '5, 0',
    '024-000-0301',
    'Tel-024-0000',
    '+233 24 000 0301',
    'rice 5.50, 1.00 for water',
    '1,250 2,500',
    '2450+25',
    '95.6037, -190.187',
    `5°76'13"N 0°11'13"W`,
    'https://shop.example/item/5.6037,-0.187',
  ])('returns null for %j', (text) => {
    expect(parseLocationText(text, ACCRA)).toBeNull();
  });

  it('reads back any formatted point in Ghana', () => {
    const latArbitrary = fc.double({ min: 4.5, max: 11.2, noNaN: true });
    const lngArbitrary = fc.double({ min: -3.3, max: 1.2, noNaN: true });
    fc.assert(
      fc.property(latArbitrary, lngArbitrary, (lat, lng) => {
        const text = `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

        expect(parseLocationText(text, ACCRA)).toEqual(createCoordinates(lat, lng));
      }),
      { seed: 1 },
    );
  });

  it('never throws', () => {
    const fragments = [
      'https://maps.google.com/',
      '?q=',
      'geo:',
      '%',
      '5.6',
      '-0.1',
      ',',
      '°',
      '+',
    ];
    const fragmentArbitrary = fc.oneof(fc.constantFrom(...fragments, 'JR37', 'F5'), fc.string());
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), (parts) => {
        expect(() => parseLocationText(parts.join(''), ACCRA)).not.toThrow();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('findLocationInText', () => {
  it.each(['5.6037, -0.187', 'https://maps.app.goo.gl/AbC123', 'JR37+F5', 'GA-183-8164'])(
    'returns the span of %s in an order line',
    (locationText) => {
      const text = `Ama, 024 000 0301, Osu (${locationText}), 120.50`;

      const { start, end } = findLocationInText(text, ACCRA);

      expect(text.slice(start, end)).toBe(locationText);
    },
  );

  it.each(['|', ',', ';', '\t'])('ends a link at the field separator %j', (separator) => {
    const text = ['Ama', 'https://maps.google.com/?q=5.6037,-0.187', '120.50'].join(separator);

    const { start, end } = findLocationInText(text, ACCRA);

    expect(text.slice(start, end)).toBe('https://maps.google.com/?q=5.6037,-0.187');
  });

  it('does not take an amount before the coordinates as the latitude', () => {
    expect(findLocationInText('Ama, 45.50, 5.6037, -0.187', ACCRA).location).toEqual(
      createCoordinates(5.6037, -0.187),
    );
  });

  it('prefers coordinates to a short link and a digital address', () => {
    const text = 'GA-183-8164 https://maps.app.goo.gl/AbC123 5.6037, -0.187';

    expect(findLocationInText(text, ACCRA).location.kind).toBe('coordinates');
  });
});
