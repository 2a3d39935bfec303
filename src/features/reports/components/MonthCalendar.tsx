import {
  useCalendar,
  type CalendarActiveDateRange,
  type CalendarDayMetadata,
} from '@marceloterreiro/flash-calendar';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radii, sizes } from '@/design-system';
import { formatDateWithWeekday, getMonthStart } from '@/utils/dates';

const MAX_WEEK_COUNT = 6;

// The library passes each day as local midnight, so these format in the phone's time zone.
const CALENDAR_FORMATS = {
  getCalendarMonthFormat: (date: Date): string => dayjs(date).format('MMMM YYYY'),
  getCalendarWeekDayFormat: (date: Date): string => dayjs(date).format('dd'),
  getCalendarDayFormat: (date: Date): string => dayjs(date).format('D'),
};

interface MonthCalendarProps {
  initialDate: string;
  /** In Accra. Later days are disabled. */
  today: string;
  activeRanges: CalendarActiveDateRange[];
  onDayPress: (date: string) => void;
}

export function MonthCalendar({
  initialDate,
  today,
  activeRanges,
  onDayPress,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(initialDate));
  const { calendarRowMonth, weekDaysList, weeksList } = useCalendar({
    ...CALENDAR_FORMATS,
    calendarMonthId: monthStart,
    calendarMaxDateId: today,
    calendarFirstDayOfWeek: 'monday',
    calendarActiveDateRanges: activeRanges,
  });

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('picker.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text variant="subtitle" align="center" aria-live="polite" style={styles.cell}>
          {calendarRowMonth}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('picker.nextMonth')}
          disabled={monthStart >= getMonthStart(today)}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekDaysList.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeksList.map((week) => (
          <View key={week[0]?.id} style={styles.row}>
            {week.map((day) => (
              <DayCell key={day.id} day={day} today={today} onPress={onDayPress} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  day: CalendarDayMetadata;
  today: string;
  onPress: (date: string) => void;
}

function DayCell({ day, today, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  if (day.isDifferentMonth) return <View style={styles.cell} />;

  const isSelected = day.state === 'active';
  const isRangeBound = day.isStartOfRange || day.isEndOfRange;
  const idleColor = day.isDisabled ? 'textDisabled' : 'textPrimary';

  return (
    <Touchable
      aria-label={formatDateWithWeekday(day.id, today)}
      aria-selected={isSelected}
      disabled={day.isDisabled}
      style={[styles.cell, styles.day]}
      onPress={() => onPress(day.id)}
    >
      {isSelected && day.isRangeValid && (
        <View
          style={[
            styles.band,
            day.isStartOfRange && styles.bandStart,
            day.isEndOfRange && styles.bandEnd,
          ]}
        />
      )}
      <View style={[styles.circle, day.id === today && styles.today, isRangeBound && styles.bound]}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isRangeBound ? 'onPrimary' : idleColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {day.displayLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  weekdays: { paddingVertical: 6 },
  // A constant height keeps the month buttons in place while paging.
  weeks: { height: MAX_WEEK_COUNT * sizes.touchTarget },
  day: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: tones.success.background,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  bound: { backgroundColor: colors.primary },
}));
