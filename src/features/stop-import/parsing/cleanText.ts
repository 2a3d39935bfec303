/** Control characters other than tab and line breaks, direction marks, joiners and the BOM. */
const INVISIBLE_CHARACTERS =
  /[\0-\b\x0e-\x1f\x7f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;
/** Half of an emoji, as a cut-off copy leaves it. The server refuses such text. */
const LONE_SURROGATES = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
/** The bold and italic letters and digits that keyboard apps type. */
const STYLED_CHARACTERS = /(?:\ud835[\udc00-\udfff])+/g;
const CODE_FENCE = /^```[a-z]*$/gm;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const EDGE_PUNCTUATION = ' ,;:|/=-–—•·';
const UNMATCHED_BRACKET = /^\(([^()]*)$|^([^()]*)\)$/;

/** Bounds the work of every pattern. No valid row is this long. */
export const MAX_LINE_LENGTH = 2000;

export function normalizeListText(text: string): string {
  return text
    .replace(LONE_SURROGATES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(STYLED_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .replace(LINE_BREAKS, '\n')
    .replace(CODE_FENCE, '')
    .normalize('NFC');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes the separators that remain at the edges of a field once its neighbours are cut out. */
export function trimPunctuation(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && `${EDGE_PUNCTUATION}.)`.includes(text.charAt(start))) start += 1;
  while (end > start && `${EDGE_PUNCTUATION}(`.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end).replace(UNMATCHED_BRACKET, '$1$2');
}

/** Cuts `text` to `maxLength` without splitting a surrogate pair. */
export function truncateText(text: string, maxLength = MAX_LINE_LENGTH): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
