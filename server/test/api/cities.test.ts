import { beforeEach, describe, expect, it } from 'vitest';
import { importZones } from '../../src/modules/cities/import-service.ts';
import { setCity, setTariff } from '../../src/modules/cities/service.ts';
import { importPlaces } from '../../src/modules/places/service.ts';
import { ACCRA_PICKUP, KUMASI_PICKUP, LEGON_POINT, TARIFF_FEES, ZONES } from '../support/cities.ts';
import { createVendor } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

function getForCity(path) {
  return vendor.client.get(path).query({ cityId: vendor.cityId });
}

function listNames(response) {
  return response.body.items.map(({ name }) => name);
}

describe('GET /cities', () => {
  it('leaves out an inactive city', async () => {
    await setCity(server, 'Kumasi', { active: false });

    expect(listNames(await vendor.client.get('/cities'))).toEqual(['Accra']);
  });

  it('leaves out a city without a tariff', async () => {
    await importZones(server, [{ ...ZONES.adum, cityName: 'Tamale' }]);

    expect(listNames(await vendor.client.get('/cities'))).toEqual(['Accra', 'Kumasi']);
  });
});

describe('GET /zones', () => {
  it("lists only the city's active zones", async () => {
    await importZones(server, [ZONES.osu, ZONES.legon]);

    expect(listNames(await getForCity('/zones'))).toEqual(['Legon', 'Osu']);
  });
});

describe('GET /places', () => {
  it("lists only the city's places, with their attribution", async () => {
    const osuCastle = { name: 'Osu Castle', category: 'landmark', area: 'Osu', ...ACCRA_PICKUP };
    const kejetia = { name: 'Kejetia', category: 'market', area: 'Adum', ...KUMASI_PICKUP };
    await importPlaces(server, [osuCastle, kejetia], '© Contributors');

    const { body } = await getForCity('/places');

    expect(body).toEqual({ items: [osuCastle], attribution: '© Contributors' });
  });
});

describe('revalidation', () => {
  it.each(['/zones', '/tariff', '/places'])('answers 304 while %s is unchanged', async (path) => {
    const { headers } = await getForCity(path);

    const response = await getForCity(path).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('returns the new places after an import', async () => {
    const place = { category: 'market', area: null, ...LEGON_POINT };
    await importPlaces(server, [{ ...place, name: 'Old Market' }], null);
    const { headers } = await getForCity('/places');
    await importPlaces(server, [{ ...place, name: 'New Market' }], null);

    const response = await getForCity('/places').set('If-None-Match', headers.etag);

    expect(response.body.items).toMatchObject([{ name: 'New Market' }]);
  });

  it('returns the new tariff after a change', async () => {
    const { headers } = await getForCity('/tariff');
    await setTariff(server, 'Accra', { ...TARIFF_FEES, perKmFee: 4.15 });

    const response = await getForCity('/tariff').set('If-None-Match', headers.etag);

    expect(response.body.perKmFee).toBe(4.15);
  });
});
