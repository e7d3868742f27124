import { addDays, type PriceHistoryEntry, type Product, shiftVolumeBreaks } from '@petik/domain';

import { roundToTenSen } from './seedProducts';

const HISTORY_DAY_COUNT = 30;

/** Returns one entry a day, drifting within about 12% of today's terms and ending on them. */
export function buildSeedPriceHistory(product: Product, today: string): PriceHistoryEntry[] {
  const phase = product.retailPriceSen + product.id.length;
  const calculateDrift = (daysAgo: number) =>
    0.045 * Math.sin(phase + daysAgo / 5) + 0.015 * Math.sin(phase + daysAgo / 1.6);

  return Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => {
    const factor = 1 + calculateDrift(daysAgo) - calculateDrift(0);
    const wholesalePriceSen = product.wholesalePriceSen && roundToTenSen(product.wholesalePriceSen * factor);
    return {
      date: addDays(today, -daysAgo),
      retailPriceSen: roundToTenSen(product.retailPriceSen * factor),
      wholesalePriceSen,
      wholesaleMinQty: product.wholesaleMinQty,
      volumeBreaks: wholesalePriceSen === null ? [] : shiftVolumeBreaks(product, wholesalePriceSen),
    };
  });
}
