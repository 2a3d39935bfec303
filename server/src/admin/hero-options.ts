import { InvalidArgumentError, Option } from 'commander';
import { normalizePhoneNumber } from '../domain/phone.ts';
import { getTextLengthError, TEXT_LIMITS } from '../domain/text.ts';
import type { HeroInput } from '../modules/heroes/operator-service.ts';

export interface HeroOptions {
  name: string;
  code: string;
  phone: string;
  city: string;
  zones: string[];
}

function parseNameOption(text: string): string {
  const name = text.trim();
  const limit = TEXT_LIMITS.contactName;
  if (getTextLengthError(name, limit)) {
    throw new InvalidArgumentError(`Expected ${limit.min} to ${limit.max} characters.`);
  }
  return name;
}

function parseCodeOption(text: string): string {
  const code = text.trim();
  if (!/^[a-z\d][a-z\d-]{0,19}$/i.test(code)) {
    throw new InvalidArgumentError('Expected up to 20 letters, digits and dashes, such as H-102.');
  }
  return code;
}

function parsePhoneOption(text: string): string {
  const phone = normalizePhoneNumber(text);
  if (!phone) throw new InvalidArgumentError('Expected +233 or 0, then 9 digits.');
  return phone;
}

function parseZonesOption(text: string): string[] {
  return text
    .split(',')
    .map((name) => name.trim())
    .filter((name) => name !== '');
}

export function createHeroOptions(): Option[] {
  return [
    new Option('--name <text>', 'the full name').argParser(parseNameOption),
    new Option('--code <code>', 'a unique code, such as H-102').argParser(parseCodeOption),
    new Option('--phone <number>', 'the number that vendors call').argParser(parsePhoneOption),
    new Option('--city <name>', 'the city whose batches the hero takes'),
    new Option('--zones <names>', 'comma-separated zones, or ""').argParser(parseZonesOption),
  ];
}

/** An option that was not given stays undefined. */
export function convertToHeroInput({ name, code, phone, city, zones }: HeroOptions): HeroInput {
  return { fullName: name, heroCode: code, phone, cityName: city, zoneNames: zones };
}
