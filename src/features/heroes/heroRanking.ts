import { HERO_INACTIVITY_THRESHOLD_MS, matchesHeroSearch } from '@domain/heroes';

import type { Hero, Stop } from '@/store/api';

export interface HeroFilter {
  query: string;
  isAvailableOnly: boolean;
  zoneId: string | null;
  isMyCityOnly: boolean;
}

export const DEFAULT_FILTER: HeroFilter = {
  query: '',
  isAvailableOnly: false,
  zoneId: null,
  isMyCityOnly: true,
};

/** What the ranking needs to know about the batch. */
export interface BatchArea {
  cityId: string;
  stopCountByZoneId: ReadonlyMap<string, number>;
}

/** A hero's position in the list. It is kept while the hero's own fields change. */
export interface HeroPosition {
  heroId: string;
  isZoneMatched: boolean;
}

export function countStopsByZone(stops: readonly Stop[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { zoneId } of stops) counts.set(zoneId, (counts.get(zoneId) ?? 0) + 1);
  return counts;
}

export function countCoveredStops(hero: Hero, { stopCountByZoneId }: BatchArea): number {
  return hero.zoneIds.reduce((total, zoneId) => total + (stopCountByZoneId.get(zoneId) ?? 0), 0);
}

export function isAssignable(hero: Hero, cityId: string): boolean {
  return hero.cityId === cityId && hero.availability !== 'offline';
}

/** Returns how long ago the hero was last seen, or null when that is too recent to mention. */
export function getInactiveMs({ lastSeenAt }: Hero, now: number): number | null {
  const inactiveMs = lastSeenAt ? now - Date.parse(lastSeenAt) : 0;
  return inactiveMs >= HERO_INACTIVITY_THRESHOLD_MS ? inactiveMs : null;
}

function matchesFilter(hero: Hero, { query, isAvailableOnly, zoneId }: HeroFilter): boolean {
  if (isAvailableOnly && hero.availability !== 'available') return false;
  if (zoneId !== null && !hero.zoneIds.includes(zoneId)) return false;
  return matchesHeroSearch(hero, query);
}

/** Returns the heroes that match `filter`, best first. Ties keep the server's order. */
export function rankHeroes(
  heroes: readonly Hero[],
  filter: HeroFilter,
  area: BatchArea,
): HeroPosition[] {
  return heroes
    .filter((hero) => matchesFilter(hero, filter))
    .map((hero) => ({
      hero,
      isAssignable: isAssignable(hero, area.cityId),
      isInCity: hero.cityId === area.cityId,
      isAvailable: hero.availability === 'available',
      coveredCount: countCoveredStops(hero, area),
    }))
    .sort(
      (first, second) =>
        Number(second.isAssignable) - Number(first.isAssignable) ||
        Number(second.isInCity) - Number(first.isInCity) ||
        Number(second.coveredCount > 0) - Number(first.coveredCount > 0) ||
        Number(second.isAvailable) - Number(first.isAvailable) ||
        second.coveredCount - first.coveredCount ||
        first.hero.activeBatchCount - second.hero.activeBatchCount,
    )
    .map((candidate) => ({
      heroId: candidate.hero.id,
      isZoneMatched: candidate.isAssignable && candidate.coveredCount > 0,
    }));
}

/** Adds the heroes of `ranking` that are not shown yet at the end, so that no shown row moves. */
export function appendNewPositions(shown: HeroPosition[], ranking: HeroPosition[]): HeroPosition[] {
  const shownIds = new Set(shown.map(({ heroId }) => heroId));
  const additions = ranking
    .filter(({ heroId }) => !shownIds.has(heroId))
    .map(({ heroId }) => ({ heroId, isZoneMatched: false }));
  return additions.length > 0 ? [...shown, ...additions] : shown;
}
