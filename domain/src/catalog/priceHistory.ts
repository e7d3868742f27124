import { addDays } from '../common/malaysiaTime';
import type { PriceHistoryEntry, PriceTerms } from './productSchema';

export const PRICE_HISTORY_DAY_COUNT = 30;
const WEEK_DAY_COUNT = 7;

export type DailyPrice = { date: string; priceSen: number };

/**
 * Lists one price a day, oldest first, for the 30 days up to `today`. A day without an entry repeats the
 * earlier price, and days before the first entry are left out. `currentTerms` give today's price.
 */
export function listDailyPrices(input: {
  entries: PriceHistoryEntry[];
  currentTerms: PriceTerms;
  tier: 'retail' | 'wholesale';
  today: string;
}): DailyPrice[] {
  const { entries, currentTerms, tier, today } = input;
  const newestFirstEntries = [...entries].sort((left, right) => right.date.localeCompare(left.date));
  const dates = Array.from({ length: PRICE_HISTORY_DAY_COUNT }, (_, dayIndex) =>
    addDays(today, dayIndex + 1 - PRICE_HISTORY_DAY_COUNT),
  );

  return dates.flatMap((date) => {
    const terms = date === today ? currentTerms : newestFirstEntries.find((entry) => entry.date <= date);
    if (!terms) return [];
    const wholesalePriceSen = tier === 'wholesale' ? terms.wholesalePriceSen : null;
    return { date, priceSen: wholesalePriceSen ?? terms.retailPriceSen };
  });
}

/** Returns the change against a week earlier, or against the first day of a shorter list: -0.07 is 7% lower. */
export function calculateWeeklyPriceChange(dailyPrices: DailyPrice[]): number {
  const latest = dailyPrices.at(-1);
  const earlier = dailyPrices.at(-1 - WEEK_DAY_COUNT) ?? dailyPrices[0];
  return latest && earlier ? (latest.priceSen - earlier.priceSen) / earlier.priceSen : 0;
}
