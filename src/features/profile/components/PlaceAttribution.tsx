import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { usePlaceIndex } from '@/features/locations';
import { useVendor } from '@/hooks/useVendor';

export function PlaceAttribution(): ReactElement {
  const { t } = useTranslation('profile');
  const { attribution, hasCityList, isLoading } = usePlaceIndex(useVendor()?.cityId);

  return (
    <View style={styles.section}>
      <SectionHeader title={t('about.data')} />
      {isLoading && (
        <SkeletonGroup>
          <Skeleton width="70%" height={20} />
        </SkeletonGroup>
      )}
      {attribution ? <Text selectable>{attribution}</Text> : null}
      {!isLoading && !hasCityList && <Text>{t('about.attributionFailed')}</Text>}
      <Text color="textSecondary">{t('about.bundledPlaces')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
