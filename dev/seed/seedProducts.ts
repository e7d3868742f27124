import {
  deriveSupplierFields,
  getMalaysiaDate,
  getMalaysiaTimeMs,
  type PriceTerms,
  type Product,
  type Unit,
} from '@petik/domain';

import { generateAliases } from '../../functions/src/search/generateAliases';
import { readSeedDescriptions, readSeedProductRows, type SeedProductRow } from './readSeedProducts';
import { getSeedSupplier } from './seedSuppliers';

const RETAIL_ONLY_SLUGS = ['mint', 'laksa-leaves', 'beetroot', 'snow-pea'];
const VOLUME_BREAK_SLUGS = [
  'tomato',
  'choy-sum',
  'round-cabbage',
  'cucumber',
  'red-onion',
  'potato',
  'carrot',
];
const RESTOCKED_SLUGS = ['choy-sum', 'tomato', 'long-brinjal', 'sweet-corn', 'kangkung', 'red-chilli'];
const SCARCE_STOCK_QTY_BY_SLUG: Record<string, number> = {
  'red-capsicum': 0,
  leek: 0,
  'purple-cabbage': 4,
  'red-amaranth': 6,
  'snow-pea': 5,
};
const WHOLESALE_MIN_QTY_BY_UNIT: Record<Unit, number> = { kg: 10, g500: 6, bunch: 10, piece: 20, box: 10 };
const WHOLESALE_RATIOS = [0.79, 0.76, 0.83, 0.8, 0.85, 0.78, 0.75];
const PREMIUM_PRICE_SEN = 800;

export function roundToTenSen(amountSen: number): number {
  return Math.round(amountSen / 10) * 10;
}

function buildPriceTerms({ slug, unit, retailPriceSen }: SeedProductRow, rowIndex: number): PriceTerms {
  if (RETAIL_ONLY_SLUGS.includes(slug)) {
    return { retailPriceSen, wholesalePriceSen: null, wholesaleMinQty: null, volumeBreaks: [] };
  }
  const wholesaleRatio = WHOLESALE_RATIOS[rowIndex % WHOLESALE_RATIOS.length] ?? 1;
  const wholesalePriceSen = roundToTenSen(retailPriceSen * wholesaleRatio);
  const wholesaleMinQty = retailPriceSen >= PREMIUM_PRICE_SEN ? 5 : WHOLESALE_MIN_QTY_BY_UNIT[unit];
  const volumeBreaks = VOLUME_BREAK_SLUGS.includes(slug)
    ? [{ minQty: 30, priceSen: roundToTenSen(wholesalePriceSen * 0.92) }]
    : [];
  return { retailPriceSen, wholesalePriceSen, wholesaleMinQty, volumeBreaks };
}

/** Returns the 60 sample products, without pictures. A product's ID is its slug. */
export function buildSeedProducts(nowMs = Date.now()): Promise<Product[]> {
  const descriptionsBySlug = readSeedDescriptions();
  const restockedAt = Math.min(nowMs, getMalaysiaTimeMs(getMalaysiaDate(nowMs), '05:12'));

  return Promise.all(
    readSeedProductRows().map(async (row, rowIndex): Promise<Product> => {
      const supplier = getSeedSupplier(row.categoryId);
      return {
        id: row.slug,
        categoryId: row.categoryId,
        supplierId: supplier.id,
        names: row.names,
        descriptions: descriptionsBySlug.get(row.slug) ?? {},
        aliases: row.aliases,
        generatedAliases: await generateAliases(row),
        unit: row.unit,
        ...buildPriceTerms(row, rowIndex),
        qtyStep: row.qtyStep,
        stockQty: SCARCE_STOCK_QTY_BY_SLUG[row.slug] ?? 120 + ((rowIndex * 37) % 130),
        reservedQty: 0,
        lowStockQty: null,
        imageUrls: [],
        active: true,
        ...deriveSupplierFields({ active: true }, supplier),
        hasOrders: false,
        restockedAt: RESTOCKED_SLUGS.includes(row.slug) ? restockedAt : null,
        updatedAt: nowMs,
      };
    }),
  );
}
