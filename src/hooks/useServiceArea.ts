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
  /** Set only when the zones or the tariff are unknown, since saved ones serve offline. */
  error: unknown;
  refetch: () => void;
}

export function useServiceArea(cityId: string | null | undefined): ServiceArea {
  const cityQuery = cityId ? { cityId } : skipToken;
  const citiesResult = useListCitiesQuery();
  const zonesResult = useListZonesQuery(cityQuery);
  const tariffResult = useGetTariffQuery(cityQuery);

  const zones = zonesResult.currentData?.items;
  const tariff = tariffResult.currentData;
  const isIncomplete = !zones || !tariff;
  const isFetching = zonesResult.isFetching || tariffResult.isFetching;

  return {
    city: citiesResult.data?.items.find(({ id }) => id === cityId),
    zones,
    tariff,
    locateZone: useMemo(() => zones && createZoneLocator(zones), [zones]),
    isLoading: isIncomplete && isFetching,
    error: isIncomplete && !isFetching ? (zonesResult.error ?? tariffResult.error) : undefined,
    refetch: () => {
      for (const result of [citiesResult, zonesResult, tariffResult]) {
        if (!result.isUninitialized) void result.refetch();
      }
    },
  };
}
