import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BADGE_SIZE } from '@/components/business/NumberBadge';
import { isSamePoint } from '@/components/business/routeMapModel';
import { Icon, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/design-system';
import type { Vendor } from '@/store/api';
import { getPickup, type Pickup } from '@/store/slices/drafts';
import { formatCoordinates } from '@/utils/format';

import type { PointProblem } from '../draftProblems';
import { StopMark } from './StopMark';

interface PickupRowProps {
  pickup: Pickup;
  vendor: Vendor;
  problem: PointProblem | undefined;
  disabled: boolean;
  onPress: () => void;
}

export function PickupRow({
  pickup,
  vendor,
  problem,
  disabled,
  onPress,
}: PickupRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();

  const isUsualPickup = isSamePoint(pickup, getPickup(vendor));
  const address =
    pickup.addressText || (isUsualPickup ? vendor.businessName : formatCoordinates(pickup));

  return (
    <Touchable disabled={disabled} style={styles.row} onPress={onPress}>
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
  );
}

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
