import { planCartAddition, type Product } from '@petik/domain';

import { getBuyerTerms, selectCartLines, useAppSelector } from '../../store';

export function useCartAdditionPlan<Request extends { product: Product; qty: number }>(requests: Request[]) {
  const cartLines = useAppSelector(selectCartLines);
  const buyerState = useAppSelector((state) => state.buyer);

  return planCartAddition({
    requests,
    cartLines,
    getBuyerTerms: (productId) => getBuyerTerms(buyerState, productId),
  });
}
