import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/design-system';
import type { Dashboard } from '@/store/api';
import { formatCount } from '@/utils/format';

import { formatSuccessRate } from '../figures';

export function StopCounts({ figures }: { figures: Dashboard }): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <View style={styles.row}>
      <CountTile
        testID="delivered-count"
        icon="checkmark-circle"
        tone="success"
        label={t('metrics.delivered')}
        value={formatCount(figures.deliveredCount)}
      />
      <CountTile
        testID="failed-count"
        icon="close-circle"
        tone="danger"
        label={t('metrics.failed')}
        value={formatCount(figures.failedCount)}
      />
      <CountTile
        testID="success-rate"
        icon="trending-up"
        tone="info"
        label={t('metrics.success')}
        value={formatSuccessRate(figures.successRate)}
      />
    </View>
  );
}

interface CountTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  testID: string;
}

function CountTile({ icon, tone, label, value, testID }: CountTileProps): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      <View style={styles.value}>
        <Icon name={icon} size={16} color={tone} />
        <Text testID={testID} variant="title" tabular>
          {value}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long value widens its tile, and tiles wrap at large font sizes.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
