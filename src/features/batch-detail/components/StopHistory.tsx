import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, SectionHeader, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { StopStatusChange } from '@/store/api';

import { useDateTimeText } from '../hooks/useDateTimeText';
import { STOP_TONES } from '../stopStatus';

/** Shows `changes`, which are oldest first, with the newest at the top. */
export function StopHistory({ changes }: { changes: readonly StopStatusChange[] }): ReactElement {
  const { t } = useTranslation('batches');
  const getDateTimeText = useDateTimeText();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('stop.history')} />
      {[...changes].reverse().map(({ status, changedAt }) => (
        <View key={status} accessible testID="stop-history-entry" style={styles.row}>
          <Icon
            name={status === 'failed' ? 'close-circle' : 'checkmark-circle'}
            color={STOP_TONES[status]}
          />
          <Text variant="bodyStrong" style={styles.status}>
            {t(`stopStatus.${status}`)}
          </Text>
          <Text color="textSecondary">{getDateTimeText(changedAt)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
});
