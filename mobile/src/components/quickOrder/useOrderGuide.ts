import { buildOrderGuide, ORDER_GUIDE_ORDER_COUNT } from '@petik/domain';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { selectFavoriteProductIds, selectProductsById, selectUserId, useAppSelector } from '../../store';
import { createBuyerOrdersQuery } from '../../store/orderQueries';

export function useOrderGuide() {
  const userId = useAppSelector(selectUserId);
  const favoriteProductIds = useAppSelector(selectFavoriteProductIds);
  const productById = useAppSelector(selectProductsById);
  const {
    status,
    data: orders,
    retry,
  } = useLiveCollection({
    ...createBuyerOrdersQuery(userId),
    limit: ORDER_GUIDE_ORDER_COUNT,
  });

  return {
    status,
    retry,
    entries: orders ? buildOrderGuide({ orders, favoriteProductIds, productById }) : [],
  };
}
