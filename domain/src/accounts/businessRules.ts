import type { PriceTerms } from '../catalog/productSchema';
import type { BusinessStatus } from '../users/businessSchemas';

export type BusinessDecision = 'approve' | 'reject' | 'withdraw';

/** The decisions open to staff in each status. Drives both the server check and the buttons. */
export const BUSINESS_DECISIONS_BY_STATUS: Record<BusinessStatus, BusinessDecision[]> = {
  pending: ['approve', 'reject'],
  approved: ['withdraw'],
  rejected: ['approve'],
};

export const BUSINESS_STATUS_BY_DECISION: Record<BusinessDecision, BusinessStatus> = {
  approve: 'approved',
  reject: 'rejected',
  withdraw: 'rejected',
};

export type ContractPriceIssue = 'noWholesaleTerms' | 'aboveWholesalePrice';

/** Returns why `priceSen` would never be charged. Refuses a new contract price and flags a stored one. */
export function findContractPriceIssue(product: PriceTerms, priceSen: number): ContractPriceIssue | null {
  if (product.wholesalePriceSen === null) return 'noWholesaleTerms';
  return priceSen > product.wholesalePriceSen ? 'aboveWholesalePrice' : null;
}
