import { describe, expect, it } from 'vitest';
import { updateHero } from '../../src/modules/heroes/operator-service.ts';
import { createAccount, createVendor } from '../support/factories.ts';
import {
  cancelBatch,
  createAssignment,
  createHero,
  failStop,
  startStop,
} from '../support/heroes.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function listHeroes(vendor, query = {}) {
  const response = await vendor.client.get('/heroes').query(query).expect(200);
  return response.body.items;
}

async function listHeroCodes(vendor, query = {}) {
  return (await listHeroes(vendor, query)).map(({ heroCode }) => heroCode);
}

async function createVendorAndHeroes() {
  const kofi = await createHero(server, { heroCode: 'H-102', zoneNames: ['Osu', 'Legon'] });
  const esi = await createHero(server, {
    fullName: 'Esi Quaye',
    heroCode: 'H-205',
    phone: '+233550000777',
    zoneNames: ['Tema'],
    availability: 'busy',
  });
  const yaa = await createHero(server, {
    fullName: 'Yaa Frimpong',
    heroCode: 'H-324',
    phone: '+233270000888',
    cityName: 'Kumasi',
  });
  return { vendor: await createVendor(server), kofi, esi, yaa };
}

describe('GET /heroes', () => {
  it('returns a hero with zone names and the time they were last seen', async () => {
    const { vendor, kofi } = await createVendorAndHeroes();

    expect(await listHeroes(vendor, { q: 'kofi' })).toEqual([
      {
        id: kofi.id,
        fullName: 'Kofi Asante',
        heroCode: 'H-102',
        phone: '+233240000102',
        cityId: vendor.cityId,
        cityName: 'Accra',
        zoneIds: kofi.zoneIds,
        zoneNames: ['Legon', 'Osu'],
        availability: 'available',
        activeBatchCount: 0,
        lastSeenAt: START_TIME,
      },
    ]);
  });

  it('lists every city by name when cityId is absent', async () => {
    const { vendor } = await createVendorAndHeroes();

    expect(await listHeroCodes(vendor)).toEqual(['H-205', 'H-102', 'H-324']);
  });

  it('filters by city', async () => {
    const { vendor } = await createVendorAndHeroes();

    expect(await listHeroCodes(vendor, { cityId: vendor.cityId })).toEqual(['H-205', 'H-102']);
  });

  it('filters by zone', async () => {
    const { vendor, esi } = await createVendorAndHeroes();

    expect(await listHeroCodes(vendor, { zoneId: esi.zoneIds[0] })).toEqual(['H-205']);
  });

  it.each([
    [true, ['H-102', 'H-324']],
    [false, ['H-205', 'H-102', 'H-324']],
  ])('with available=%s lists %j', async (available, expectedCodes) => {
    const { vendor } = await createVendorAndHeroes();

    expect(await listHeroCodes(vendor, { available })).toEqual(expectedCodes);
  });

  it.each(['205', 'esi', '055 000'])('finds a hero by "%s"', async (q) => {
    const { vendor } = await createVendorAndHeroes();

    expect(await listHeroCodes(vendor, { q })).toEqual(['H-205']);
  });

  it("hides the phone number of another city's hero", async () => {
    const { vendor, yaa } = await createVendorAndHeroes();

    expect(await listHeroes(vendor, { cityId: yaa.cityId })).toMatchObject([{ phone: null }]);
  });

  it("does not find another city's hero by phone number", async () => {
    const { vendor, yaa } = await createVendorAndHeroes();

    expect(await listHeroCodes(vendor, { q: yaa.phone })).toEqual([]);
  });

  it('omits a deactivated hero', async () => {
    const { vendor } = await createVendorAndHeroes();

    await updateHero(server, 'H-205', { active: false });

    expect(await listHeroCodes(vendor)).toEqual(['H-102', 'H-324']);
  });

  it('counts only assigned and in-progress batches as active', async () => {
    const { vendor, hero } = await createAssignment(server);
    const assignBatch = () => createAssignment(server, { vendor, hero, stopCount: 1 });
    const inProgress = await assignBatch();
    await startStop(hero, inProgress.stops[0]).expect(200);
    const completed = await assignBatch();
    await startStop(hero, completed.stops[0]).expect(200);
    await failStop(hero, completed.stops[0]).expect(200);
    await cancelBatch(vendor, (await assignBatch()).batch).expect(200);

    expect(await listHeroes(vendor)).toMatchObject([{ activeBatchCount: 2 }]);
  });

  it.each(['pending', 'rejected', 'suspended'] as const)(
    'refuses a vendor who is %s',
    async (approvalStatus) => {
      const vendor = await createVendor(server, { approvalStatus });

      const response = await vendor.client.get('/heroes');

      expect(response.body).toMatchObject({ status: 403, code: 'vendor_not_approved' });
    },
  );

  it('refuses an account without a profile', async () => {
    const account = await createAccount(server);

    const response = await account.client.get('/heroes');

    expect(response.status).toBe(403);
  });
});
