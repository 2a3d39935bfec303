import dayjs, { type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

/** An ISO 8601 timestamp or epoch milliseconds. */
export type Timestamp = string | number;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/**
 * Accra has no daylight saving time, so one lookup serves every date. Each `tz` call goes through
 * `Intl.DateTimeFormat`, which on Hermes calls into the platform and is too slow for list rows.
 */
const ACCRA_OFFSET_MINUTES = dayjs.utc().tz('Africa/Accra').utcOffset();

/** The result's UTC fields hold the wall-clock time in Accra. */
function convertToAccraTime(timestamp: Timestamp): Dayjs {
  return dayjs.utc(timestamp).add(ACCRA_OFFSET_MINUTES, 'minute');
}

/** "11:20" */
export function formatTime(timestamp: Timestamp): string {
  return convertToAccraTime(timestamp).format('HH:mm');
}

/** "9 Jan", with the year when it is not the year of `now`. */
export function formatDate(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  const date = convertToAccraTime(timestamp);
  return date.format(date.year() === convertToAccraTime(now).year() ? 'D MMM' : 'D MMM YYYY');
}

/** "Sat 9 Jan", with the year when it is not the year of `now`. */
export function formatDateWithWeekday(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  return `${convertToAccraTime(timestamp).format('ddd')} ${formatDate(timestamp, now)}`;
}

/** Returns the date in Accra as `YYYY-MM-DD`. */
export function getCalendarDate(timestamp: Timestamp): string {
  return convertToAccraTime(timestamp).format(CALENDAR_DATE_FORMAT);
}

export function isOnDate(timestamp: Timestamp, calendarDate: string): boolean {
  return getCalendarDate(timestamp) === calendarDate;
}

export function addDays(calendarDate: string, dayCount: number): string {
  return dayjs.utc(calendarDate).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns the first day of the month that is `monthOffset` months after that of `calendarDate`. */
export function getMonthStart(calendarDate: string, monthOffset = 0): string {
  const monthStart = dayjs.utc(calendarDate).startOf('month');
  return monthStart.add(monthOffset, 'month').format(CALENDAR_DATE_FORMAT);
}

export function getHourOfDay(timestamp: Timestamp): number {
  return convertToAccraTime(timestamp).hour();
}

export function getRelativeDay(
  timestamp: Timestamp,
  now: Timestamp = Date.now(),
): 'today' | 'yesterday' | null {
  const date = getCalendarDate(timestamp);
  const today = getCalendarDate(now);
  if (date === today) return 'today';
  return date === addDays(today, -1) ? 'yesterday' : null;
}
