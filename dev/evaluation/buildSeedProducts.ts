import type { Product } from '@petik/domain';

import { buildProduct } from '@petik/domain/testing';
import { generateAliases } from '../../functions/src/search/generateAliases';
import { readSeedProductRows } from '../seed/readSeedProducts';

/** Returns the 60 sample products with their generated aliases. Each product's `id` is its slug. */
export function buildSeedProducts(): Promise<Product[]> {
  return Promise.all(
    readSeedProductRows().map(async ({ slug, categoryId, names, aliases, unit, qtyStep, retailPriceSen }) =>
      buildProduct({
        id: slug,
        categoryId,
        names,
        aliases,
        generatedAliases: await generateAliases({ names, aliases }),
        unit,
        qtyStep,
        retailPriceSen,
      }),
    ),
  );
}
