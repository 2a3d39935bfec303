import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  isValidCodAmount,
  parseCodAmount,
  subtractAmounts,
  sumAmounts,
} from '../../src/domain/money.ts';
import { PROPERTY_OPTIONS } from '../support/properties.ts';

const amountArbitrary = fc.integer({ min: 0, max: 5_000_000 }).map((pesewas) => pesewas / 100);

describe('parseCodAmount', () => {
  it.each([
    ['0', 0],
    ['19.99', 19.99],
    ['12,50', 12.5],
    ['1,200', 1200],
    ['1,200.50', 1200.5],
    ['1.200,50', 1200.5],
    ['GH₵ 45', 45],
    ['GHS45.00', 45],
    ['30gh', 30],
    ['15 cedis', 15],
    ['50000', 50_000],
  ])('reads %j as %d', (text, expected) => {
    expect(parseCodAmount(text)).toBe(expected);
  });

  it.each(['50000.01', '-5', '1.200', 'forty', '', '1e3', '12,34,56'])('rejects %j', (text) => {
    expect(parseCodAmount(text)).toBeNull();
  });

  it('reads back any amount as the app displays it', () => {
    const property = fc.property(amountArbitrary, (amount) => {
      const text = `GH₵${amount.toLocaleString('en-US', { minimumFractionDigits: 2 })}`;
      expect(parseCodAmount(text)).toBe(amount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isValidCodAmount', () => {
  it('accepts every whole number of pesewas up to 50,000 cedis', () => {
    fc.assert(fc.property(amountArbitrary, isValidCodAmount), PROPERTY_OPTIONS);
  });

  it.each([-0.01, 50_000.01, 1.005, NaN, Infinity])('rejects %d', (amount) => {
    expect(isValidCodAmount(amount)).toBe(false);
  });
});

describe('amount arithmetic', () => {
  it('adds without floating-point error', () => {
    expect(sumAmounts([0.1, 0.2, 19.99])).toBe(20.29);
  });

  it('subtracts without floating-point error', () => {
    expect(subtractAmounts(0.3, 0.1)).toBe(0.2);
  });
});
