import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApprovalBadge } from '@/components/business/ApprovalBadge';
import { ApprovalNotice } from '@/components/business/ApprovalNotice';
import { LocationCard } from '@/components/business/LocationCard';
import { Avatar, ListItem, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useProtectedImageSource } from '@/hooks/useProtectedImageSource';
import type { Vendor } from '@/store/api';
import { formatCoordinates, formatInternationalPhoneNumber } from '@/utils/format';

import type { ProfileValues } from '../profileValues';
import { ListSection } from './ListSection';

export function ProfileSummary({ vendor }: { vendor: Vendor }): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const photoSource = useProtectedImageSource('/vendor/photo', vendor.photoKey);
  const pickup = { lat: vendor.pickupLat, lng: vendor.pickupLng };

  function editField(field: keyof ProfileValues): void {
    router.navigate({ pathname: '/profile/edit', params: { field } });
  }

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={vendor.businessName} size={64} variant="primary" source={photoSource} />
        <View style={styles.labels}>
          <Text variant="title">{vendor.businessName}</Text>
          <View style={styles.details}>
            <Text color="textSecondary">
              {t('typeAndCity', {
                type: t(`vendorType.${vendor.vendorType}`),
                city: vendor.cityName,
              })}
            </Text>
            <ApprovalBadge status={vendor.approvalStatus} />
          </View>
        </View>
      </View>
      <ApprovalNotice vendor={vendor} />
      <LocationCard
        point={pickup}
        caption={t('form.pickup')}
        title={vendor.pickupAddressText ?? formatCoordinates(pickup)}
        actionLabel={t('form.changePickup')}
        onPress={() => editField('pickup')}
      />
      <ListSection title={t('sections.contact')}>
        <ListItem
          icon="person-outline"
          title={t('name')}
          value={vendor.contactName}
          onPress={() => editField('contactName')}
        />
        <ListItem
          icon="call-outline"
          title={t('phone')}
          value={formatInternationalPhoneNumber(vendor.contactPhone)}
          onPress={() => editField('contactPhone')}
        />
        <ListItem
          icon="image-outline"
          title={t('photo.title')}
          value={t(vendor.photoKey ? 'photo.added' : 'photo.add')}
          onPress={() => router.navigate('/profile/photo')}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
