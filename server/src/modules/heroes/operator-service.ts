import type { PoolClient } from 'pg';
import { isConstraintViolation } from '../../db/errors.ts';
import type { Queryable } from '../../db/pool.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { AppError } from '../../errors.ts';
import { publishHeroUpdated } from '../../realtime/publish.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { selectActiveZones } from '../cities/queries.ts';
import type { City } from '../cities/schemas.ts';
import { getCityByName } from '../cities/service.ts';
import {
  insertHero,
  replaceHeroZones,
  selectHeroByCode,
  updateHeroProfile,
  updateHeroToken,
} from './operator-queries.ts';
import { lockHeroes } from './queries.ts';
import type { HeroRecord } from './schemas.ts';

export interface HeroInput {
  fullName: string;
  heroCode: string;
  /** Normalized to +233. */
  phone: string;
  cityName: string;
  zoneNames: readonly string[];
}

export type HeroChanges = Partial<HeroInput> & { active?: boolean };

/** Only the token's hash is stored, so this is the one time that the token is known. */
export type HeroWithToken = HeroRecord & { token: string };

async function getHeroByCode(database: Queryable, heroCode: string): Promise<HeroRecord> {
  const hero = await selectHeroByCode(database, heroCode);
  if (!hero) throw new AppError('not_found', `No hero has the code ${heroCode}`);
  return hero;
}

async function getZoneIds(
  database: Queryable,
  city: City,
  zoneNames: readonly string[],
): Promise<string[]> {
  const zones = await selectActiveZones(database, city.id);
  return zoneNames.map((zoneName) => {
    const zone = zones.find(({ name }) => name.toLowerCase() === zoneName.toLowerCase());
    if (zone) return zone.id;
    const knownNames = zones.map(({ name }) => name).join(', ');
    throw new AppError('not_found', `${city.name} has no zone "${zoneName}"; it has ${knownNames}`);
  });
}

async function rejectDuplicateCode<Result>(write: Promise<Result>, code?: string): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (!isConstraintViolation(error, 'heroes_code_key')) throw error;
    throw new AppError('validation_failed', `Another hero has the code ${code}`);
  }
}

export function createHero({ pool }: ServiceContext, input: HeroInput): Promise<HeroWithToken> {
  return runInTransaction(pool, async (client) => {
    const city = await getCityByName(client, input.cityName);
    const token = generateToken();
    const heroId = await rejectDuplicateCode(
      insertHero(client, { ...input, cityId: city.id }, hashToken(token)),
      input.heroCode,
    );
    await replaceHeroZones(client, heroId, await getZoneIds(client, city, input.zoneNames));

    const hero = await getHeroByCode(client, input.heroCode);
    await publishHeroUpdated(client, hero);
    return { ...hero, token };
  });
}

async function lockHeroByCode(client: PoolClient, heroCode: string): Promise<HeroRecord> {
  const { id } = await getHeroByCode(client, heroCode);
  await lockHeroes(client, [id]);
  return getHeroByCode(client, heroCode);
}

function assertCanChangeCity(hero: HeroRecord, changes: HeroChanges): void {
  if (hero.activeBatchCount > 0) {
    const detail = `Hero ${hero.heroCode} cannot leave ${hero.cityName} with active batches`;
    throw new AppError('validation_failed', `${detail} (${hero.activeBatchCount})`);
  }
  if (!changes.zoneNames) {
    throw new AppError('validation_failed', 'A change of city requires zones in the new city');
  }
}

export function updateHero(
  { pool }: ServiceContext,
  heroCode: string,
  changes: HeroChanges,
): Promise<HeroRecord> {
  return runInTransaction(pool, async (client) => {
    const previousHero = await lockHeroByCode(client, heroCode);
    const city = await getCityByName(client, changes.cityName ?? previousHero.cityName);
    const isCityChanged = city.id !== previousHero.cityId;
    if (isCityChanged) assertCanChangeCity(previousHero, changes);

    await rejectDuplicateCode(
      updateHeroProfile(client, previousHero.id, { ...changes, cityId: city.id }),
      changes.heroCode,
    );
    if (changes.zoneNames) {
      const zoneIds = await getZoneIds(client, city, changes.zoneNames);
      await replaceHeroZones(client, previousHero.id, zoneIds);
    }

    const hero = await getHeroByCode(client, changes.heroCode ?? heroCode);
    await publishHeroUpdated(client, hero);
    if (isCityChanged) await publishHeroUpdated(client, previousHero);
    return hero;
  });
}

export async function resetHeroToken(
  { pool }: ServiceContext,
  heroCode: string,
): Promise<HeroWithToken> {
  const hero = await getHeroByCode(pool, heroCode);
  const token = generateToken();
  await updateHeroToken(pool, hero.id, hashToken(token));
  return { ...hero, token };
}
