import { useMemo } from 'react';

import { findLocationInText, matchAddress, usePlaceIndex } from '@/features/locations';
import { useServiceArea } from '@/hooks/useServiceArea';
import { useVendor } from '@/hooks/useVendor';
import { useListRecipientsQuery, type Recipient } from '@/store/api';
import type { Pickup } from '@/store/slices/drafts';

import type { PastStop, PinSources } from '../review/resolvePin';
import { createPinPricer, type PinPricer } from '../review/reviewRows';

/** What rows are pinned and priced with. All of it is saved on the phone, so it works offline. */
export interface ImportContext {
  cityId: string;
  pickup: Pickup;
  pinSources: PinSources;
  pricePin: PinPricer;
}

interface ImportContextState {
  /** Null until the city, its zones and its tariff are known. */
  context: ImportContext | null;
  /** True while places or recipients that would give more rows a pin are on their way. */
  isLoadingPins: boolean;
  error: unknown;
  refetch: () => void;
}

/** A recipient has no coordinates when their last pin failed as the wrong address. */
function indexPastStops(recipients: readonly Recipient[]): Map<string, PastStop> {
  const pastStops = new Map<string, PastStop>();
  for (const { lat, lng, ...recipient } of recipients) {
    if (lat !== null && lng !== null)
      pastStops.set(recipient.recipientPhone, { ...recipient, lat, lng });
  }
  return pastStops;
}

export function useImportContext(pickup: Pickup): ImportContextState {
  const cityId = useVendor()?.cityId;
  const { city, tariff, locateZone, error, refetch } = useServiceArea(cityId);
  const { index, isLoading: isLoadingPlaces } = usePlaceIndex(cityId);
  const { currentData: recipients, isLoading: isLoadingRecipients } = useListRecipientsQuery();

  const pricePin = useMemo(
    () => tariff && locateZone && createPinPricer(pickup, tariff, locateZone),
    [pickup, tariff, locateZone],
  );
  const context = useMemo(() => {
    if (!cityId || !pricePin) return null;
    // A short Plus Code is completed from any point nearby, so the pickup can stand in.
    const center = city ? { lat: city.centerLat, lng: city.centerLng } : pickup;
    const pinSources: PinSources = {
      findLocation: (text) => findLocationInText(text, center),
      matchAddress: (addressText) => matchAddress(index, addressText),
      pastStopsByPhone: indexPastStops(recipients?.items ?? []),
    };
    return { cityId, pickup, pinSources, pricePin };
  }, [cityId, city, pickup, index, recipients, pricePin]);

  const isLoadingPins = isLoadingPlaces || (isLoadingRecipients && !recipients);
  return { context, isLoadingPins, error, refetch };
}
