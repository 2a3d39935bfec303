const NON_ASCII_CHARACTER = /[^ -~]/;

function foldToAscii(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Most names are ASCII, and Unicode normalization is the slowest step of indexing.
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200f\u2060]/g, '')
    .replace(/[ɛεԑ]/g, 'e')
    .replace(/[ɔↄͻ]/g, 'o')
    .replace(/ŋ/g, 'n')
    .replace(/ɖ/g, 'd')
    .replace(/ƒ/g, 'f');
}

/** Splits `text` into lower-case ASCII words and numbers: "Comm.25" gives "comm" and "25". */
export function splitWords(text: string): string[] {
  return (
    foldToAscii(text)
      .replace(/['’‘`]/g, '')
      // On a keyboard without ɛ, the digit 3 is its usual substitute.
      .replace(/([a-z])3(?=[a-z])/g, '$1e')
      .match(/[a-z]+|\d+/g) ?? []
  );
}

/** True when each of `prefixes` starts one of `words`, in any order. */
export function matchesWordPrefixes(
  words: readonly string[],
  prefixes: readonly string[],
): boolean {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}
