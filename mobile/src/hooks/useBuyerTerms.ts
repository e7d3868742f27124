import type { BuyerTerms } from '@petik/domain';

import { selectContractPriceSen, selectIsApprovedBusiness, useAppSelector } from '../store';

/** Returns what the domain's pricing functions need to know about the signed-in buyer for one product. */
export function useBuyerTerms(productId: string): BuyerTerms {
  const isApprovedBusiness = useAppSelector(selectIsApprovedBusiness);
  const contractPriceSen = useAppSelector((state) => selectContractPriceSen(state, productId));
  return { isApprovedBusiness, contractPriceSen };
}
