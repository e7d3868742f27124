import {
  countDaysBetween,
  getMalaysiaDate,
  MALAYSIA_UTC_OFFSET_MS,
  splitTimeRange,
  type Locale,
} from '@petik/domain';
import { calendars, type DateStyle } from './calendars';
import type { Translate } from './messageTypes';
import { i18n } from './translator';

/** Every result is in Malaysian time, whatever the device's time zone. */
export function createDateFormatters(locale: Locale, t: Translate) {
  const calendar = calendars[locale];

  /** `date` is `YYYY-MM-DD` or epoch milliseconds. */
  function formatDate(date: string | number, style: DateStyle = 'weekdayDayMonth'): string {
    const malaysiaDate = typeof date === 'number' ? getMalaysiaDate(date) : date;
    return i18n.strftime(new Date(malaysiaDate), calendar.datePatterns[style], {
      utc: true,
      ...calendar.names,
    });
  }

  /** Returns Today, Tomorrow or Yesterday, and the date for any other day. */
  function formatRelativeDate(date: string, nowMs: number): string {
    const dayCount = countDaysBetween(getMalaysiaDate(nowMs), date);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.tomorrow');
    return dayCount === -1 ? t('common.yesterday') : formatDate(date);
  }

  function readClock(time: string) {
    const hour = Number(time.slice(0, 2)) % 24;
    const hourText = String(hour % 12 || 12);
    const fullText = `${hourText}${time.slice(2)}`;
    return {
      fullText,
      shortText: time.endsWith(':00') ? hourText : fullText,
      dayPeriod: calendar.getDayPeriod(hour),
    };
  }

  function convertToTimeOfDay(timeMs: number): string {
    return i18n.strftime(new Date(timeMs + MALAYSIA_UTC_OFFSET_MS), '%H:%M', { utc: true });
  }

  function formatTime(timeMs: number): string {
    const { fullText, dayPeriod } = readClock(convertToTimeOfDay(timeMs));
    return calendar.withDayPeriod(fullText, dayPeriod);
  }

  /** `time` is `HH:mm` or epoch milliseconds. A whole hour has no minutes: `6 pm`. */
  function formatTimeOfDay(time: string | number): string {
    const { shortText, dayPeriod } = readClock(typeof time === 'number' ? convertToTimeOfDay(time) : time);
    return calendar.withDayPeriod(shortText, dayPeriod);
  }

  /** `timeRange` is `HH:mm-HH:mm`. A shared day period appears once: `7–10 am`. */
  function formatTimeRange(timeRange: string): string {
    const { startTime, endTime } = splitTimeRange(timeRange);
    const start = readClock(startTime);
    const end = readClock(endTime);
    const isWithinOneDayPeriod = start.dayPeriod === end.dayPeriod && endTime !== '24:00';
    return isWithinOneDayPeriod
      ? calendar.withDayPeriod(`${start.shortText}–${end.shortText}`, end.dayPeriod)
      : `${formatTimeOfDay(startTime)}–${formatTimeOfDay(endTime)}`;
  }

  return {
    formatDate,
    formatRelativeDate,
    formatTime,
    formatTimeOfDay,
    formatTimeRange,
    formatDateTime: (timeMs: number, style: DateStyle = 'dayMonth') =>
      `${formatDate(timeMs, style)}${calendar.dateTimeSeparator}${formatTime(timeMs)}`,
    /** `month` is `YYYY-MM`. */
    formatMonth: (month: string, style: 'month' | 'monthYear' = 'monthYear') =>
      formatDate(`${month}-01`, style),
    formatCountdown(remainingMs: number): string {
      const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));
      return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
    },
  };
}
