import { COUNTRY_CODE, removePhoneSeparators } from './phone.ts';
import { normalizeSearchText } from './search-text.ts';

/** A hero without a request for this long is shown with the time they were last seen. */
export const HERO_INACTIVITY_THRESHOLD_MS = 15 * 60_000;

export interface SearchableHero {
  fullName: string;
  heroCode: string;
  /** Null when the vendor may not see it, which also keeps a search from revealing it. */
  phone: string | null;
}

function removePunctuation(text: string): string {
  return removePhoneSeparators(text).replace(/[,;:/#"“”]/g, '');
}

function matchesName(fullName: string, term: string): boolean {
  const words = normalizeSearchText(fullName).split(/[ -]/).map(removePunctuation);
  // A term may span words ("kofi-asante") only from a word's start: "esi" is not "James Ibrahim".
  return words.some(
    (word, index) => word.includes(term) || words.slice(index).join('').startsWith(term),
  );
}

function matchesPhone(phone: string, query: string): boolean {
  const term = removePunctuation(query);
  if (!/^\+?\d+$/.test(term)) return false;
  // "233" alone is more likely a hero code than the prefix that every number has.
  const internationalTerm = term.replace(/^(?:(?:\+|00)2330?|2330?(?=[1-9]))/, COUNTRY_CODE);
  return phone.startsWith(internationalTerm) || phone.replace(COUNTRY_CODE, '0').includes(term);
}

/** Matches part of the name, code or phone number. A blank `query` matches every hero. */
export function matchesHeroSearch(hero: SearchableHero, query: string): boolean {
  if (hero.phone !== null && matchesPhone(hero.phone, query)) return true;
  const code = removePunctuation(hero.heroCode.toLowerCase());
  return normalizeSearchText(query)
    .split(' ')
    .map(removePunctuation)
    .every((term) => code.includes(term) || matchesName(hero.fullName, term));
}
