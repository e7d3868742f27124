import type { PriceTerms } from '../catalog/productSchema';
import { findReachedTier, listPriceTiers, type PriceTier } from '../pricing/priceTiers';
import { isLargePriceMove } from './productEdit';

export interface TierMove {
  tier: PriceTier;
  oldPriceSen: number;
}

/**
 * Compares each new tier with what its `minQty` cost before, so that a typo in an added tier is caught too.
 * For a new product `oldTerms` is null, and its wholesale tiers are compared with its retail price.
 */
export function listLargeTierMoves(oldTerms: PriceTerms | null, newTerms: PriceTerms): TierMove[] {
  const comparedTerms = oldTerms ?? { ...newTerms, wholesalePriceSen: null };
  return listPriceTiers({ product: newTerms, isApprovedBusiness: true })
    .map((tier) => {
      const oldTier = findReachedTier({ product: comparedTerms, qty: tier.minQty, isApprovedBusiness: true });
      return { tier, oldPriceSen: oldTier.unitPriceSen };
    })
    .filter(({ tier, oldPriceSen }) => isLargePriceMove(oldPriceSen, tier.unitPriceSen));
}
