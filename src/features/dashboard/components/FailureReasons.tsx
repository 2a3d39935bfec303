import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, SectionHeader, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { Period } from '@/features/batches';
import type { FailureReasonCount } from '@/store/api';
import { createCountOptions } from '@/utils/format';

interface FailureReasonsProps {
  reasons: FailureReasonCount[];
  period: Period;
}

export function FailureReasons({ reasons, period }: FailureReasonsProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'batches', 'history']);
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
            <ProgressBar
              fraction={count / failedCount}
              color="danger"
              trackColor="surfaceDisabled"
            />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.sm },
  card: { gap: 14 },
  reason: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
