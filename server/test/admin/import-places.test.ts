import { describe, expect, it } from 'vitest';
import { getCityByName } from '../../src/modules/cities/service.ts';
import { selectPlaceList } from '../../src/modules/places/queries.ts';
import { runAdminCommand, writeTemporaryFile } from '../support/admin.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const HEADER = 'name,category,lat,lng';
const OSU_ROW = 'Ɔsu Mall,mall,5.56,-0.18';
const OSU_PLACE = { name: 'Ɔsu Mall', category: 'mall', area: 'Osu', lat: 5.56, lng: -0.18 };

async function importFile(content, ...options) {
  const filePath = await writeTemporaryFile(content);
  return JSON.parse(await runAdminCommand(server, 'import-places', filePath, '--json', ...options));
}

function importRows(...rows) {
  return importFile([HEADER, ...rows].join('\n'));
}

function importFeatures(...features) {
  return importFile(JSON.stringify({ type: 'FeatureCollection', features }));
}

function buildFeature(properties, geometry = { type: 'Point', coordinates: [-0.18, 5.56] }) {
  return { type: 'Feature', properties, geometry };
}

async function getPlaceList(cityName = 'Accra') {
  return selectPlaceList(server.pool, (await getCityByName(server.pool, cityName)).id);
}

describe('import-places with CSV', () => {
  it.each([
    ['plain text', `${HEADER}\n${OSU_ROW}`],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${OSU_ROW}\r\n`],
    ['a title and empty rows', `Places of Accra\n\n${HEADER}\n,,,\n${OSU_ROW}\n\n`],
    ['semicolons and decimal commas', 'name;category;lat;lng\nƆsu Mall;mall;5,56;-0,18'],
    ['other headings', 'Longitude,Latitude,Id,Name,Category\n-0.18,5.56,7,"Ɔsu Mall",Mall'],
  ])('reads %s', async (_description, text) => {
    await importFile(text);

    expect((await getPlaceList()).items).toEqual([OSU_PLACE]);
  });

  it("prefers the file's area to the zone's name", async () => {
    await importFile(`${HEADER},area\n${OSU_ROW},Ringway`);

    expect((await getPlaceList()).items).toMatchObject([{ area: 'Ringway' }]);
  });

  it('counts the places outside every zone', async () => {
    const summary = await importRows(OSU_ROW, 'Tamale Market,market,9.4,-0.85');

    expect(summary).toMatchObject({ importedPlaceCount: 1, outsidePlaceCount: 1 });
  });

  it('replaces the places of only the cities in the file', async () => {
    await importRows('Old Mall,mall,5.56,-0.18', 'Kejetia,market,6.69,-1.62');

    await importRows(OSU_ROW);

    expect((await getPlaceList()).items).toEqual([OSU_PLACE]);
    expect((await getPlaceList('Kumasi')).items).toMatchObject([{ name: 'Kejetia' }]);
  });

  it('keeps the attribution when a later import gives none', async () => {
    await importFile(`${HEADER}\n${OSU_ROW}`, '--attribution', '© Contributors');

    await importRows(OSU_ROW);

    expect((await getPlaceList()).attribution).toBe('© Contributors');
  });

  it.each([
    ['Mall,mall,5.56,', 'Line 3: lng "" is not a number'],
    ['Mall,mall,-0.18,5.56', 'Line 3: lat -0.18, lng 5.56 is outside Ghana'],
    [',mall,5.56,-0.18', 'Line 3: Invalid input: name (too_short)'],
    ['Mall, Osu,mall,5.56,-0.18', 'Line 3: The row has 5 cells'],
    ['"Mall,mall,5.56,-0.18', 'at line 3'],
  ])('names the line of the row %j', async (row, expectedMessage) => {
    await expect(importRows(OSU_ROW, row)).rejects.toThrow(expectedMessage);
  });

  it('keeps the earlier places when a row is invalid', async () => {
    await importRows(OSU_ROW);

    await expect(importRows('New Mall,mall,5.57,-0.18', 'Broken')).rejects.toThrow();

    expect((await getPlaceList()).items).toEqual([OSU_PLACE]);
  });

  it('refuses a file that is not UTF-8', async () => {
    const bytes = Buffer.from(`${HEADER}\nCafé,restaurant,5.56,-0.18`, 'latin1');

    await expect(importFile(bytes)).rejects.toThrow('save it as UTF-8');
  });
});

describe('import-places with GeoJSON', () => {
  it.each([
    [{ place: 'suburb' }, 'neighbourhood'],
    [{ amenity: 'marketplace' }, 'market'],
    [{ amenity: null, shop: 'supermarket' }, 'supermarket'],
    [{ category: 'landmark', amenity: 'bank' }, 'landmark'],
    [{}, 'other'],
  ])('gives the properties %j the category %s', async (properties, category) => {
    await importFeatures(buildFeature({ name: OSU_PLACE.name, ...properties }));

    expect((await getPlaceList()).items).toEqual([{ ...OSU_PLACE, category }]);
  });

  it('counts the features that are unnamed or not points', async () => {
    const summary = await importFeatures(
      buildFeature({ name: 'Mall' }),
      buildFeature({ name: null, amenity: 'bench' }),
      buildFeature({ name: 'Road' }, { type: 'LineString', coordinates: [] }),
    );

    expect(summary).toMatchObject({ importedPlaceCount: 1, ignoredFeatureCount: 2 });
  });

  it('names a feature with invalid coordinates', async () => {
    const feature = buildFeature({ name: 'Mall' }, { type: 'Point', coordinates: [-0.18] });

    await expect(importFeatures(feature)).rejects.toThrow('Feature 1 ("Mall"): Invalid input: lat');
  });
});
