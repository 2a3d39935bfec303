import type { Point } from '@domain/geo';
import { useDeferredValue, useMemo } from 'react';

import { useListRecipientsQuery, type Recipient } from '@/store/api';

import type { RecentAddress } from '../pinSelection';
import type { PlaceIndex } from '../search';
import {
  indexRecentAddresses,
  parseQuery,
  suggestPlaces,
  suggestRecentAddresses,
  type Suggestions,
} from '../suggestions';

interface SuggestionOptions {
  query: string;
  cityCenter: Point;
  index: PlaceIndex;
  offersRecentAddresses: boolean;
}

/** A recipient whose last pin failed as a wrong address has no coordinates, and is left out. */
function getRecentAddresses(recipients: readonly Recipient[]): RecentAddress[] {
  return recipients.flatMap(({ lat, lng, recipientName, addressText, isLocationApproximate }) =>
    lat === null || lng === null
      ? []
      : [{ lat, lng, recipientName, addressText, isApproximate: isLocationApproximate }],
  );
}

export function useSuggestions(options: SuggestionOptions): Suggestions {
  const { cityCenter, index, offersRecentAddresses } = options;
  // The search runs after the keystroke is drawn, so that typing stays smooth on a slow phone.
  const query = useDeferredValue(options.query);
  const { data: recipients } = useListRecipientsQuery(undefined, { skip: !offersRecentAddresses });
  const addresses = useMemo(
    () => indexRecentAddresses(getRecentAddresses(recipients?.items ?? [])),
    [recipients],
  );

  return useMemo(() => {
    const { location, locationText, searchText } = parseQuery(query, cityCenter);
    const isOnlyLocation = location !== null && searchText === '';
    return {
      location,
      locationText,
      recentAddresses: isOnlyLocation ? [] : suggestRecentAddresses(addresses, searchText),
      places: suggestPlaces(index, searchText),
      hasQuery: query.trim() !== '',
    };
  }, [query, cityCenter, index, addresses]);
}
