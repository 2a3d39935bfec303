import type { Point } from '@domain/geo';
import * as Location from 'expo-location';
import { useCallback, useState } from 'react';

/** `blocked` is a denial that only the system settings can change. */
export type LocationFailure = 'denied' | 'blocked' | 'unavailable';

export type LocationResult =
  | { point: Point & { isApproximate: boolean }; failure: null }
  | { point: null; failure: LocationFailure };

export interface CurrentLocation {
  isLocating: boolean;
  /** Asks for the foreground permission if necessary. Never rejects. */
  getCurrentLocation: (purpose: LocationPurpose) => Promise<LocationResult>;
}

export type LocationPurpose = 'camera' | 'pin';

export const LOCATION_TIMEOUT_MS = 15_000;

/** Cell towers, or a permission for the approximate location only, can be kilometres off. */
const MAX_EXACT_ACCURACY_METERS = 100;

const POSITION_OPTIONS: Record<LocationPurpose, Location.LocationOptions> = {
  // The vendor did not ask for this position, so Android must not prompt to turn location on.
  camera: { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false },
  pin: { accuracy: Location.Accuracy.High },
};

/** Indoors a position may never arrive, and expo-location has no timeout. */
function getPositionWithTimeout(purpose: LocationPurpose): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${LOCATION_TIMEOUT_MS} ms`)),
      LOCATION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync(POSITION_OPTIONS[purpose])
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** After a denial, only a tap on the location button asks again. */
async function getPermission(purpose: LocationPurpose): Promise<Location.PermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  const isUndetermined = permission.status === Location.PermissionStatus.UNDETERMINED;
  const shouldRequest = !permission.granted && (isUndetermined || purpose === 'pin');
  return shouldRequest ? Location.requestForegroundPermissionsAsync() : permission;
}

export function useCurrentLocation(): CurrentLocation {
  const [isLocating, setIsLocating] = useState(false);

  const getCurrentLocation = useCallback(
    async (purpose: LocationPurpose): Promise<LocationResult> => {
      if (purpose === 'pin') setIsLocating(true);
      try {
        const { granted, canAskAgain } = await getPermission(purpose);
        if (!granted) return { point: null, failure: canAskAgain ? 'denied' : 'blocked' };
        const { coords } = await getPositionWithTimeout(purpose);
        const isApproximate = (coords.accuracy ?? 0) > MAX_EXACT_ACCURACY_METERS;
        return {
          point: { lat: coords.latitude, lng: coords.longitude, isApproximate },
          failure: null,
        };
      } catch {
        return { point: null, failure: 'unavailable' };
      } finally {
        if (purpose === 'pin') setIsLocating(false);
      }
    },
    [],
  );

  return { isLocating, getCurrentLocation };
}
