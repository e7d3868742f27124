import type { PriceTerms } from '../catalog/productSchema';

/** One step of a product's price ladder: `unitPriceSen` applies to a whole line of at least `minQty`. */
export interface PriceTier {
  kind: 'retail' | 'wholesale' | 'volume' | 'contract';
  minQty: number;
  unitPriceSen: number;
}

export interface BuyerTerms {
  isApprovedBusiness: boolean;
  contractPriceSen?: number;
}

function getRetailTier(product: PriceTerms): PriceTier {
  return { kind: 'retail', minQty: 0, unitPriceSen: product.retailPriceSen };
}

/** Lists the tiers open to a buyer by rising `minQty`, without volume breaks that a contract price beats. */
export function listPriceTiers(input: { product: PriceTerms } & BuyerTerms): PriceTier[] {
  const { product, isApprovedBusiness, contractPriceSen } = input;
  const { wholesalePriceSen, wholesaleMinQty } = product;
  if (!isApprovedBusiness || wholesalePriceSen === null || wholesaleMinQty === null) {
    return [getRetailTier(product)];
  }

  const firstWholesaleTier: PriceTier =
    contractPriceSen !== undefined && contractPriceSen <= wholesalePriceSen
      ? { kind: 'contract', minQty: wholesaleMinQty, unitPriceSen: contractPriceSen }
      : { kind: 'wholesale', minQty: wholesaleMinQty, unitPriceSen: wholesalePriceSen };
  const volumeTiers = product.volumeBreaks
    .filter(({ priceSen }) => priceSen < firstWholesaleTier.unitPriceSen)
    .map(({ minQty, priceSen }): PriceTier => ({ kind: 'volume', minQty, unitPriceSen: priceSen }));
  return [getRetailTier(product), firstWholesaleTier, ...volumeTiers];
}

export function findReachedTier(input: { product: PriceTerms; qty: number } & BuyerTerms): PriceTier {
  const reachedTiers = listPriceTiers(input).filter(({ minQty }) => minQty <= input.qty);
  return reachedTiers.at(-1) ?? getRetailTier(input.product);
}
