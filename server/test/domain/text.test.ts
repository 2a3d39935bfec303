import { describe, expect, it } from 'vitest';
import { getTextLengthError, isValidEmail } from '../../src/domain/text.ts';

describe('getTextLengthError', () => {
  it.each([
    ['A', 'too_short'],
    ['Ab', null],
    ['Abc', null],
    ['Abcd', 'too_long'],
  ])('gives %j the result %s for a limit of 2 to 3', (text, expected) => {
    expect(getTextLengthError(text, { min: 2, max: 3 })).toBe(expected);
  });

  it('counts a surrogate pair as one character', () => {
    expect(getTextLengthError('😀😀😀', { min: 2, max: 3 })).toBeNull();
  });
});

describe('isValidEmail', () => {
  it.each([' Ama@Example.com ', 'ama+shop@mail.example.com.gh'])('accepts %j', (text) => {
    expect(isValidEmail(text)).toBe(true);
  });

  it.each(['ama', 'ama@example', 'a ma@example.com', 'a@example.com\nb@example.com'])(
    'rejects %j',
    (text) => {
      expect(isValidEmail(text)).toBe(false);
    },
  );
});
