import { createZoneLocator, type ZoneLocator } from '@domain/zones';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import {
  useGetTariffQuery,
  useListCitiesQuery,
  useListZonesQuery,
  type City,
  type Tariff,
  type Zone,
} from '@/store/api';

export interface ServiceArea {
  city: City | undefined;
  zones: Zone[] | undefined;
  tariff: Tariff | undefined;
  /** Undefined until the zones are known. */
  locateZone: ZoneLocator<Zone> | undefined;
  isLoading: boolean;
  /** Set only when a part is unknown, since saved parts serve offline. */
  error: unknown;
  refetch: () => void;
}

/** In seconds. A reconnect or a return to the foreground still refetches. */
const RARELY_CHANGED = { refetchOnMountOrArgChange: 3600 };

export function useServiceArea(cityId: string | null | undefined): ServiceArea {
  const cityQuery = cityId ? { cityId } : skipToken;
  const citiesResult = useListCitiesQuery(undefined, RARELY_CHANGED);
  const zonesResult = useListZonesQuery(cityQuery, RARELY_CHANGED);
  const tariffResult = useGetTariffQuery(cityQuery);

  const zones = zonesResult.currentData?.items;
  const tariff = tariffResult.currentData;
  const results = [citiesResult, zonesResult, tariffResult];
  const isIncomplete = !citiesResult.data || !zones || !tariff;
  const isFetching = results.some((result) => result.isFetching);

  return {
    city: citiesResult.data?.items.find(({ id }) => id === cityId),
    zones,
    tariff,
    locateZone: useMemo(() => zones && createZoneLocator(zones), [zones]),
    isLoading: isIncomplete && isFetching,
    error: isIncomplete && !isFetching ? results.find(({ error }) => error)?.error : undefined,
    refetch: () => {
      for (const result of results) {
        if (!result.isUninitialized) void result.refetch();
      }
    },
  };
}
