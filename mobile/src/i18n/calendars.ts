import type { Locale } from '@petik/domain';
import type { StrftimeOptions } from 'i18n-js';

export type DateStyle = 'dayMonth' | 'weekdayDayMonth' | 'dayMonthYear' | 'weekday' | 'month' | 'monthYear';

interface Calendar {
  names: Partial<Pick<StrftimeOptions, 'abbrDayNames' | 'monthNames' | 'abbrMonthNames'>>;
  /** strftime patterns. */
  datePatterns: Record<DateStyle, string>;
  withDayPeriod: (clockText: string, dayPeriod: string) => string;
  getDayPeriod: (hour: number) => string;
  dateTimeSeparator: string;
}

const latinDatePatterns = {
  dayMonth: '%-d %b',
  weekdayDayMonth: '%a %-d %b',
  dayMonthYear: '%-d %b %Y',
  weekday: '%a',
  month: '%B',
  monthYear: '%B %Y',
};

const appendDayPeriod = (clockText: string, dayPeriod: string) => `${clockText}\u00a0${dayPeriod}`;

/** Hermes takes its `Intl` date names from the operating system, so they would differ between phones. */
export const calendars: Record<Locale, Calendar> = {
  en: {
    names: {
      abbrDayNames: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
      monthNames: [
        null,
        'January',
        'February',
        'March',
        'April',
        'May',
        'June',
        'July',
        'August',
        'September',
        'October',
        'November',
        'December',
      ],
      abbrMonthNames: [
        null,
        'Jan',
        'Feb',
        'Mar',
        'Apr',
        'May',
        'Jun',
        'Jul',
        'Aug',
        'Sep',
        'Oct',
        'Nov',
        'Dec',
      ],
    },
    datePatterns: latinDatePatterns,
    withDayPeriod: appendDayPeriod,
    getDayPeriod: (hour) => (hour < 12 ? 'am' : 'pm'),
    dateTimeSeparator: ', ',
  },
  zh: {
    names: {
      abbrDayNames: ['周日', '周一', '周二', '周三', '周四', '周五', '周六'],
    },
    datePatterns: {
      dayMonth: '%-m月%-d日',
      weekdayDayMonth: '%-m月%-d日 %a',
      dayMonthYear: '%Y年%-m月%-d日',
      weekday: '%a',
      month: '%-m月',
      monthYear: '%Y年%-m月',
    },
    withDayPeriod: (clockText, dayPeriod) => `${dayPeriod}${clockText}${clockText.includes(':') ? '' : '点'}`,
    getDayPeriod: (hour) => {
      if (hour < 6) return '凌晨';
      if (hour < 12) return '上午';
      if (hour < 13) return '中午';
      return hour < 19 ? '下午' : '晚上';
    },
    dateTimeSeparator: ' ',
  },
  ms: {
    names: {
      abbrDayNames: ['Ahd', 'Isn', 'Sel', 'Rab', 'Kha', 'Jum', 'Sab'],
      monthNames: [
        null,
        'Januari',
        'Februari',
        'Mac',
        'April',
        'Mei',
        'Jun',
        'Julai',
        'Ogos',
        'September',
        'Oktober',
        'November',
        'Disember',
      ],
      abbrMonthNames: [
        null,
        'Jan',
        'Feb',
        'Mac',
        'Apr',
        'Mei',
        'Jun',
        'Jul',
        'Ogo',
        'Sep',
        'Okt',
        'Nov',
        'Dis',
      ],
    },
    datePatterns: latinDatePatterns,
    withDayPeriod: appendDayPeriod,
    getDayPeriod: (hour) => {
      if (hour < 12) return 'pagi';
      if (hour < 14) return 'tgh';
      return hour < 19 ? 'ptg' : 'mlm';
    },
    dateTimeSeparator: ', ',
  },
};
