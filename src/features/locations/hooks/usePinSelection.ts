import type { Bounds, Point } from '@domain/geo';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { calculateMapBounds } from '@/components/business/mapBounds';

import { selectPoint, type PinSelection } from '../pinSelection';
import { useCurrentLocation, type LocationFailure } from './useCurrentLocation';

const CITY_SPAN_KM = 12;
const NEIGHBOURHOOD_SPAN_KM = 5;
const PIN_SPAN_KM = 2.5;

interface PinSelectionOptions {
  initialSelection: PinSelection | null;
  cityCenter: Point;
  isInServiceArea: (point: Point) => boolean;
}

export interface PinSelectionState {
  selection: PinSelection | null;
  cameraBounds: Bounds;
  isLocating: boolean;
  locationFailure: LocationFailure | null;
  /** Moves the pin and leaves the camera. */
  dropPin: (point: Point) => void;
  /** Moves the pin and the camera. */
  showSelection: (selection: PinSelection) => void;
  showCity: () => void;
  dropPinAtCurrentLocation: () => Promise<void>;
  /** Stops the camera from following a position that arrives late. */
  recordMapTouch: () => void;
}

function calculateSelectionBounds({ point, isApproximate }: PinSelection): Bounds {
  return calculateMapBounds([point], isApproximate ? NEIGHBOURHOOD_SPAN_KM : PIN_SPAN_KM);
}

export function usePinSelection(options: PinSelectionOptions): PinSelectionState {
  const { initialSelection, cityCenter, isInServiceArea } = options;
  const { isLocating, getCurrentLocation } = useCurrentLocation();
  const [selection, setSelection] = useState(initialSelection);
  const [cameraBounds, setCameraBounds] = useState(() =>
    initialSelection
      ? calculateSelectionBounds(initialSelection)
      : calculateMapBounds([cityCenter], CITY_SPAN_KM),
  );
  const [locationFailure, setLocationFailure] = useState<LocationFailure | null>(null);
  const isMapTouchedRef = useRef(false);
  const changeCountRef = useRef(0);

  const showInitialPosition = useEffectEvent(async () => {
    if (initialSelection) return;
    const { point } = await getCurrentLocation('camera');
    const hasInteracted = isMapTouchedRef.current || changeCountRef.current > 0;
    if (point && !hasInteracted && isInServiceArea(point)) {
      setCameraBounds(calculateMapBounds([point], NEIGHBOURHOOD_SPAN_KM));
    }
  });

  useEffect(() => {
    void showInitialPosition();
  }, []);

  function changeSelection(nextSelection: PinSelection): void {
    changeCountRef.current += 1;
    setSelection(nextSelection);
    setLocationFailure(null);
    void (isInServiceArea(nextSelection.point)
      ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
      : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
  }

  function showSelection(nextSelection: PinSelection): void {
    changeSelection(nextSelection);
    setCameraBounds(calculateSelectionBounds(nextSelection));
  }

  async function dropPinAtCurrentLocation(): Promise<void> {
    const changeCount = changeCountRef.current;
    setLocationFailure(null);
    const { point, failure } = await getCurrentLocation('pin');
    // A pin that the vendor dropped while waiting wins over the position.
    if (changeCountRef.current !== changeCount) return;
    if (point) showSelection(selectPoint(point, point.isApproximate));
    else setLocationFailure(failure);
  }

  return {
    selection,
    cameraBounds,
    isLocating,
    locationFailure,
    dropPin: (point) => changeSelection(selectPoint(point)),
    showSelection,
    showCity: () => setCameraBounds(calculateMapBounds([cityCenter], CITY_SPAN_KM)),
    dropPinAtCurrentLocation,
    recordMapTouch: () => {
      isMapTouchedRef.current = true;
    },
  };
}
