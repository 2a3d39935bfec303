import { BARE_NUMBER, extractAmounts } from './amounts';
import { trimPunctuation } from './cleanText';
import { extractPaymentPhrases } from './paymentPhrases';
import { extractPhones } from './phones';
import { extractTokens } from './tokens';
import type { Token } from './types';
import { expectsAddressNumber, isInstructionText, isItemText } from './vocabulary';

/** Only sets aside text whose digits and commas would be misread. `resolvePin` interprets it. */
const LOCATION_TEXT =
  /(?:https?:\/\/|geo:|www\.|maps\.(?:app|google|apple)\.|goo\.gl\/)[^\s|]*[^\s|,;.)]|(?<![\d.])\d{1,2}\.\d{3,}(?:°? ?N)?(?:, ?| )-?\d\.\d{3,}(?:°? ?[EW]\b)?/gi;

/** A comma between digits is part of a number, and a dash or slash inside a word is part of it. */
const FIELD_SEPARATOR =
  /[|;–—•·]|[-=]+>|=|_{2,}|(?<!\d),|,(?!\d)| [-/]+ ?(?!\d)|[-/]+ |(?<=[a-z]{2})\.{2,}/i;

export function extractLocations(text: string): Token[] {
  return extractTokens([{ kind: 'text', text }], LOCATION_TEXT, ([match]) => [
    { kind: 'location', text: match },
  ]);
}

function classifyField(field: string): Token[] {
  const text = trimPunctuation(field).replace(/^\((.*)\)$/, '$1');
  const withoutFullStop = text.replace(/\.$/, '');
  if (BARE_NUMBER.test(withoutFullStop)) {
    // A dash that touches a phone number is a separator; one after a space is a minus sign.
    const sign = /^ -\d/.test(field) ? '-' : '';
    return [{ kind: 'number', text: sign + withoutFullStop }];
  }
  if (!/[^\s!-/:-@[-`{-~]/.test(text)) return [];
  if (isInstructionText(text)) return [{ kind: 'instructions', text }];
  return [{ kind: isItemText(text) ? 'item' : 'text', text }];
}

function tokenizeFields(tokens: Token[], splitFields: (text: string) => string[]): Token[] {
  return extractPaymentPhrases(extractAmounts(extractPhones(tokens))).flatMap((token) =>
    token.kind === 'text' ? splitFields(token.text).flatMap(classifyField) : token,
  );
}

/** In "Ama-0240000301-Kasoa-80" the dashes around the phone show that the last one separates too. */
function separateDashedAmount(text: string): string {
  if (!/\d{10}-[a-z]/i.test(text)) return text;
  return text.replace(/(?<=[a-z]{3})-(?=[\d.]+$)/i, (dash, index: number) =>
    expectsAddressNumber(text.slice(0, index)) ? dash : ' | ',
  );
}

/** Splits unlabelled chat text at phones, amounts, links and separators. */
export function tokenizeText(text: string): Token[] {
  return tokenizeFields(extractLocations(separateDashedAmount(text)), (fields) =>
    fields.split(FIELD_SEPARATOR),
  );
}

/** As `tokenizeText`, for a table cell, in which a comma or dash separates nothing. */
export function tokenizeCell(text: string): Token[] {
  if (BARE_NUMBER.test(text) && text.startsWith('-')) return [{ kind: 'number', text }];
  return tokenizeFields(extractLocations(text), (field) => [field]);
}
