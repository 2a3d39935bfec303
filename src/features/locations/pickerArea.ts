import type { Point } from '@domain/geo';
import type { ZoneLocator } from '@domain/zones';

import type { City, Tariff, Zone } from '@/store/api';

/** A service area whose parts have all loaded. */
export interface PickerArea {
  city: City;
  cityCenter: Point;
  zones: Zone[];
  tariff: Tariff;
  locateZone: ZoneLocator<Zone>;
}
