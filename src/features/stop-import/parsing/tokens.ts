import type { Token, TokenKind } from './types';

export const AMOUNT_KINDS: TokenKind[] = ['number', 'amount', 'total', 'due'];

export function filterTokens(tokens: readonly Token[], ...kinds: TokenKind[]): Token[] {
  return tokens.filter((token) => kinds.includes(token.kind));
}

export function hasToken(tokens: readonly Token[], ...kinds: TokenKind[]): boolean {
  return tokens.some((token) => kinds.includes(token.kind));
}

export function joinTokens(tokens: readonly Token[], separator: string): string {
  return tokens.map((token) => token.text).join(separator);
}

/** Replaces each match of the global `pattern` in the 'text' tokens with `createTokens(match)`. */
export function extractTokens(
  tokens: readonly Token[],
  pattern: RegExp,
  createTokens: (match: RegExpExecArray) => Token[],
): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    if (token.kind !== 'text') {
      result.push(token);
      continue;
    }
    let start = 0;
    for (let match = pattern.exec(token.text); match; match = pattern.exec(token.text)) {
      const precedingText = token.text.slice(start, match.index);
      if (precedingText.trim()) result.push({ kind: 'text', text: precedingText });
      result.push(...createTokens(match));
      start = match.index + match[0].length;
    }
    const remainingText = token.text.slice(start);
    if (remainingText.trim()) result.push({ kind: 'text', text: remainingText });
  }
  return result;
}

/** Applies the patterns in order. A token's text is the match's captured group, or all of it. */
export function extractMatches(
  tokens: readonly Token[],
  kindsByPattern: readonly [RegExp, TokenKind][],
): Token[] {
  return kindsByPattern.reduce(
    (result, [pattern, kind]) =>
      extractTokens(result, pattern, (match) => [{ kind, text: match[1] ?? match[2] ?? match[0] }]),
    [...tokens],
  );
}
