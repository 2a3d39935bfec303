import type { ServiceContext } from '../../server/src/dependencies.ts';
import { selectActiveZones } from '../../server/src/modules/cities/queries.ts';
import { getCityByName } from '../../server/src/modules/cities/service.ts';
import { updateHeroToken } from '../../server/src/modules/heroes/operator-queries.ts';
import { createHero } from '../../server/src/modules/heroes/operator-service.ts';
import { updateLastSeenAt } from '../../server/src/modules/heroes/queries.ts';
import { setAvailability } from '../../server/src/modules/heroes/service.ts';
import { hashToken } from '../../server/src/tokens.ts';
import { getSampleHeroToken, SAMPLE_HEROES, type SampleHero } from './sample-heroes.ts';

const OFFLINE_DURATION_MS = 2 * 3_600_000;

async function seedHero(context: ServiceContext, sampleHero: SampleHero): Promise<void> {
  const { pool, clock } = context;
  const city = await getCityByName(pool, sampleHero.cityName);
  // A developer may have replaced the sample zones with imported ones.
  const zoneNames = (await selectActiveZones(pool, city.id))
    .map(({ name }) => name)
    .filter((name) => sampleHero.zoneNames.includes(name));
  const { id } = await createHero(context, { ...sampleHero, zoneNames });

  const tokenHash = hashToken(getSampleHeroToken(sampleHero.heroCode));
  const inactiveMs = sampleHero.availability === 'offline' ? OFFLINE_DURATION_MS : 0;
  await updateHeroToken(pool, id, tokenHash);
  await updateLastSeenAt(pool, tokenHash, new Date(clock.now().getTime() - inactiveMs));
  await setAvailability(context, id, sampleHero.availability);
}

/** Leaves a database that has any hero untouched. */
export async function seedHeroes(context: ServiceContext): Promise<void> {
  const { rowCount } = await context.pool.query('SELECT FROM heroes LIMIT 1');
  if (rowCount !== 0) return;
  for (const sampleHero of SAMPLE_HEROES) await seedHero(context, sampleHero);
}
