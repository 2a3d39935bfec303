import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BatchStatusBadge } from '@/components/business/BatchStatusBadge';
import { Header, Screen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { spacing } from '@/design-system';

import { getBatchActions } from '../batchActions';
import { BatchContent } from '../components/BatchContent';
import { BatchControls } from '../components/BatchControls';
import { BatchSkeleton } from '../components/Skeletons';
import { UnavailableView } from '../components/UnavailableView';
import { useBatch, useBatchStops } from '../hooks/useBatch';

/** In a narrower header the status badge would cut off the reference, so it moves onto the map. */
const MIN_WIDTH_FOR_HEADER_BADGE = 385;

function BatchDetail({ batchId }: { batchId: string }): ReactElement {
  const { t } = useTranslation('batches');
  const { width, fontScale } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const batchResource = useBatch(batchId);
  const stopList = useBatchStops(batchId, batchResource);
  const batch = batchResource.data;

  if (!batch) {
    return (
      <>
        <Header title={t('detail.title')} />
        <UnavailableView resource={batchResource} skeleton={<BatchSkeleton />} />
      </>
    );
  }

  const badge = (
    <View testID="batch-status">
      <BatchStatusBadge status={batch.status} />
    </View>
  );
  const isBadgeInHeader = width / fontScale >= MIN_WIDTH_FOR_HEADER_BADGE;
  return (
    <>
      <Header
        title={batch.reference}
        trailing={
          <>
            {isBadgeInHeader && badge}
            {getBatchActions(batch).menu.length > 0 && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('detail.menu')}
                style={styles.menuButton}
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </>
        }
      />
      <BatchContent
        batch={batch}
        batchResource={batchResource}
        stopList={stopList}
        mapOverlay={!isBadgeInHeader && badge}
      />
      <BatchControls
        batch={batch}
        stopList={stopList.data}
        isMenuOpen={isMenuOpen}
        onCloseMenu={() => setIsMenuOpen(false)}
      />
    </>
  );
}

export function BatchDetailScreen(): ReactElement {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  return (
    <Screen testID="batch-detail">
      {/* The router can reuse this screen for another batch, which must not inherit an open sheet. */}
      <BatchDetail key={batchId} batchId={batchId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.md },
});
