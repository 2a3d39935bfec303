import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconButton, SectionHeader, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { DailyStopCounts } from '@/store/api';
import { formatDateWithWeekday } from '@/utils/dates';
import { createCountOptions } from '@/utils/format';

import { sumStopCounts } from '../figures';
import { DayColumns } from './DayColumns';

export function DailyStopChart({ days }: { days: DailyStopCounts[] }): ReactElement {
  const { t } = useTranslation('dashboard');
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const counts = selectedDay ?? sumStopCounts(days);
  // The total comes after the last day when stepping.
  const selectedIndex = selectedDay ? days.indexOf(selectedDay) : days.length;

  return (
    <View testID="daily-stop-chart" style={styles.section}>
      <SectionHeader title={t('chart.title')} />
      <Card style={styles.card}>
        <View style={styles.heading}>
          <View accessible testID="chart-figures" aria-live="polite" style={styles.figures}>
            <Text variant="bodyStrong">
              {selectedDay ? formatDateWithWeekday(selectedDay.date) : t('chart.total')}
            </Text>
            <View style={styles.legend}>
              <View style={styles.legendItem}>
                <Icon name="checkmark-circle" size={15} color="success" />
                <Text variant="caption" color="textSecondary" tabular>
                  {t('chart.delivered', createCountOptions(counts.deliveredCount))}
                </Text>
              </View>
              <View style={styles.legendItem}>
                <Icon name="close-circle" size={15} color="danger" />
                <Text variant="caption" color="textSecondary" tabular>
                  {t('chart.failed', createCountOptions(counts.failedCount))}
                </Text>
              </View>
            </View>
          </View>
          {/* A column is narrower than a touch target, so these buttons select days too. */}
          <IconButton
            icon="chevron-back"
            iconSize={18}
            label={t('chart.previousDay')}
            disabled={selectedIndex === 0}
            onPress={() => setSelectedDate(days[selectedIndex - 1]?.date)}
          />
          <IconButton
            icon="chevron-forward"
            iconSize={18}
            label={t('chart.nextDay')}
            disabled={!selectedDay}
            onPress={() => setSelectedDate(days[selectedIndex + 1]?.date)}
          />
        </View>
        <DayColumns
          days={days}
          selectedDate={selectedDay?.date}
          onPress={(date) => setSelectedDate(date === selectedDate ? undefined : date)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.sm },
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  figures: { flex: 1, gap: spacing.xxs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
