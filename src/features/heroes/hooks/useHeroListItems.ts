import { useMemo, useState } from 'react';

import type { Hero } from '@/store/api';

import { appendNewPositions, rankHeroes, type BatchArea, type HeroFilter } from '../heroRanking';

export type HeroListItem =
  | { type: 'heading'; id: 'zoneMatched' | 'other' | 'all' }
  | { type: 'hero'; id: string; hero: Hero };

function createSection(id: 'zoneMatched' | 'other' | 'all', heroes: Hero[]): HeroListItem[] {
  if (heroes.length === 0) return [];
  const rows = heroes.map((hero) => ({ type: 'hero' as const, id: hero.id, hero }));
  return [{ type: 'heading', id }, ...rows];
}

/**
 * Ranks the heroes when `filter` is replaced. A live update changes a row where it stands, so that
 * no row moves or disappears under the vendor's finger.
 */
export function useHeroListItems(
  heroes: readonly Hero[],
  filter: HeroFilter,
  area: BatchArea,
): HeroListItem[] {
  const ranking = useMemo(() => rankHeroes(heroes, filter, area), [heroes, filter, area]);
  const [shown, setShown] = useState({ filter, positions: ranking });
  const positions =
    shown.filter === filter ? appendNewPositions(shown.positions, ranking) : ranking;
  if (shown.filter !== filter || shown.positions !== positions) setShown({ filter, positions });

  return useMemo(() => {
    const heroesById = new Map(heroes.map((hero) => [hero.id, hero]));
    const getHeroes = (isZoneMatched: boolean): Hero[] =>
      positions
        .filter((position) => position.isZoneMatched === isZoneMatched)
        .flatMap(({ heroId }) => heroesById.get(heroId) ?? []);
    const zoneMatchedItems = createSection('zoneMatched', getHeroes(true));
    const otherHeading = zoneMatchedItems.length > 0 ? 'other' : 'all';
    return [...zoneMatchedItems, ...createSection(otherHeading, getHeroes(false))];
  }, [heroes, positions]);
}
