import type { PriceTerms } from '../catalog/productSchema';
import { isLargePriceMove } from '../staffCatalog/productEdit';

export interface PriceMove {
  /** Volume breaks follow the wholesale price, so their moves count under `wholesalePriceSen`. */
  field: 'retailPriceSen' | 'wholesalePriceSen';
  oldPriceSen: number;
  newPriceSen: number;
}

function listTierPricesSen(terms: PriceTerms): (number | null)[] {
  return [
    terms.retailPriceSen,
    terms.wholesalePriceSen,
    ...terms.volumeBreaks.map(({ priceSen }) => priceSen),
  ];
}

/** Lists the moves that staff must confirm, in tier order. */
export function listLargePriceMoves(oldTerms: PriceTerms, newTerms: PriceTerms): PriceMove[] {
  const newPricesSen = listTierPricesSen(newTerms);
  return listTierPricesSen(oldTerms).flatMap((oldPriceSen, tierIndex): PriceMove[] => {
    const newPriceSen = newPricesSen[tierIndex] ?? null;
    if (oldPriceSen === null || newPriceSen === null || !isLargePriceMove(oldPriceSen, newPriceSen))
      return [];
    return [{ field: tierIndex === 0 ? 'retailPriceSen' : 'wholesalePriceSen', oldPriceSen, newPriceSen }];
  });
}
