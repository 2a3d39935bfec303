import { trimPunctuation } from './cleanText';
import { classifyLabel, type LabelKind } from './labels';
import { containsPhone } from './phones';
import { tokenizeText } from './tokenizeText';
import { tokenizeValue } from './tokenizeValue';
import { filterTokens, hasToken, joinTokens } from './tokens';
import type { Token } from './types';

interface LabelMatch {
  kind: LabelKind;
  text: string;
  start: number;
  valueStart: number;
}

const MAX_LABEL_WORD_COUNT = 4;
const LABEL_END = /[:=](?!\/\/)-?/g;
const LABEL_WORDS = /[a-z][a-z'’ ./]*(?:\([^()]*\) ?)?$/i;
const LEADING_DASH_LABEL = /^([a-z][a-z'’ ./]{1,30}?) ?(?:[–—;]|- | -)/i;

/** Ends a clause before one that starts with one of `LEADING_PHRASES`. */
const CLAUSE_END =
  /[.,] (?=i(?:['’]?m| am| live| stay) (?:at|in) |my (?:name|location|address) is )/i;

const LEADING_PHRASES: [RegExp, LabelKind][] = [
  [/^(?:(?:my )?name is|name|this is) /i, 'name'],
  [/^(?:my )?(?:phone number|number|phone|contact)(?: is)? (?=[+\d])/i, 'phone'],
  [
    /^(?:(?:please |pls )?(?:deliver|send|bring)(?: it)? to|(?:my )?(?:location|address|loc)(?: is)?|i(?:['’]?m| am| live| stay) (?:at|in)) /i,
    'address',
  ],
  [/^i(?: want| need| would like|['’]d like)(?: to (?:order|buy))? /i, 'item'],
];

/** Returns the longest run of words before the colon at `end` that is a label. */
function findLabelBefore(line: string, end: number, valueStart: number): LabelMatch | null {
  const words = LABEL_WORDS.exec(line.slice(Math.max(0, end - 50), end))?.[0].split(' ') ?? [];
  for (let count = Math.min(words.length, MAX_LABEL_WORD_COUNT); count > 0; count -= 1) {
    const text = words.slice(-count).join(' ');
    const kind = classifyLabel(text);
    if (kind) return { kind, text: text.trim(), start: end - text.length, valueStart };
  }
  return null;
}

function findLeadingLabel(line: string): LabelMatch | null {
  const [dashLabel, text = ''] = LEADING_DASH_LABEL.exec(line) ?? [];
  const dashLabelKind = dashLabel ? classifyLabel(text) : null;
  if (dashLabel && dashLabelKind) {
    return { kind: dashLabelKind, text, start: 0, valueStart: dashLabel.length };
  }
  for (const [pattern, kind] of LEADING_PHRASES) {
    const phrase = pattern.exec(line)?.[0];
    if (phrase) return { kind, text: phrase, start: 0, valueStart: phrase.length };
  }
  return null;
}

function findLabels(line: string): LabelMatch[] {
  const labels = Array.from(line.matchAll(LABEL_END)).flatMap(
    (match) => findLabelBefore(line, match.index, match.index + match[0].length) ?? [],
  );
  const leadingLabel = findLeadingLabel(line);
  const firstStart = labels[0]?.start ?? line.length;
  return leadingLabel && leadingLabel.valueStart <= firstStart ? [leadingLabel, ...labels] : labels;
}

/** In a chat, other fields may follow a labelled value unlabelled: "Name: Ama, 024…, Osu". */
function tokenizeLabelledText({ kind, text: label }: LabelMatch, value: string): Token[] {
  const tokens = tokenizeText(value);
  const [first, ...others] = tokens;
  if (kind === 'name' && first && hasToken([first], 'text', 'item', 'instructions')) {
    return [{ kind: 'name', text: first.text }, ...others];
  }
  if (kind === 'phone' && hasToken(tokens, 'phone') && hasToken(tokens, 'text')) return tokens;
  if (kind === 'address' || kind === 'item') {
    const isOtherField = (token: Token): boolean =>
      !hasToken([token], 'text', 'item', 'instructions', 'location') && token !== first;
    if (tokens.some(isOtherField)) {
      return tokens.map((token) => (token.kind === 'text' ? { kind, text: token.text } : token));
    }
  }
  if (kind === 'otherParty') {
    const isWholeOrder = hasToken(tokens, 'phone') && filterTokens(tokens, 'text').length > 1;
    return isWholeOrder ? tokens : [{ kind: 'instructions', text: `${label}: ${value}` }];
  }
  if (kind === 'ignored' && containsPhone(value) && hasToken(tokens, 'text')) return tokens;
  if (kind === 'paymentStatus' && filterTokens(tokens, 'text').length > 1) {
    return [{ kind: 'unclearPayment', text: joinTokens(tokens, ', ') }];
  }
  return tokenizeValue(kind, label, value);
}

/** True for a label that stands alone on its line, with its value on the next. */
export function isDanglingLabel(line: string): boolean {
  return line.endsWith(':') && classifyLabel(line) !== null;
}

function tokenizeClause(clause: string): Token[] {
  const labels = findLabels(clause);
  const unlabelledTokens = tokenizeText(clause.slice(0, labels[0]?.start));
  const labelledTokens = labels.flatMap((label, index) => {
    const value = clause.slice(label.valueStart, labels[index + 1]?.start).trim();
    const isNegativeNumber = /^-\d/.test(value);
    return tokenizeLabelledText(label, isNegativeNumber ? value : trimPunctuation(value));
  });
  return [...unlabelledTokens, ...labelledTokens];
}

export function tokenizeLine(line: string): Token[] {
  return line.split(CLAUSE_END).flatMap(tokenizeClause);
}
