import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { createThemedStyles, spacing } from '@/design-system';
import type { DailyStopCounts } from '@/store/api';
import { formatDateWithWeekday } from '@/utils/dates';
import { formatCount } from '@/utils/format';

import { countFinishedStops, getAxisMaximum } from '../figures';

const PLOT_HEIGHT = 120;
/** One failed stop among hundreds stays visible. */
const MIN_SEGMENT_HEIGHT = 3;
const LABEL_HEIGHT = 16;

interface DayColumnsProps {
  days: DailyStopCounts[];
  selectedDate: string | undefined;
  onPress: (date: string) => void;
}

/** Axis labels have a fixed size. The selected day's figures above the chart scale instead. */
export function DayColumns({ days, selectedDate, onPress }: DayColumnsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const axisMaximum = getAxisMaximum(Math.max(...days.map(countFinishedStops)));
  const ticks = [axisMaximum, axisMaximum / 2, 0];

  function getHeight(count: number): number {
    return Math.max(MIN_SEGMENT_HEIGHT, (count / axisMaximum) * PLOT_HEIGHT);
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" color="textSecondary" allowFontScaling={false}>
            {formatCount(tick)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.grid}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        {days.map(({ date, deliveredCount, failedCount }) => {
          const isSelected = date === selectedDate;
          const dateText = formatDateWithWeekday(date);
          return (
            <Touchable
              key={date}
              aria-label={t('chart.day', { date: dateText, deliveredCount, failedCount })}
              aria-selected={isSelected}
              style={styles.column}
              onPress={() => onPress(date)}
            >
              <View style={[styles.bar, Boolean(selectedDate) && !isSelected && styles.dimmed]}>
                {failedCount > 0 && (
                  <View style={[styles.failed, { height: getHeight(failedCount) }]} />
                )}
                {deliveredCount > 0 && (
                  <View style={[styles.delivered, { height: getHeight(deliveredCount) }]} />
                )}
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                allowFontScaling={false}
                style={styles.dayLabel}
              >
                {Number(date.slice(-2))}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chart: { flexDirection: 'row', gap: 6 },
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
  },
  plot: { flex: 1, flexDirection: 'row' },
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: colors.border },
  column: { flex: 1, gap: 6 },
  bar: { height: PLOT_HEIGHT, justifyContent: 'flex-end', gap: 1, marginHorizontal: spacing.xs },
  dimmed: { opacity: 0.3 },
  delivered: { borderRadius: 3, backgroundColor: tones.success.foreground },
  failed: { borderRadius: 3, backgroundColor: tones.danger.foreground },
  dayLabel: { fontSize: 11 },
}));
