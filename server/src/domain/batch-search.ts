import { COUNTRY_CODE, removePhoneSeparators } from './phone.ts';
import { normalizeSearchText } from './search-text.ts';

interface Recipient {
  recipientName: string;
  recipientPhone: string;
}

/** A batch matches when its reference or its search text contains the respective term. */
export interface SearchTerms {
  referenceTerm: string;
  recipientTerm: string | null;
}

/** Returns one line per distinct name and phone number, the latter in both of its forms. */
export function createSearchText(stops: readonly Recipient[]): string {
  const lines = new Set<string>();
  for (const { recipientName, recipientPhone } of stops) {
    lines.add(normalizeSearchText(recipientName));
    lines.add(recipientPhone);
    lines.add(recipientPhone.replace(COUNTRY_CODE, '0'));
  }
  return [...lines].join('\n');
}

/** Returns the substring to look for in a batch's search text, or null when none is left. */
function createRecipientTerm(query: string): string | null {
  const phoneText = removePhoneSeparators(query);
  const isPartOfPhoneNumber = /^\+?\d+$/.test(phoneText);
  return isPartOfPhoneNumber
    ? phoneText.replace(/^(\+|00)2330?/, COUNTRY_CODE)
    : normalizeSearchText(query).trim() || null;
}

export function createSearchTerms(query: string): SearchTerms {
  return { referenceTerm: query.toUpperCase(), recipientTerm: createRecipientTerm(query) };
}
