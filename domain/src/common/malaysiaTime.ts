// Malaysia is UTC+8 all year, so fixed arithmetic is exact and independent of the device's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MALAYSIA_UTC_OFFSET_MS = 8 * HOUR_MS;
export const MALAYSIA_TIME_ZONE = 'Asia/Kuala_Lumpur';

/** Returns `YYYY-MM-DD`. */
export function getMalaysiaDate(timeMs: number): string {
  return new Date(timeMs + MALAYSIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns `YYYY-MM` for a `YYYY-MM-DD` date. */
export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

/** Returns the epoch milliseconds of a Malaysian date and `HH:mm` time; `24:00` is the end of the day. */
export function getMalaysiaTimeMs(date: string, time = '00:00'): number {
  const timeOfDayMs = Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3, 5)) * MINUTE_MS;
  return Date.parse(date) - MALAYSIA_UTC_OFFSET_MS + timeOfDayMs;
}

export function addDays(date: string, dayCount: number): string {
  return getMalaysiaDate(getMalaysiaTimeMs(date) + dayCount * DAY_MS);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (getMalaysiaTimeMs(toDate) - getMalaysiaTimeMs(fromDate)) / DAY_MS;
}

/** Splits `07:00-10:00` into its two `HH:mm` times. */
export function splitTimeRange(timeRange: string): { startTime: string; endTime: string } {
  return { startTime: timeRange.slice(0, 5), endTime: timeRange.slice(6) };
}
