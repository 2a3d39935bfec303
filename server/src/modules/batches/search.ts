import { removePhoneSeparators } from '../../domain/phone.ts';
import { normalizeSearchText } from '../../domain/search-text.ts';
import type { StopInput } from '../stops/schemas.ts';

const COUNTRY_CODE = '+233';

/** Returns one line per distinct name and phone number, the latter in both of its forms. */
export function createSearchText(
  stops: readonly Pick<StopInput, 'recipientName' | 'recipientPhone'>[],
): string {
  const lines = new Set<string>();
  for (const { recipientName, recipientPhone } of stops) {
    lines.add(normalizeSearchText(recipientName));
    lines.add(recipientPhone);
    lines.add(recipientPhone.replace(COUNTRY_CODE, '0'));
  }
  return [...lines].join('\n');
}

/** Returns the substring to look for in a batch's search text, or null when none is left. */
export function createSearchTerm(query: string): string | null {
  const phoneText = removePhoneSeparators(query);
  const isPartOfPhoneNumber = /^\+?\d+$/.test(phoneText);
  return isPartOfPhoneNumber
    ? phoneText.replace(/^(\+|00)2330?/, COUNTRY_CODE)
    : normalizeSearchText(query).trim() || null;
}
