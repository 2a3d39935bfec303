import type { PoolClient } from 'pg';
import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { HERO_INACTIVITY_THRESHOLD_MS, matchesHeroSearch } from '../../domain/heroes.ts';
import type { HeroAvailability } from '../../domain/statuses.ts';
import { AppError } from '../../errors.ts';
import { publishHeroAvailability } from '../../realtime/publish.ts';
import { hashToken } from '../../tokens.ts';
import { selectVendor } from '../vendors/queries.ts';
import { assertApproved } from '../vendors/service.ts';
import { lockHeroes, selectHeroes, updateAvailability, updateLastSeenAt } from './queries.ts';
import type { Hero, HeroList, ListHeroesQuery } from './schemas.ts';

export interface HeroCaller {
  heroId: string;
}

export async function listHeroes(
  { pool }: ServiceContext,
  vendorId: string,
  { cityId, zoneId, available, q = '' }: ListHeroesQuery,
): Promise<HeroList> {
  const vendor = await selectVendor(pool, vendorId);
  assertApproved(vendor);

  const availability = available ? 'available' : undefined;
  const records = await selectHeroes(pool, { cityId, zoneId, availability, active: true });
  const heroes = records.map(({ active, phone, ...hero }) => ({
    ...hero,
    phone: hero.cityId === vendor.cityId ? phone : null,
  }));
  return { items: heroes.filter((hero) => matchesHeroSearch(hero, q)) };
}

/** Sends the heroes' current availability and active batch count. A null id is ignored. */
export async function publishHeroStates(
  client: PoolClient,
  heroIds: (string | null)[],
): Promise<void> {
  const presentIds = heroIds.filter((heroId) => heroId !== null);
  if (presentIds.length === 0) return;
  for (const hero of await lockHeroes(client, presentIds)) {
    await publishHeroAvailability(client, hero);
  }
}

export async function authenticateHero(
  { pool, clock }: ServiceContext,
  token: string,
): Promise<HeroCaller> {
  const now = clock.now();
  const hero = await updateLastSeenAt(pool, hashToken(token), now);
  if (!hero) throw new AppError('unauthorized');

  // Vendors are told only when the hero returns, since an event for each request costs them data.
  const { heroId, previousLastSeenAt } = hero;
  const wasInactive =
    previousLastSeenAt === null ||
    now.getTime() - Date.parse(previousLastSeenAt) >= HERO_INACTIVITY_THRESHOLD_MS;
  if (wasInactive) await runInTransaction(pool, (client) => publishHeroStates(client, [heroId]));
  return { heroId };
}

export function setAvailability(
  { pool }: ServiceContext,
  heroId: string,
  availability: HeroAvailability,
): Promise<Hero> {
  return runInTransaction(pool, async (client) => {
    const [record] = await lockHeroes(client, [heroId]);
    if (!record?.active) throw new AppError('unauthorized');

    const { active, ...previousHero } = record;
    const hero = { ...previousHero, availability };
    if (availability !== previousHero.availability) {
      await updateAvailability(client, heroId, availability);
      await publishHeroAvailability(client, hero);
    }
    return hero;
  });
}
