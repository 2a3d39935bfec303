import { execFileSync } from 'node:child_process';

import { formatDate, getRelativeDay } from './dates';

const NOW = '2027-01-10T08:00:00Z';

/** Jest ignores changes to TZ in a running process, so the functions run in a child process. */
function formatInTimeZone(timeZone: string, timestamps: string[]) {
  const script = `
    const { formatTime, getCalendarDate } = require(${JSON.stringify(`${__dirname}/dates.ts`)});
    const timestamps = ${JSON.stringify(timestamps)};
    console.log(JSON.stringify(timestamps.map((time) => getCalendarDate(time) + 'T' + formatTime(time))));`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' } as const;
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options),
  );
}

describe('Accra time', () => {
  // Accra is at UTC all year. The March times fall in the daylight saving gaps of the device zones.
  const minutes = ['2027-01-09T23:59', '2027-01-10T00:00', '2027-03-14T02:30', '2027-03-28T01:30'];

  it.each(['Africa/Accra', 'America/Los_Angeles', 'Asia/Tokyo', 'Europe/London'])(
    'equals UTC on a device set to %s',
    (timeZone) => {
      expect(
        formatInTimeZone(
          timeZone,
          minutes.map((minute) => `${minute}:00Z`),
        ),
      ).toEqual(minutes);
    },
  );
});

describe('getRelativeDay', () => {
  it.each([
    ['2027-01-10T00:00:00Z', 'today'],
    ['2027-01-09T23:59:59Z', 'yesterday'],
    ['2027-01-08T23:59:59Z', null],
  ])('puts %s under %s', (timestamp, expected) => {
    expect(getRelativeDay(timestamp, NOW)).toBe(expected);
  });
});

describe('formatDate', () => {
  it('leaves out the current year', () => {
    expect(formatDate('2027-01-09T10:00:00Z', NOW)).toBe('9 Jan');
  });

  it('shows any other year', () => {
    expect(formatDate('2026-12-31T10:00:00Z', NOW)).toBe('31 Dec 2026');
  });
});

it('formats a date without calling Intl', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  formatDate(NOW, NOW);

  expect(formatToParts).not.toHaveBeenCalled();
});
