import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createZoneLocator, isInsidePolygon } from '../../src/domain/zones.ts';
import { ACCRA_PICKUP, buildZone, TEMA_POINT, UNSERVED_POINT, ZONES } from '../support/cities.ts';
import { createPointArbitrary, PROPERTY_OPTIONS } from '../support/properties.ts';

const CENTER = { lat: 5.6, lng: 0 };
const zones = Object.entries(ZONES).map(([id, { polygon }]) => ({ id, polygon }));
const pointArbitrary = createPointArbitrary({
  minLat: 5.5,
  maxLat: 5.7,
  minLng: -0.1,
  maxLng: 0.1,
});

/** Vertices at increasing angles around CENTER form a simple and usually concave polygon. */
const polygonArbitrary = fc
  .array(fc.integer({ min: 10, max: 100 }), { minLength: 3, maxLength: 30 })
  .map((radii) =>
    radii.map((radius, index) => {
      const angle = 0.3 + (2 * Math.PI * index) / radii.length;
      return {
        lat: CENTER.lat + (radius / 1000) * Math.sin(angle),
        lng: CENTER.lng + (radius / 1000) * Math.cos(angle),
      };
    }),
  );

describe('isInsidePolygon', () => {
  it('agrees with turf for concave polygons', () => {
    const property = fc.property(polygonArbitrary, pointArbitrary, (polygon, point) => {
      const ring = [...polygon, polygon[0]].map(({ lat, lng }) => [lng, lat]);
      const geometry = { type: 'Polygon', coordinates: [ring] };
      const expected = booleanPointInPolygon([point.lng, point.lat], geometry);
      expect(isInsidePolygon(point, polygon)).toBe(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same result when the ring repeats its first vertex', () => {
    const property = fc.property(polygonArbitrary, pointArbitrary, (polygon, point) => {
      const closedPolygon = [...polygon, polygon[0]];
      expect(isInsidePolygon(point, closedPolygon)).toBe(isInsidePolygon(point, polygon));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createZoneLocator', () => {
  it('finds the zone that contains a point', () => {
    expect(createZoneLocator(zones)(ACCRA_PICKUP).id).toBe('osu');
  });

  it('treats longitude 0 as a valid value', () => {
    expect(createZoneLocator(zones)(TEMA_POINT).id).toBe('tema');
  });

  it('returns null outside every zone', () => {
    expect(createZoneLocator(zones)(UNSERVED_POINT)).toBeNull();
  });

  it('returns null outside Ghana, even inside a zone', () => {
    const { polygon } = buildZone('', '', { minLat: 6, maxLat: 6.3, minLng: 1.1, maxLng: 1.4 });

    expect(createZoneLocator([{ id: 'border', polygon }])({ lat: 6.13, lng: 1.25 })).toBeNull();
  });

  it('gives each point of a shared border to one zone, in any order of zones', () => {
    const fractionArbitrary = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);
    const property = fc.property(polygonArbitrary, fractionArbitrary, (polygon, fraction) => {
      const [previous, shared, next] = polygon;
      const neighbours = [
        { id: 'a', polygon: [CENTER, previous, shared] },
        { id: 'b', polygon: [CENTER, shared, next] },
      ];
      const borderPoint = {
        lat: CENTER.lat + fraction * (shared.lat - CENTER.lat),
        lng: CENTER.lng + fraction * (shared.lng - CENTER.lng),
      };
      expect(createZoneLocator(neighbours)(borderPoint).id).toBe('a');
      expect(createZoneLocator(neighbours.toReversed())(borderPoint).id).toBe('a');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
