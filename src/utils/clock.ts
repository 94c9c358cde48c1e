/** A calendar date in the form YYYY-MM-DD. */
export type LocalDate = string;

export type Clock = {
  /** Returns the device time in epoch milliseconds. */
  now(): number;
  /** Returns the offset of the device's time zone from UTC at `timestamp`. */
  getUtcOffsetMs(timestamp: number): number;
};

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const WEEK_DAY_COUNT = 7;

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMs: (timestamp) => -new Date(timestamp).getTimezoneOffset() * MINUTE_MS,
};

function formatUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** `wallTime` is a local date and time, encoded as if it were UTC. */
export function convertWallTimeToTimestamp(clock: Clock, wallTime: number): number {
  // The second evaluation corrects for an offset transition between the estimate and the result.
  const estimate = wallTime - clock.getUtcOffsetMs(wallTime);
  return wallTime - clock.getUtcOffsetMs(estimate);
}

export function getLocalDate(clock: Clock, timestamp = clock.now()): LocalDate {
  return formatUtcDate(timestamp + clock.getUtcOffsetMs(timestamp));
}

/** Returns the first instant of `date` in the clock's time zone. */
export function getStartOfDate(clock: Clock, date: LocalDate): number {
  const wallTime = Date.parse(date);
  const midnight = convertWallTimeToTimestamp(clock, wallTime);
  // A zone that starts daylight saving time at midnight has no 00:00 on that date.
  return getLocalDate(clock, midnight) === date
    ? midnight
    : wallTime - clock.getUtcOffsetMs(midnight);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the same wall-clock time `dayCount` calendar days after `timestamp`. */
export function addCalendarDays(clock: Clock, timestamp: number, dayCount: number): number {
  const wallTime = timestamp + clock.getUtcOffsetMs(timestamp) + dayCount * DAY_MS;
  return Math.max(
    convertWallTimeToTimestamp(clock, wallTime),
    getStartOfDate(clock, formatUtcDate(wallTime)),
  );
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
