import type { Stop } from '@/store/api';
import { getStopFields, type StopFields } from '@/store/slices/drafts';

export function hasWrongPin(stop: Stop): boolean {
  return stop.failureReason === 'wrong_address';
}

/** A wrong pin becomes approximate, which the editor and the hero see until the pin is moved. */
export function copyStops(stops: readonly Stop[], keepsCod: boolean): StopFields[] {
  return stops.map((stop) => ({
    ...getStopFields(stop),
    codAmount: keepsCod ? stop.codAmount : 0,
    isLocationApproximate: stop.isLocationApproximate || hasWrongPin(stop),
  }));
}
