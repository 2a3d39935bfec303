import type { Point } from '../../domain/geo.ts';
import { sumAmounts } from '../../domain/money.ts';
import { calculateStopPrice } from '../../domain/pricing.ts';
import { createValidationError } from '../../errors.ts';
import type { City, Tariff } from '../cities/schemas.ts';
import type { ServiceArea } from '../cities/service.ts';
import type { Stop as StoredStop, StopPricing } from '../stops/schemas.ts';

export interface BatchPricing {
  city: City;
  tariff: Tariff;
  totalCost: number;
}

type PricedStop<Stop> = Stop & StopPricing & Pick<StoredStop, 'sequence'>;

interface BatchLocations<Stop extends Point> {
  pickupLat: number;
  pickupLng: number;
  stops: readonly Stop[];
}

/** Numbers and prices the stops. Throws `validation_failed` with each location outside the zones. */
export function priceBatch<Stop extends Point>(
  { city, tariff, locateZone }: ServiceArea,
  locations: BatchLocations<Stop>,
): BatchPricing & { stops: PricedStop<Stop>[] } {
  const pickup = { lat: locations.pickupLat, lng: locations.pickupLng };
  const invalidPaths = locateZone(pickup) ? [] : ['pickupLat'];
  const stops: PricedStop<Stop>[] = [];

  for (const [index, stop] of locations.stops.entries()) {
    const zone = locateZone(stop);
    if (zone) {
      const { distanceKm, cost } = calculateStopPrice(pickup, stop, tariff);
      const pricing = { zoneId: zone.id, zoneName: zone.name, distanceKm, cost };
      // V8 is many times slower at adding fields to a spread, which shows in a large batch.
      stops.push(Object.assign({}, stop, pricing, { sequence: index + 1 }));
    } else {
      invalidPaths.push(`stops.${index}.lat`);
    }
  }

  if (invalidPaths.length > 0) {
    throw createValidationError(
      invalidPaths.map((path) => ({ path, code: 'outside_service_area' })),
    );
  }
  return { city, tariff, stops, totalCost: sumAmounts(stops.map((stop) => stop.cost)) };
}
