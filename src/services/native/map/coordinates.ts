import type { Bounds, Point } from '@domain/geo';
import type { LatLng, Region } from 'react-native-maps';

export function convertToLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

export function convertToRegion({ minLat, maxLat, minLng, maxLng }: Bounds): Region {
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: maxLat - minLat,
    longitudeDelta: maxLng - minLng,
  };
}
