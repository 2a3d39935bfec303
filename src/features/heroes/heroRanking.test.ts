import { CITY } from '@test/fixtures';
import { buildHero } from '@test/trackingFixtures';

import { appendNewPositions, DEFAULT_FILTER, getInactiveMs, rankHeroes } from './heroRanking';

const AREA = {
  cityId: CITY.id,
  stopCountByZoneId: new Map([
    ['osu', 1],
    ['legon', 4],
  ]),
};

it.each([
  [
    'an assignable hero before an offline one',
    { availability: 'busy' },
    { availability: 'offline', zoneIds: ['legon'] },
  ],
  [
    'an offline hero before one from another city',
    { availability: 'offline' },
    { cityId: 'kumasi' },
  ],
  [
    'a busy hero who knows a zone before an available one who does not',
    { availability: 'busy', zoneIds: ['osu'] },
    {},
  ],
  [
    'an available hero before a busy one who covers more',
    { zoneIds: ['osu'] },
    { availability: 'busy', zoneIds: ['legon'] },
  ],
  [
    'more stops covered before fewer active batches',
    { zoneIds: ['legon'], activeBatchCount: 3 },
    { zoneIds: ['osu'] },
  ],
  ['fewer active batches first', { activeBatchCount: 1 }, { activeBatchCount: 2 }],
])('ranks %s', (_rule, betterFields, worseFields) => {
  const better = buildHero({ heroCode: 'H-2', ...betterFields });
  const worse = buildHero({ heroCode: 'H-1', ...worseFields });

  const ranking = rankHeroes([worse, better], DEFAULT_FILTER, AREA);

  expect(ranking.map(({ heroId }) => heroId)).toEqual([better.id, worse.id]);
});

it('does not count an offline hero as zone-matched', () => {
  const hero = buildHero({ availability: 'offline', zoneIds: ['osu'] });

  expect(rankHeroes([hero], DEFAULT_FILTER, AREA)[0].isZoneMatched).toBe(false);
});

it('adds a new hero at the end, whatever their rank', () => {
  const shown = { heroId: 'shown', isZoneMatched: false };

  const positions = appendNewPositions([shown], [{ heroId: 'new', isZoneMatched: true }, shown]);

  expect(positions).toEqual([shown, { heroId: 'new', isZoneMatched: false }]);
});

it.each([
  [14, null],
  [15, 900_000],
])('reports a hero last seen %i minutes ago as inactive for %p ms', (minuteCount, expectedMs) => {
  const hero = buildHero({ lastSeenAt: new Date(0).toISOString() });

  expect(getInactiveMs(hero, minuteCount * 60_000)).toBe(expectedMs);
});
