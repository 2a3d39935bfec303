import { parseCodAmount } from '@domain/money';
import { normalizePhoneNumber } from '@domain/phone';
import { getTextLengthError, isValidEmail, TEXT_LIMITS, type TextLimit } from '@domain/text';
import { useTranslation } from 'react-i18next';

/** A react-hook-form `rules` value. `validate` returns true or the message to show. */
export interface FieldRule {
  validate: (text: string) => true | string;
}

export interface FieldRules {
  /** Checks the trimmed text. `requiredMessage` shows when a required field is empty. */
  createTextRule: (limit: TextLimit, requiredMessage?: string) => FieldRule;
  email: FieldRule;
  newPassword: FieldRule;
  phone: FieldRule;
  /** An empty field is valid and means 0. */
  codAmount: FieldRule;
}

/** Gives the rules in `@domain`, which the server enforces too, their messages. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation('validation');

  function validateLength(text: string, limit: TextLimit): true | string {
    const error = getTextLengthError(text, limit);
    if (error === 'too_short') return t('tooShort', { min: limit.min });
    if (error === 'too_long') return t('tooLong', { max: limit.max });
    return true;
  }

  return {
    createTextRule: (limit, requiredMessage = t('required')) => ({
      validate: (text) =>
        limit.min > 0 && !text.trim() ? requiredMessage : validateLength(text.trim(), limit),
    }),
    email: {
      validate: (text) =>
        isValidEmail(text) || (text.trim() ? t('emailInvalid') : t('emailRequired')),
    },
    newPassword: { validate: (text) => validateLength(text, TEXT_LIMITS.password) },
    phone: {
      validate: (text) =>
        normalizePhoneNumber(text) !== null ||
        (text.trim() ? t('phoneInvalid') : t('phoneRequired')),
    },
    codAmount: {
      validate: (text) => !text.trim() || parseCodAmount(text) !== null || t('amountInvalid'),
    },
  };
}
