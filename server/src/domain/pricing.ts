import { calculateHaversineKm, type Point } from './geo.ts';
import { convertToCedis, convertToPesewas } from './money.ts';

/** Fees in cedis. */
export interface Tariff {
  baseFee: number;
  perKmFee: number;
  minFee: number;
}

export interface StopPrice {
  distanceKm: number;
  cost: number;
}

/** Approximates the road distance from the straight-line distance. */
export const ROAD_DISTANCE_FACTOR = 1.3;

const COST_STEP_PESEWAS = 50;

export function calculateBillableDistanceKm(pickup: Point, stop: Point): number {
  return Math.round(calculateHaversineKm(pickup, stop) * ROAD_DISTANCE_FACTOR * 10) / 10;
}

/** Returns `max(minFee, baseFee + perKmFee × distanceKm)`, rounded once to 0.50, ties up. */
export function calculateStopCost(distanceKm: number, tariff: Tariff): number {
  // Pesewas times tenths of a kilometre give tenths of a pesewa, so every term is an integer.
  const distanceFee = convertToPesewas(tariff.perKmFee) * Math.round(distanceKm * 10);
  const meteredFee = convertToPesewas(tariff.baseFee) * 10 + distanceFee;
  const fee = Math.max(convertToPesewas(tariff.minFee) * 10, meteredFee);
  const stepCount = Math.round(fee / (COST_STEP_PESEWAS * 10));
  return convertToCedis(stepCount * COST_STEP_PESEWAS);
}

export function calculateStopPrice(pickup: Point, stop: Point, tariff: Tariff): StopPrice {
  const distanceKm = calculateBillableDistanceKm(pickup, stop);
  return { distanceKm, cost: calculateStopCost(distanceKm, tariff) };
}
