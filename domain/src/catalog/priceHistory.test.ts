import { describe, expect, it } from 'vitest';
import { calculateWeeklyPriceChange, listDailyPrices } from './priceHistory';

function buildEntry(date: string, retailPriceSen: number, wholesalePriceSen: number | null = null) {
  return {
    date,
    retailPriceSen,
    wholesalePriceSen,
    wholesaleMinQty: wholesalePriceSen && 10,
    volumeBreaks: [],
  };
}

const today = '2027-01-11';

describe('listDailyPrices', () => {
  it('repeats a price until the next entry and ends on the current price', () => {
    const entries = [buildEntry('2027-01-08', 300), buildEntry('2027-01-10', 320)];

    const dailyPrices = listDailyPrices({
      entries,
      currentTerms: buildEntry(today, 350),
      tier: 'retail',
      today,
    });

    expect(dailyPrices.map(({ priceSen }) => priceSen)).toEqual([300, 300, 320, 350]);
  });

  it('carries an older entry into the first of the 30 days', () => {
    const entry = buildEntry('2026-06-01', 300);

    const dailyPrices = listDailyPrices({ entries: [entry], currentTerms: entry, tier: 'retail', today });

    expect(dailyPrices).toHaveLength(30);
    expect(dailyPrices[0]).toEqual({ date: '2026-12-13', priceSen: 300 });
  });

  it('uses retail on wholesale days that had no wholesale price', () => {
    const entries = [buildEntry('2027-01-10', 350)];

    const dailyPrices = listDailyPrices({
      entries,
      currentTerms: buildEntry(today, 350, 280),
      tier: 'wholesale',
      today,
    });

    expect(dailyPrices.map(({ priceSen }) => priceSen)).toEqual([350, 280]);
  });
});

describe('calculateWeeklyPriceChange', () => {
  it('compares the latest price with the price seven days earlier', () => {
    const entries = [
      buildEntry('2027-01-01', 900),
      buildEntry('2027-01-04', 400),
      buildEntry('2027-01-05', 700),
    ];
    const dailyPrices = listDailyPrices({
      entries,
      currentTerms: buildEntry(today, 300),
      tier: 'retail',
      today,
    });

    expect(calculateWeeklyPriceChange(dailyPrices)).toBe(-0.25);
  });
});
