import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSamePoint } from '@/components/business/routeMapModel';
import { LocationPicker, type PickedLocation } from '@/features/locations';
import { useAppDispatch } from '@/store/hooks';
import { draftActions, type Draft } from '@/store/slices/drafts';

interface PickupPickerProps {
  visible: boolean;
  draft: Draft;
  cityId: string;
  onClose: () => void;
}

export function PickupPicker({ visible, draft, cityId, onClose }: PickupPickerProps): ReactElement {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();

  function changePickup({ lat, lng, suggestedAddress }: PickedLocation): void {
    onClose();
    // An unmoved pin keeps the vendor's own address text.
    if (isSamePoint(draft.pickup, { lat, lng })) return;
    const pickup = { lat, lng, addressText: suggestedAddress };
    dispatch(draftActions.setPickup({ draftId: draft.id, pickup }));
  }

  return (
    <LocationPicker
      visible={visible}
      cityId={cityId}
      title={t('pickup.pickerTitle')}
      value={draft.pickup}
      onConfirm={changePickup}
      onClose={onClose}
    />
  );
}
