import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
import { formatPlaceAddress, isApproximatePlace } from '@/features/locations';
import type { ImportPin } from '@/store/slices/drafts';
import { formatAmount, formatDistance, joinDetails } from '@/utils/format';

import { createPin } from '../review/resolvePin';
import type { RowSheetProps } from './rowSheetProps';

/** Offers the places that an address may mean, and the recipient's last stop. */
export function PlaceSheet({
  reviewedRow: { row },
  context,
  edits,
  onOpen,
  onClose,
}: RowSheetProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const match = context.pinSources.matchAddress(row.addressText);
  const pastStop = context.pinSources.pastStopsByPhone.get(row.recipientPhone);

  /** Returns no action for a pin outside the zones. */
  function createActions(label: string, pin: ImportPin, note = ''): SheetAction[] {
    const price = context.pricePin(pin);
    if (!price) return [];
    const details = [
      note,
      formatDistance(price.distanceKm),
      formatAmount(price.cost),
      pin.isApproximate ? t('place.approximate') : '',
    ];
    return [
      {
        icon: note ? 'time-outline' : 'location-outline',
        label,
        description: joinDetails(details),
        onPress: () => edits.saveRows([{ ...row, pin }]),
      },
    ];
  }

  // The match may have become confident since the import, if more places have loaded.
  const places =
    match.kind === 'none' ? [] : match.kind === 'confident' ? [match.place] : match.candidates;
  const actions: SheetAction[] = [
    ...(pastStop
      ? createActions(
          pastStop.addressText,
          createPin(pastStop, 'vendor', pastStop.isLocationApproximate),
          t('place.pastStop'),
        )
      : []),
    ...places.flatMap((place) =>
      createActions(
        formatPlaceAddress(place),
        createPin(place, 'vendor', isApproximatePlace(place), place),
      ),
    ),
    { icon: 'map-outline', label: t('place.map'), onPress: () => onOpen('map') },
  ];

  return (
    <ActionSheet
      visible
      title={t('place.title', { addressText: row.addressText })}
      actions={actions}
      onClose={onClose}
    />
  );
}
