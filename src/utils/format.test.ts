import { formatAmount, formatInternationalPhoneNumber, formatPhoneNumber } from './format';

describe('formatAmount', () => {
  it.each([
    [0, 'GH₵0.00'],
    [0.05, 'GH₵0.05'],
    [19.99, 'GH₵19.99'],
    [1245.5, 'GH₵1,245.50'],
    [1_250_000, 'GH₵1,250,000.00'],
    [-20, '−GH₵20.00'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatAmount(amount)).toBe(expected);
  });
});

describe('phone number formats', () => {
  it('groups a normalized number in national form', () => {
    expect(formatPhoneNumber('+233240000301')).toBe('024 000 0301');
  });

  it('groups a normalized number in international form', () => {
    expect(formatInternationalPhoneNumber('+233240000301')).toBe('+233 24 000 0301');
  });

  it('returns an invalid number unchanged', () => {
    expect(formatPhoneNumber('02412345')).toBe('02412345');
  });
});
