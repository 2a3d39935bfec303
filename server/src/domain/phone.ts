/** Spaces, dots, dashes, brackets, and the invisible formatting characters that chat apps add. */
const SEPARATORS = /[\s.()[\]\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;

export const COUNTRY_CODE = '+233';

const GHANA_NUMBER = /^(?:\+2330?|0)([1-9]\d{8})$/;

export function removePhoneSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}

/** Returns `+233` and 9 digits, or null when `text` is not a Ghanaian phone number. */
export function normalizePhoneNumber(text: string): string | null {
  const nationalNumber = GHANA_NUMBER.exec(removePhoneSeparators(text))?.[1];
  return nationalNumber ? COUNTRY_CODE + nationalNumber : null;
}

const NORMALIZED_NUMBER = /^\+233(\d{2})(\d{3})(\d{4})$/;

/** "+233240000301" → "024 000 0301". Any other text is returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(NORMALIZED_NUMBER, '0$1 $2 $3');
}

/** "+233240000301" → "+233 24 000 0301". Any other text is returned unchanged. */
export function formatInternationalPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(NORMALIZED_NUMBER, '+233 $1 $2 $3');
}
