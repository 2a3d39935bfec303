import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, SectionHeader, Text } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/design-system';
import type { Period } from '@/features/batches';
import type { FailureReasonCount } from '@/store/api';
import { createCountOptions } from '@/utils/format';

import { getPercentage } from '../figures';

interface FailureReasonsProps {
  reasons: FailureReasonCount[];
  period: Period;
}

export function FailureReasons({ reasons, period }: FailureReasonsProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'batches', 'history']);
  const styles = useStyles();
  const failedCount = reasons.reduce((total, { count }) => total + count, 0);

  return (
    <View testID="failure-reasons" style={styles.section}>
      <SectionHeader
        title={t('failures.title')}
        trailing={<Text color="textSecondary">{t(`history:period.${period}`)}</Text>}
      />
      <Card style={styles.card}>
        {reasons.length === 0 && (
          <View style={styles.row}>
            <Icon name="checkmark-circle" color="success" />
            <Text color="textSecondary" style={styles.label}>
              {t('failures.none')}
            </Text>
          </View>
        )}
        {reasons.map(({ reason, count }) => (
          <View key={reason} accessible style={styles.reason}>
            <View style={styles.row}>
              <Text style={styles.label}>{t(`batches:failureReason.${reason}`)}</Text>
              <Text variant="bodyStrong" tabular>
                {t('failures.count', createCountOptions(count))}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.share, { width: getPercentage(count, failedCount) }]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  section: { gap: 10, marginTop: spacing.sm },
  card: { gap: 14 },
  reason: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.surfaceDisabled },
  share: {
    height: '100%',
    minWidth: 6,
    borderRadius: radii.full,
    backgroundColor: tones.danger.foreground,
  },
}));
