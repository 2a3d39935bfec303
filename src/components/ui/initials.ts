/** Returns the first characters of the first two words that start with a letter or digit. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .map((word) => word.charAt(0))
    .filter((character) => /[\p{L}\p{N}]/u.test(character))
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
