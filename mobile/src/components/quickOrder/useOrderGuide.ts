import { buildOrderGuide, ORDER_GUIDE_ORDER_COUNT, orderSchema } from '@petik/domain';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { selectFavoriteProductIds, selectProductsById, selectUserId, useAppSelector } from '../../store';

export function useOrderGuide() {
  const userId = useAppSelector(selectUserId);
  const favoriteProductIds = useAppSelector(selectFavoriteProductIds);
  const productById = useAppSelector(selectProductsById);
  const {
    status,
    data: orders,
    retry,
  } = useLiveCollection({
    path: 'orders',
    schema: orderSchema,
    filters: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
    limit: ORDER_GUIDE_ORDER_COUNT,
  });

  return {
    status,
    retry,
    entries: orders ? buildOrderGuide({ orders, favoriteProductIds, productById }) : [],
  };
}
