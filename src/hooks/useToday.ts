import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { addDays, getCalendarDate } from '@/utils/dates';

/** A short interval also follows a changed clock, which one timer set for midnight would miss. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Returns today's date in Accra. When it changes, responses that depend on it are refetched. */
export function useToday(): string {
  const dispatch = useAppDispatch();
  const [today, setToday] = useState(() => getCalendarDate(Date.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkDate(): void {
      clearTimeout(timer);
      const currentDate = getCalendarDate(Date.now());
      if (currentDate === today) {
        const msUntilMidnight = Date.parse(addDays(today, 1)) - Date.now();
        timer = setTimeout(checkDate, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
      } else {
        dispatch(api.util.invalidateTags(['Metrics', 'BatchList']));
        setToday(currentDate);
      }
    }

    checkDate();
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', checkDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch, today]);

  return today;
}
