import { useTranslation } from 'react-i18next';

import { formatDate, formatTime, getRelativeDay } from '@/utils/dates';

/** Returns a function that words a timestamp: "Today, 11:58". */
export function useDateTimeText(): (timestamp: string) => string {
  const { t } = useTranslation('batches');
  return (timestamp) =>
    t(`dateTime.${getRelativeDay(timestamp) ?? 'earlier'}`, {
      date: formatDate(timestamp),
      time: formatTime(timestamp),
    });
}
