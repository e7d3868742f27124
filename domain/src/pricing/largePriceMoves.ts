import type { PriceTerms } from '../catalog/productSchema';
import { findReachedTier, listPriceTiers, type PriceTier } from './priceTiers';

export interface PriceMove {
  /** The tier with its new price. */
  tier: PriceTier;
  oldPriceSen: number;
}

/**
 * Lists the prices that move by more than 50%, which staff must confirm. Each new tier is compared with what its
 * `minQty` cost before, so that a typo in an added tier is caught too. For a new product `oldTerms` is null, and
 * its wholesale tiers are compared with its retail price.
 */
export function listLargePriceMoves(oldTerms: PriceTerms | null, newTerms: PriceTerms): PriceMove[] {
  const comparedTerms = oldTerms ?? { ...newTerms, wholesalePriceSen: null };
  return listPriceTiers({ product: newTerms, isApprovedBusiness: true })
    .map((tier) => {
      const oldTier = findReachedTier({ product: comparedTerms, qty: tier.minQty, isApprovedBusiness: true });
      return { tier, oldPriceSen: oldTier.unitPriceSen };
    })
    .filter(({ tier, oldPriceSen }) => Math.abs(tier.unitPriceSen - oldPriceSen) * 2 > oldPriceSen);
}
