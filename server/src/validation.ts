import { z } from 'zod';
import { GHANA_BOUNDS } from './domain/geo.ts';
import { hasAtMostTwoDecimals, MAX_COD_AMOUNT } from './domain/money.ts';
import { normalizePhoneNumber } from './domain/phone.ts';
import { getTextLengthError, isValidEmail, normalizeEmail, type TextLimit } from './domain/text.ts';
import { createValidationError } from './errors.ts';

// In these schemas an issue's message is the field error's `code`.

const MAX_FIELD_ERROR_COUNT = 1000;

function getIssueCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null) return 'required';
  if (issue.code === 'too_small' || issue.code === 'too_big') return 'out_of_range';
  return issue.code ?? 'invalid_value';
}

/** Returns the parsed value, or throws `validation_failed` with the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: getIssueCode });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT);
  throw createValidationError(
    issues.map((issue) => ({ path: issue.path.join('.'), code: issue.message })),
  );
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function getTextError(text: string, limit: TextLimit): string | null {
  if (text.includes('\0') || !text.isWellFormed()) return 'invalid_characters';
  return getTextLengthError(text, limit);
}

function addTextChecks(schema: z.ZodString, limit: TextLimit): z.ZodString {
  return schema
    .check(({ value, issues }) => {
      const message = getTextError(value, limit);
      if (message) issues.push({ code: 'custom', message, input: value });
    })
    .meta({ minLength: limit.min, maxLength: limit.max });
}

export function createTextSchema(limit: TextLimit): z.ZodString {
  return addTextChecks(z.string().trim(), limit);
}

export function createUntrimmedTextSchema(limit: TextLimit): z.ZodString {
  return addTextChecks(z.string(), limit);
}

/** Missing, null and blank text all become null. */
export function createOptionalTextSchema(
  limit: TextLimit,
): z.ZodType<string | null, string | null | undefined> {
  return createTextSchema({ min: 0, max: limit.max })
    .nullish()
    .transform((text) => text || null);
}

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime();

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'invalid_email');

export const phoneSchema = z
  .string()
  .transform((text, context) => {
    const phoneNumber = normalizePhoneNumber(text);
    if (phoneNumber) return phoneNumber;
    context.issues.push({ code: 'custom', message: 'invalid_phone', input: text });
    return z.NEVER;
  })
  .meta({ description: '+233 or 0, then 9 digits. Stored with +233.' });

export const latitudeSchema = z
  .number()
  .min(GHANA_BOUNDS.minLat, 'outside_service_area')
  .max(GHANA_BOUNDS.maxLat, 'outside_service_area');

export const longitudeSchema = z
  .number()
  .min(GHANA_BOUNDS.minLng, 'outside_service_area')
  .max(GHANA_BOUNDS.maxLng, 'outside_service_area');

export const amountSchema = z.number().min(0).refine(hasAtMostTwoDecimals, 'too_many_decimals');

export const codAmountSchema = amountSchema.max(MAX_COD_AMOUNT);
