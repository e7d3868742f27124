import { useState } from 'react';

import { selectUserId, useAppSelector } from '../store';
import { createBuyerOrdersQuery } from '../store/orderQueries';
import { useLiveCollection } from './useLiveQuery';

/** `isLoading` ends at the first answer or failure, and stays false when the connection returns. */
export function useLastOrder() {
  const userId = useAppSelector(selectUserId);
  const { status, data: orders } = useLiveCollection({ ...createBuyerOrdersQuery(userId), limit: 1 });
  const [isLoading, setIsLoading] = useState(true);
  if (isLoading && status !== 'loading') setIsLoading(false);

  return { lastOrder: orders?.[0], isLoading };
}
