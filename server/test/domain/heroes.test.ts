import { describe, expect, it } from 'vitest';
import { matchesHeroSearch } from '../../src/domain/heroes.ts';

const HERO = { fullName: 'Esi Quaye', heroCode: 'H-205', phone: '+233240000777' };

describe('matchesHeroSearch', () => {
  it.each(['205', 'h205', 'H-205', 'h 205', '#205'])('finds a code by "%s"', (query) => {
    expect(matchesHeroSearch(HERO, query)).toBe(true);
  });

  it.each(['esi', 'QUAYE', 'uay', ' esi  qu ', 'Quaye, Esi', 'esi-quaye', 'esi 205'])(
    'finds a name by "%s"',
    (query) => {
      expect(matchesHeroSearch(HERO, query)).toBe(true);
    },
  );

  it.each([
    '024 000',
    '+23324000',
    '+233 (0) 24 000',
    '00233240000777',
    '233240',
    '0777',
    '+23',
    '\u202a+233 24 000 0777\u202c',
  ])('finds a phone number by "%s"', (query) => {
    expect(matchesHeroSearch(HERO, query)).toBe(true);
  });

  it.each(['102', 'H-05', 'kofi', 'esi asante', '055', '+23355'])('rejects "%s"', (query) => {
    expect(matchesHeroSearch(HERO, query)).toBe(false);
  });

  it.each(['%', '_', 'h_205', 'e%i'])('reads "%s" without wildcards', (query) => {
    expect(matchesHeroSearch(HERO, query)).toBe(false);
  });

  it.each(['233', '2330'])('does not read "%s" as the country code', (query) => {
    expect(matchesHeroSearch(HERO, query)).toBe(false);
  });

  it('matches every hero for a blank query', () => {
    expect(matchesHeroSearch(HERO, '  ')).toBe(true);
  });

  it('finds Ghanaian letters by their keyboard spelling', () => {
    expect(matchesHeroSearch({ ...HERO, fullName: 'Kɔbina Ɛshun' }, 'kobina eshun')).toBe(true);
  });

  it('does not join the end of one name to the start of the next', () => {
    expect(matchesHeroSearch({ ...HERO, fullName: 'James Ibrahim' }, 'esi')).toBe(false);
  });

  it('does not search a hidden phone number', () => {
    expect(matchesHeroSearch({ ...HERO, phone: null }, '024')).toBe(false);
  });
});
