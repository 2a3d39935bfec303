export const MAX_COD_AMOUNT = 50_000;

const PESEWAS_PER_CEDI = 100;

export function convertToPesewas(cedis: number): number {
  return Math.round(cedis * PESEWAS_PER_CEDI);
}

export function convertToCedis(pesewas: number): number {
  return pesewas / PESEWAS_PER_CEDI;
}

export function sumAmounts(amounts: readonly number[]): number {
  return convertToCedis(amounts.reduce((total, amount) => total + convertToPesewas(amount), 0));
}

export function subtractAmounts(minuend: number, subtrahend: number): number {
  return convertToCedis(convertToPesewas(minuend) - convertToPesewas(subtrahend));
}

export function hasAtMostTwoDecimals(amount: number): boolean {
  return convertToCedis(convertToPesewas(amount)) === amount;
}

export function isValidCodAmount(amount: number): boolean {
  return amount >= 0 && amount <= MAX_COD_AMOUNT && hasAtMostTwoDecimals(amount);
}

/** The ways people write the currency, as a regular expression source without capture groups. */
export const CURRENCY_PATTERN = '(?:(?:ghana\\s*|gh\\s*)?cedis?|gh\\s*[₵¢]|gh[sc]?|[₵¢])';

const CURRENCY_PREFIX = new RegExp(`^${CURRENCY_PATTERN}\\.?\\s*`, 'i');
const CURRENCY_SUFFIX = new RegExp(`\\s*${CURRENCY_PATTERN}\\.?$`, 'i');

/** Each captures the cedis and the optional pesewas. "1.200" is ambiguous, so none matches it. */
const AMOUNT_FORMATS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1200, 19.99, 12,50
  /^()[.,](\d{1,2})$/, // .50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/, // 1,200.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/, // 1 200,50
];

/** Returns the amount in cedis, or null when `text` is invalid, ambiguous or out of range. */
export function parseCodAmount(text: string): number | null {
  const numberText = text.trim().replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  for (const format of AMOUNT_FORMATS) {
    const match = format.exec(numberText);
    if (!match) continue;
    const [, cediDigits = '', pesewaDigits = ''] = match;
    const pesewas = Number(cediDigits.replace(/\D/g, '') + pesewaDigits.padEnd(2, '0'));
    const amount = convertToCedis(pesewas);
    return isValidCodAmount(amount) ? amount : null;
  }
  return null;
}
