import { useDateRange } from '@marceloterreiro/flash-calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Text } from '@/components/ui';

import { formatDateRange, type DateRange } from '../dateRanges';
import { MonthCalendar } from './MonthCalendar';

interface DateRangeSheetProps {
  visible: boolean;
  today: string;
  onConfirm: (range: DateRange) => void;
  onClose: () => void;
}

/** Keeps its selection while it is closed, so that it reopens on the last chosen dates. */
export function DateRangeSheet({
  visible,
  today,
  onConfirm,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const { dateRange, calendarActiveDateRanges, onCalendarDayPress } = useDateRange();
  const { startId, endId } = dateRange;
  const range = startId ? { from: startId, to: endId ?? startId } : null;
  const selectionHint = endId ? t('picker.restartHint') : t('picker.lastDayHint');

  return (
    <ModalSheet
      visible={visible}
      title={t('picker.title')}
      onClose={onClose}
      footer={
        <Button
          label={
            range
              ? t('picker.show', { dates: formatDateRange(range, today) })
              : t('picker.showNothing')
          }
          disabled={!range}
          onPress={() => range && onConfirm(range)}
        />
      }
    >
      <Text color="textSecondary" aria-live="polite">
        {range ? selectionHint : t('picker.firstDayHint')}
      </Text>
      <MonthCalendar
        initialDate={range?.to ?? today}
        today={today}
        activeRanges={calendarActiveDateRanges}
        onDayPress={onCalendarDayPress}
      />
    </ModalSheet>
  );
}
