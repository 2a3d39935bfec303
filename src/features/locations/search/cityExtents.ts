import type { Point } from '@domain/geo';

export interface CityExtent extends Point {
  radiusKm: number;
}

/** The towns that an address may name, by name key. A place outside the named town is no match. */
export const CITY_EXTENTS = new Map<string, CityExtent>([
  ['accra', { lat: 5.6, lng: -0.19, radiusKm: 45 }],
  ['tema', { lat: 5.67, lng: -0.01, radiusKm: 11 }],
  ['kumasi', { lat: 6.69, lng: -1.62, radiusKm: 30 }],
  ['takoradi', { lat: 4.91, lng: -1.76, radiusKm: 25 }],
  ['tamale', { lat: 9.4, lng: -0.84, radiusKm: 30 }],
  ['capecoast', { lat: 5.12, lng: -1.26, radiusKm: 20 }],
  ['koforidua', { lat: 6.09, lng: -0.26, radiusKm: 15 }],
  ['sunyani', { lat: 7.34, lng: -2.33, radiusKm: 15 }],
  ['obuasi', { lat: 6.2, lng: -1.67, radiusKm: 15 }],
  ['techiman', { lat: 7.59, lng: -1.94, radiusKm: 15 }],
  ['tarkwa', { lat: 5.3, lng: -1.99, radiusKm: 15 }],
  ['winneba', { lat: 5.35, lng: -0.62, radiusKm: 10 }],
  ['bolgatanga', { lat: 10.79, lng: -0.85, radiusKm: 15 }],
]);
