import { describe, expect, it } from 'vitest';
import { selectActiveZonesOfAllCities } from '../../src/modules/cities/queries.ts';
import { runAdminCommand, writeTemporaryFile } from '../support/admin.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const RING = [
  [-0.2, 5.5],
  [-0.1, 5.5],
  [-0.1, 5.6],
  [-0.2, 5.5],
];

function buildFeature(city, name, coordinates = [RING], type = 'Polygon') {
  return { type: 'Feature', properties: { city, name }, geometry: { type, coordinates } };
}

async function importText(text) {
  const filePath = await writeTemporaryFile(text);
  return JSON.parse(await runAdminCommand(server, 'import-zones', filePath, '--json'));
}

function importFeatures(...features) {
  return importText(JSON.stringify({ type: 'FeatureCollection', features }));
}

async function getActiveZonesByName() {
  const zones = await selectActiveZonesOfAllCities(server.pool);
  return Object.fromEntries(zones.map((zone) => [zone.name, zone]));
}

describe('import-zones', () => {
  it('creates a missing city once, whatever its letter case', async () => {
    const summary = await importFeatures(buildFeature('Ho', 'Bankoe'), buildFeature('HO', 'Dome'));

    expect(summary).toMatchObject([{ cityName: 'Ho', zoneCount: 2 }]);
  });

  it('updates a zone by name and keeps its id', async () => {
    const { Osu: previousZone } = await getActiveZonesByName();

    await importFeatures(buildFeature('accra', 'Osu '));

    const polygon = RING.map(([lng, lat]) => ({ lat, lng }));
    expect((await getActiveZonesByName()).Osu).toEqual({ ...previousZone, polygon });
  });

  it('deactivates the other zones of only the cities in the file', async () => {
    await importFeatures(buildFeature('Accra', 'Osu'));

    expect(Object.keys(await getActiveZonesByName()).sort()).toEqual(['Adum', 'Osu']);
  });

  it('reactivates a zone that a later file names', async () => {
    await importFeatures(buildFeature('Accra', 'Osu'));

    await importFeatures(buildFeature('Accra', 'Legon'));

    expect(await getActiveZonesByName()).toHaveProperty('Legon');
  });

  it('accepts a MultiPolygon with one part and altitudes', async () => {
    const coordinates = [[RING.map((position) => [...position, 12])]];

    const summary = await importFeatures(buildFeature('Ho', 'Dome', coordinates, 'MultiPolygon'));

    expect(summary).toMatchObject([{ zoneCount: 1 }]);
  });

  it.each([
    ['no city', buildFeature(undefined, 'Dome'), 'properties.city (required)'],
    ['a repeated name', buildFeature('Ho', 'BANKOE'), 'has the same name'],
    ['a hole', buildFeature('Ho', 'Dome', [RING, RING]), 'has 2 rings'],
    ['two vertices', buildFeature('Ho', 'Dome', [RING.slice(0, 2)]), 'fewer than 3'],
    ['a point geometry', buildFeature('Ho', 'Dome', RING[0], 'Point'), 'expected a Polygon'],
    [
      'swapped coordinates',
      buildFeature('Ho', 'Dome', [RING.map((position) => position.toReversed())]),
      '[5.5, -0.2] is outside Ghana',
    ],
  ])('names a feature with %s', async (_description, feature, expectedCause) => {
    const error = await importFeatures(buildFeature('Ho', 'Bankoe'), feature).catch(
      (cause) => cause,
    );

    expect(error.message).toContain(`Feature 2 ("${feature.properties.name}")`);
    expect(error.message).toContain(expectedCause);
  });

  it('writes nothing when one feature is invalid', async () => {
    const expectedZones = await getActiveZonesByName();

    await expect(importFeatures(buildFeature('Accra', 'Labone'), {})).rejects.toThrow();

    expect(await getActiveZonesByName()).toEqual(expectedZones);
  });

  it.each([
    ['{"features":', 'not valid JSON'],
    ['{"type":"Polygon"}', 'not a GeoJSON FeatureCollection'],
    ['{"features":[]}', 'no entries'],
  ])('refuses the file %s', async (text, expectedCause) => {
    await expect(importText(text)).rejects.toThrow(expectedCause);
  });
});
