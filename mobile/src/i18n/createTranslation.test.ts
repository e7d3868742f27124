import { nameSchema, postcodeSchema } from '@petik/domain';
import { createTranslation } from './createTranslation';
import { i18n } from './translator';

const en = createTranslation('en');
const zh = createTranslation('zh');
const ms = createTranslation('ms');

const replaceNoBreakSpaces = (text: string) => text.replaceAll('\u00a0', ' ');

describe('messages', () => {
  it('selects the English plural form by count', () => {
    expect([en.formatQty(1, 'bunch'), en.formatQty(6, 'bunch')]).toEqual(['1 bunch', '6 bunches']);
  });

  it('uses one form in Chinese and Malay', () => {
    expect([zh.formatQty(6, 'bunch'), ms.formatQty(6, 'bunch')]).toEqual(['6 把', '6 ikat']);
  });

  it('falls back to English for a missing translation', () => {
    i18n.store({ en: { englishOnly: 'Only in English' } });

    expect(i18n.t('englishOnly', { locale: 'ms' })).toBe('Only in English');
  });
});

describe('money', () => {
  it.each([en, zh, ms])('shows RM with grouping in $locale', ({ formatMoney }) => {
    expect(formatMoney(12_345_650)).toBe('RM\u00a0123,456.50');
  });

  it('puts the sign of a negative amount before RM', () => {
    expect(en.formatMoney(-150)).toBe('−RM\u00a01.50');
  });
});

describe('dates', () => {
  const afterMalaysianMidnightMs = Date.parse('2027-01-10T16:30Z');

  it.each([
    [en, 'Mon 11 Jan, 12:30 am'],
    [zh, '1月11日 周一 凌晨12:30'],
    [ms, 'Isn 11 Jan, 12:30 pagi'],
  ])('formats an instant in Malaysian time (%#)', ({ formatDateTime }, expectedText) => {
    expect(replaceNoBreakSpaces(formatDateTime(afterMalaysianMidnightMs, 'weekdayDayMonth'))).toBe(
      expectedText,
    );
  });

  it('counts today from Malaysian midnight', () => {
    expect(en.formatRelativeDate('2027-01-11', afterMalaysianMidnightMs)).toBe('Today');
  });

  it('formats a month in each language', () => {
    expect([en, zh, ms].map(({ formatMonth }) => formatMonth('2026-08'))).toEqual([
      'August 2026',
      '2026年8月',
      'Ogos 2026',
    ]);
  });

  it.each([
    ['07:00-10:00', '7–10 am'],
    ['10:00-13:30', '10 am–1:30 pm'],
    ['08:00-24:00', '8 am–12 am'],
  ])('formats the range %s as %s', (timeRange, expectedText) => {
    expect(replaceNoBreakSpaces(en.formatTimeRange(timeRange))).toBe(expectedText);
  });

  it('stops a countdown at zero', () => {
    expect([en.formatCountdown(1_721_000), en.formatCountdown(-5_000)]).toEqual(['28:41', '0:00']);
  });
});

describe('errors', () => {
  it('translates the error code of a domain schema', () => {
    expect(postcodeSchema.safeParse('475').error?.issues.map(ms.formatIssue)).toEqual([
      'Masukkan poskod 5 digit',
    ]);
  });

  it('names the limit that a text exceeds', () => {
    expect(nameSchema.safeParse('a'.repeat(101)).error?.issues.map(en.formatIssue)).toEqual([
      'Use 100 characters or fewer',
    ]);
  });

  it('gives the general message for an unknown failure kind', () => {
    expect(en.formatFailure({ kind: 'constructor' })).toBe(
      'Something went wrong on our side. Please try again.',
    );
  });
});
