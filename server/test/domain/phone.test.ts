import { describe, expect, it } from 'vitest';
import { normalizePhoneNumber } from '../../src/domain/phone.ts';

describe('normalizePhoneNumber', () => {
  it.each([
    ['0240000301', '+233240000301'],
    ['+233240000301', '+233240000301'],
    ['024 000 0301', '+233240000301'],
    ['024-000.0301', '+233240000301'],
    ['+233 (0) 24 000 0301', '+233240000301'],
    ['\u202a+233 53 000 0301\u202c', '+233530000301'],
    ['0302000301', '+233302000301'],
  ])('normalizes %j to %s', (text, expected) => {
    expect(normalizePhoneNumber(text)).toBe(expected);
  });

  it.each(['02412345', '02400003011', '+233024000030', '+22890000301', '0040000301', ''])(
    'rejects %j',
    (text) => {
      expect(normalizePhoneNumber(text)).toBeNull();
    },
  );
});
