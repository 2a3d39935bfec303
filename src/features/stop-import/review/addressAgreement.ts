/** Lower-case words with single spaces, so that punctuation and case make no difference. */
export function normalizeAddress(addressText: string): string {
  return addressText
    .toLowerCase()
    .replace(/[^a-z\d\u00c0-\u02af]+/g, ' ')
    .trim();
}

function splitAddress(addressText: string): string[] {
  return addressText.split(',').map(normalizeAddress).filter(Boolean);
}

function sortWords(addressText: string): string {
  return normalizeAddress(addressText).split(' ').sort().join(' ');
}

/**
 * True when `addressText` says nothing that `pastAddressText` does not: "Osu" agrees with
 * "Osu, blue gate", but "Legon" does not agree with "East Legon", nor "Osu, House 9" with "Osu".
 */
export function agreesWithPastAddress(addressText: string, pastAddressText: string): boolean {
  const parts = splitAddress(addressText);
  if (parts.length === 0) return false;
  if (sortWords(addressText) === sortWords(pastAddressText)) return true;
  const pastParts = splitAddress(pastAddressText);
  return parts.every((part) => pastParts.some((pastPart) => `${pastPart} `.startsWith(`${part} `)));
}
