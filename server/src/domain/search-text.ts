/** Removes differences of case, accents, apostrophes and spacing, and spells ɛ and ɔ as e and o. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{Mark}'’]/gu, '')
    .replaceAll('ɛ', 'e')
    .replaceAll('ɔ', 'o')
    .replace(/\s+/g, ' ');
}
