import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSamePoint } from '@/components/business/routeMapModel';
import { Icon, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/design-system';
import { LocationPicker, type PickedLocation } from '@/features/locations';
import type { Vendor } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { draftActions, type Pickup } from '@/store/slices/drafts';
import { formatCoordinates } from '@/utils/format';

import type { PointProblem } from '../draftProblems';
import { BADGE_SIZE } from './NumberBadge';
import { StopMark } from './StopMark';

interface PickupRowProps {
  draftId: string;
  pickup: Pickup;
  vendor: Vendor;
  problem: PointProblem | undefined;
  disabled: boolean;
}

export const PickupRow = memo(function PickupRow({
  draftId,
  pickup,
  vendor,
  problem,
  disabled,
}: PickupRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isUsualPickup = isSamePoint(pickup, { lat: vendor.pickupLat, lng: vendor.pickupLng });
  const address =
    pickup.addressText || (isUsualPickup ? vendor.businessName : formatCoordinates(pickup));

  function changePickup({ lat, lng, suggestedAddress }: PickedLocation): void {
    setIsPickerOpen(false);
    // An unmoved pin keeps the vendor's own address text.
    if (isSamePoint(pickup, { lat, lng })) return;
    const newPickup = { lat, lng, addressText: suggestedAddress };
    dispatch(draftActions.setPickup({ draftId, pickup: newPickup }));
  }

  return (
    <>
      <Touchable disabled={disabled} style={styles.row} onPress={() => setIsPickerOpen(true)}>
        <View style={styles.marker}>
          <Icon name="storefront" size={16} color="onAccent" />
        </View>
        <View style={styles.labels}>
          <Text variant="caption" color="textSecondary">
            {t('pickup.label')}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {address}
          </Text>
          {problem && <StopMark tone="danger" label={t(`problems.${problem}`)} />}
        </View>
        <Text variant="bodyStrong" color={disabled ? 'textDisabled' : 'primary'}>
          {t('pickup.change')}
        </Text>
      </Touchable>
      <LocationPicker
        isVisible={isPickerOpen && !disabled}
        cityId={vendor.cityId}
        title={t('pickup.pickerTitle')}
        value={pickup}
        onConfirm={changePickup}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  marker: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.accent,
  },
  labels: { flex: 1 },
}));
