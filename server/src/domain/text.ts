export interface TextLimit {
  min: number;
  max: number;
}

export const TEXT_LIMITS = {
  email: { min: 3, max: 254 },
  password: { min: 8, max: 128 },
  businessName: { min: 2, max: 80 },
  contactName: { min: 2, max: 80 },
  recipientName: { min: 2, max: 60 },
  addressText: { min: 1, max: 200 },
  itemDescription: { min: 0, max: 200 },
  instructions: { min: 0, max: 500 },
  note: { min: 0, max: 500 },
} as const satisfies Record<string, TextLimit>;

export type TextLengthError = 'too_short' | 'too_long';

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function getTextLengthError(text: string, limit: TextLimit): TextLengthError | null {
  // A code point has one or two code units, so only a text near a limit needs counting.
  if (text.length > 2 * limit.max) return 'too_long';
  if (text.length >= 2 * limit.min && text.length <= limit.max) return null;
  const characterCount = countCharacters(text);
  if (characterCount < limit.min) return 'too_short';
  if (characterCount > limit.max) return 'too_long';
  return null;
}

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

const EMAIL_FORMAT = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(?:\.[a-z\d-]+)+$/;

export function isValidEmail(text: string): boolean {
  const email = normalizeEmail(text);
  return email.length <= TEXT_LIMITS.email.max && EMAIL_FORMAT.test(email);
}

export const RESET_CODE_LENGTH = 8;

/** Returns the digits of a reset code, which people paste with spaces, or null if it is malformed. */
export function normalizeResetCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '');
  return code.length === RESET_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
