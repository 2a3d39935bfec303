import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/store/api';

import type { PinLabels, PinSelection } from '../pinSelection';
import { findNearestPlace, formatPlaceAddress, type PlaceIndex } from '../search';

/** Names a pin after what the vendor chose, else the nearest known place, else its zone. */
export function useSelectionLabels(
  index: PlaceIndex,
  selection: PinSelection | null,
  zone: Zone | null,
): PinLabels | null {
  const { t } = useTranslation('locations');
  return useMemo(() => {
    if (!selection) return null;
    if (selection.labels) return selection.labels;
    const place = findNearestPlace(index, selection.point)?.place;
    if (!place) return { title: t('picker.droppedPin'), addressText: zone?.name ?? '' };
    return {
      title: t('picker.near', { place: place.name }),
      addressText: t('picker.near', { place: formatPlaceAddress(place) }),
    };
  }, [index, selection, zone, t]);
}
