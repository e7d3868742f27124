import type { Product } from '../catalog/productSchema';
import { getMaxOrderQty } from '../catalog/stock';
import { calculateLineTotalSen } from '../common/money';
import { multiplyQty } from '../common/quantity';
import { calculateLinePrice } from './linePrice';
import { type BuyerTerms, listPriceTiers } from './priceTiers';

const NEARBY_THRESHOLD_FACTOR = 1.3;

export interface ThresholdHint {
  qty: number;
  unitPriceSen: number;
  lineTotalSen: number;
  /** The larger quantity costs no more in total than the current one. */
  costsNoMore: boolean;
}

/** Suggests the next cheaper tier when it is in stock, and costs no more in total or is within 30% of `qty`. */
export function findThresholdHint(
  input: { product: Product; qty: number } & BuyerTerms,
): ThresholdHint | null {
  const currentPrice = calculateLinePrice(input);
  const nextTier = listPriceTiers(input).find(({ unitPriceSen }) => unitPriceSen < currentPrice.unitPriceSen);
  if (!nextTier || nextTier.minQty > getMaxOrderQty(input.product)) return null;

  const lineTotalSen = calculateLineTotalSen(nextTier.minQty, nextTier.unitPriceSen);
  const costsNoMore = lineTotalSen <= currentPrice.lineTotalSen;
  const isNearby = nextTier.minQty <= multiplyQty(input.qty, NEARBY_THRESHOLD_FACTOR);
  if (!costsNoMore && !isNearby) return null;
  return { qty: nextTier.minQty, unitPriceSen: nextTier.unitPriceSen, lineTotalSen, costsNoMore };
}

/** Returns the quantity that a first tap adds: the wholesale minimum when it applies and is in stock. */
export function getInitialQty(input: { product: Product; isApprovedBusiness: boolean }): number {
  const { wholesaleMinQty, qtyStep } = input.product;
  const canReachWholesale =
    input.isApprovedBusiness && wholesaleMinQty !== null && wholesaleMinQty <= getMaxOrderQty(input.product);
  return canReachWholesale ? wholesaleMinQty : qtyStep;
}
