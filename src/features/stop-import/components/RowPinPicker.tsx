import type { ReactElement } from 'react';

import { LocationPicker, mergeAddressText } from '@/features/locations';
import type { ImportRow } from '@/store/slices/drafts';

import type { ImportContext } from '../hooks/useImportContext';
import { createPin } from '../review/resolvePin';
import { getPin } from '../review/reviewRows';

interface RowPinPickerProps {
  row: ImportRow;
  context: ImportContext;
  /** Receives `row` with its new pin. */
  onConfirm: (row: ImportRow) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

export function RowPinPicker({
  row,
  context,
  onConfirm,
  onClose,
}: RowPinPickerProps): ReactElement {
  const pin = getPin(row);
  return (
    <LocationPicker
      visible
      cityId={context.cityId}
      pickup={context.pickup}
      // A pin outside the zones would open the map far from where the vendor has to choose.
      value={pin && context.pricePin(pin) ? pin : null}
      // The picker explains a short link, and what to do instead, when it is searched for.
      initialQuery={row.pin === 'link_without_coordinates' ? row.locationText : row.addressText}
      title={row.recipientName || undefined}
      onConfirm={(location) => {
        onConfirm({
          ...row,
          addressText: mergeAddressText(row.addressText, location),
          pin: createPin(location, 'vendor', location.isApproximate),
        });
        onClose();
      }}
      onClose={onClose}
    />
  );
}
