import { distance } from '@turf/distance';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateHaversineKm } from '../../src/domain/geo.ts';
import {
  calculateBillableDistanceKm,
  calculateStopCost,
  calculateStopPrice,
} from '../../src/domain/pricing.ts';
import { ACCRA_PICKUP, LEGON_POINT, TARIFF_FEES } from '../support/cities.ts';
import { createPointArbitrary, PROPERTY_OPTIONS } from '../support/properties.ts';
import pricingCases from './pricing-cases.json' with { type: 'json' };

const pointArbitrary = createPointArbitrary();
const pesewasArbitrary = fc.integer({ min: 0, max: 10_000 });
const tenthsOfKmArbitrary = fc.integer({ min: 0, max: 10_000 });

function calculateTurfDistanceKm(from, to) {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}

describe('calculateHaversineKm', () => {
  it('agrees with turf anywhere in Ghana', () => {
    const property = fc.property(pointArbitrary, pointArbitrary, (from, to) => {
      expect(calculateHaversineKm(from, to)).toBeCloseTo(calculateTurfDistanceKm(from, to), 8);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateBillableDistanceKm', () => {
  it.each(pricingCases)('gives $expectedDistanceKm km in case %#', (testCase) => {
    const distanceKm = calculateBillableDistanceKm(testCase.pickup, testCase.stop);

    expect(distanceKm).toBe(testCase.expectedDistanceKm);
  });

  it('is the tenth of a kilometre nearest to 1.3 times the straight line', () => {
    const property = fc.property(pointArbitrary, pointArbitrary, (pickup, stop) => {
      const expectedKm = Number((calculateTurfDistanceKm(pickup, stop) * 1.3).toFixed(1));
      expect(calculateBillableDistanceKm(pickup, stop)).toBe(expectedKm);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateStopCost', () => {
  it.each(pricingCases)('gives $expectedCost in case %#', (testCase) => {
    const cost = calculateStopCost(testCase.expectedDistanceKm, testCase.tariff);

    expect(cost).toBe(testCase.expectedCost);
  });

  it('rounds once, so 22.245 becomes 22.00', () => {
    expect(calculateStopCost(0.1, { baseFee: 22, perKmFee: 2.45, minFee: 0 })).toBe(22);
  });

  it('rounds a tie up', () => {
    expect(calculateStopCost(0.1, { baseFee: 22, perKmFee: 2.5, minFee: 0 })).toBe(22.5);
  });

  it('charges the minimum fee for a short distance', () => {
    expect(calculateStopCost(0.5, TARIFF_FEES)).toBe(15);
  });

  it('equals the result of exact integer arithmetic for any tariff', () => {
    const property = fc.property(
      fc.tuple(pesewasArbitrary, pesewasArbitrary, pesewasArbitrary),
      tenthsOfKmArbitrary,
      ([base, perKm, minimum], tenthsOfKm) => {
        const tariff = { baseFee: base / 100, perKmFee: perKm / 100, minFee: minimum / 100 };
        const milliCedis = BigInt(Math.max(minimum * 10, base * 10 + perKm * tenthsOfKm));
        const halfCedis = (milliCedis + 250n) / 500n;
        expect(calculateStopCost(tenthsOfKm / 10, tariff)).toBe(Number(halfCedis) / 2);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateStopPrice', () => {
  it('prices 5 straight-line km as 6.5 km and 29.50', () => {
    const price = calculateStopPrice(ACCRA_PICKUP, LEGON_POINT, TARIFF_FEES);

    expect(price).toEqual({ distanceKm: 6.5, cost: 29.5 });
  });
});
