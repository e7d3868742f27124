import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type LocalizedText, unitSchema } from '@petik/domain';
import Papa from 'papaparse';
import { z } from 'zod';

/** Holds the CSV files, `images/<slug>-1.webp`, `images/<slug>-2.webp` and `cutouts/<cutout>.webp`. */
export const SEED_DATA_DIRECTORY = path.join(__dirname, 'data');

const nameColumnsSchema = z.object({ name_en: z.string(), name_ms: z.string(), name_zh: z.string() });

const productRowSchema = nameColumnsSchema
  .extend({
    slug: z.string(),
    category: z.string(),
    aliases: z.string(),
    unit: unitSchema,
    retail_price_sen: z.coerce.number().int().positive(),
    price_source: z.enum(['pricecatcher', 'estimate']),
    qty_step: z.coerce.number().positive(),
  })
  .transform((row) => ({
    slug: row.slug,
    categoryId: row.category,
    names: { en: row.name_en, ms: row.name_ms, zh: row.name_zh },
    aliases: row.aliases.split('|'),
    unit: row.unit,
    retailPriceSen: row.retail_price_sen,
    priceSource: row.price_source,
    qtyStep: row.qty_step,
  }));

const categoryRowSchema = nameColumnsSchema
  .extend({ id: z.string(), cutout: z.string() })
  .transform((row) => ({
    id: row.id,
    names: { en: row.name_en, ms: row.name_ms, zh: row.name_zh },
    cutout: row.cutout,
  }));

const descriptionRowSchema = z.object({ slug: z.string(), en: z.string(), ms: z.string(), zh: z.string() });

export type SeedProductRow = z.infer<typeof productRowSchema>;
export type SeedCategoryRow = z.infer<typeof categoryRowSchema>;

function readCsvRows(fileName: string): unknown[] {
  const csvText = readFileSync(path.join(SEED_DATA_DIRECTORY, fileName), 'utf8');
  return Papa.parse(csvText, { header: true, skipEmptyLines: true }).data;
}

export function readSeedProductRows(): SeedProductRow[] {
  return z.array(productRowSchema).parse(readCsvRows('products.csv'));
}

export function readSeedCategoryRows(): SeedCategoryRow[] {
  return z.array(categoryRowSchema).parse(readCsvRows('categories.csv'));
}

export function readSeedDescriptions(): Map<string, LocalizedText> {
  const rows = z.array(descriptionRowSchema).parse(readCsvRows('descriptions.csv'));
  return new Map(rows.map(({ slug, ...descriptions }) => [slug, descriptions]));
}
