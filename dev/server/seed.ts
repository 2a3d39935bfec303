import type { ServiceContext } from '../../server/src/dependencies.ts';
import { parseZoneGeoJson } from '../../server/src/import-files/zone-file.ts';
import { signUp } from '../../server/src/modules/auth/service.ts';
import { importZones } from '../../server/src/modules/cities/import-service.ts';
import { getCityByName, setCity, setTariff } from '../../server/src/modules/cities/service.ts';
import { saveVendor, setApproval } from '../../server/src/modules/vendors/service.ts';
import { SAMPLE_PASSWORD, SAMPLE_VENDORS } from './sample-vendors.ts';
import { createSampleZones } from './sample-zones.ts';
import { seedHeroes } from './seed-heroes.ts';

const SAMPLE_CITIES = [
  {
    name: 'Accra',
    center: { lat: 5.6037, lng: -0.187 },
    fees: { baseFee: 10, perKmFee: 3, minFee: 15 },
  },
  {
    name: 'Kumasi',
    center: { lat: 6.6885, lng: -1.6244 },
    fees: { baseFee: 8, perKmFee: 2.5, minFee: 12 },
  },
];

async function seedCities(context: ServiceContext): Promise<void> {
  await importZones(context, parseZoneGeoJson(createSampleZones()));
  for (const { name, center, fees } of SAMPLE_CITIES) {
    await setCity(context, name, { center });
    await setTariff(context, name, fees);
  }
}

async function seedVendors(context: ServiceContext): Promise<void> {
  for (const { email, cityName, profile, approvalStatus, note } of SAMPLE_VENDORS) {
    const { vendorId } = await signUp(context, { email, password: SAMPLE_PASSWORD });
    const city = await getCityByName(context.pool, cityName);
    await saveVendor(context, vendorId, { ...profile, cityId: city.id });
    await setApproval(context, { email, approvalStatus, note });
  }
}

/** Adds only the kinds of data that the database lacks, so that a developer's changes survive. */
export async function seedDatabase(context: ServiceContext): Promise<void> {
  const { rowCount: accountCount } = await context.pool.query('SELECT FROM accounts LIMIT 1');
  if (accountCount === 0) {
    await seedCities(context);
    await seedVendors(context);
  }
  await seedHeroes(context);
}
