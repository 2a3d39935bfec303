import { trimPunctuation } from './cleanText';
import { AMOUNT_KINDS, filterTokens, hasToken } from './tokens';
import type { StopRecord, Token } from './types';
import { findAddressStart, getAddressScore, startsWithStreet } from './vocabulary';

/** How much the rest of the list counts against a row's own words, since lists keep one order. */
const LIST_SCORE_WEIGHT = 1.5;
const SCORED_TEXT_COUNT = 3;
const NUMBER_WORD = /^(?:house|hse|house no|no|block|plot|flat|room|community|comm)\.?$/i;

/** Returns the mean address score of the first, second and third unlabelled text of `records`. */
export function scoreTextIndexes(records: readonly StopRecord[]): number[] {
  const textsByRecord = records
    .map((record) => filterTokens(record.tokens, 'text'))
    .filter((texts) => texts.length >= 2);
  return Array.from({ length: SCORED_TEXT_COUNT }, (_, textIndex) => {
    const scores = textsByRecord
      .flatMap((texts) => texts.slice(textIndex, textIndex + 1))
      .map(({ text }) => getAddressScore(text));
    return scores.reduce((sum, score) => sum + score, 0) / Math.max(scores.length, 1);
  });
}

/** Joins "House", "25" into one token, so that 25 is not taken for an amount. */
function attachAddressNumbers(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const previous = result[result.length - 1];
    const isHouseNumber =
      token.kind === 'number' &&
      previous &&
      hasToken([previous], 'text', 'address') &&
      NUMBER_WORD.test(previous.text);
    if (isHouseNumber)
      result[result.length - 1] = { ...previous, text: `${previous.text} ${token.text}` };
    else result.push(token);
  }
  return result;
}

/** Beside a marked amount, the 14 in "14, Lagos Avenue" is the house. */
function markHouseNumbers(tokens: readonly Token[]): Token[] {
  const hasMarkedAmount = hasToken(tokens, 'amount', 'due', 'paid');
  return tokens.map((token, index) => {
    const next = tokens[index + 1];
    const isBeforeStreet = next?.kind === 'text' && startsWithStreet(next.text);
    const isHouseNumber = hasMarkedAmount && token.kind === 'number' && isBeforeStreet;
    return isHouseNumber ? { ...token, kind: 'address' } : token;
  });
}

/** In "Ama, 024…, Osu, 50, Birthday gift" the words after the amount are the item. */
function markTrailingItems(tokens: readonly Token[]): Token[] {
  const amountIndex = tokens.findIndex((token) => hasToken([token], ...AMOUNT_KINDS, 'paid'));
  const leadingFields = filterTokens(
    tokens.slice(0, Math.max(amountIndex, 0)),
    'text',
    'name',
    'address',
  );
  return tokens.map((token, index) => {
    const isTrailing = leadingFields.length >= 2 && index > amountIndex && token.kind === 'text';
    return isTrailing && getAddressScore(token.text) === 0 ? { ...token, kind: 'item' } : token;
  });
}

function chooseName(
  texts: readonly Token[],
  scoresByTextIndex: readonly number[],
): Token | undefined {
  const scores = texts
    .slice(0, SCORED_TEXT_COUNT)
    .map(
      ({ text }, textIndex) =>
        getAddressScore(text) + LIST_SCORE_WEIGHT * (scoresByTextIndex[textIndex] ?? 0),
    );
  // An unknown word after the address is more often a part of it than the name.
  const candidateScores = scores.filter((score, textIndex) => textIndex < 2 || score < 0);
  return texts[scores.indexOf(Math.min(...candidateScores))];
}

function splitOnlyText(text: string, hasSenderName: boolean): Token[] {
  const addressStart = findAddressStart(text);
  const name = text.slice(0, Math.max(addressStart, 0)).trim();
  if (name !== '' && getAddressScore(name) <= (hasSenderName ? -1 : 0)) {
    const address = trimPunctuation(text.slice(addressStart).replace(/^ (?:at|@) /i, ''));
    return [
      { kind: 'name', text: trimPunctuation(name) },
      { kind: 'address', text: address },
    ];
  }
  const score = getAddressScore(text);
  return [{ kind: score > 0 || (hasSenderName && score === 0) ? 'address' : 'name', text }];
}

/** Replaces every 'text' token with a 'name' or an 'address' token. */
export function assignIdentity(
  recordTokens: readonly Token[],
  scoresByTextIndex: readonly number[],
  hasSenderName: boolean,
): Token[] {
  const tokens = markTrailingItems(markHouseNumbers(attachAddressNumbers(recordTokens)));
  const texts = filterTokens(tokens, 'text');
  const needsName = !hasToken(tokens, 'name');
  if (needsName && texts.length === 1 && !hasToken(tokens, 'address')) {
    return tokens.flatMap((token) =>
      token.kind === 'text' ? splitOnlyText(token.text, hasSenderName) : token,
    );
  }
  const candidate = needsName ? chooseName(texts, scoresByTextIndex) : undefined;
  // "Grace Park, 024…, Osu" has a name that reads like an address; "Osu, blue gate" has no name.
  const isBeforePhone = tokens[0] === candidate && tokens[1]?.kind === 'phone' && texts.length > 1;
  const isName = candidate && (getAddressScore(candidate.text) <= 0 || isBeforePhone);
  return tokens.map((token) =>
    token.kind === 'text'
      ? { kind: isName && token === candidate ? 'name' : 'address', text: token.text }
      : token,
  );
}
