import { MAX_ORDER_LINE_COUNT } from '@petik/domain';

import { showToast } from '../components/ui';
import { useTranslation } from '../i18n';
import { setCartQty, useAppDispatch } from '../store';

/** Returns a function that sets a line's quantity, tells the buyer when it cannot, and returns whether it did. */
export function useSetCartQty() {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();

  return (productId: string, qty: number): boolean => {
    const outcome = dispatch(setCartQty(productId, qty));
    if (outcome === 'cartFull')
      showToast({ message: t('cart.full', { limit: MAX_ORDER_LINE_COUNT }), tone: 'error' });
    if (outcome === 'unavailable') showToast({ message: t('common.failure.notFound'), tone: 'error' });
    return outcome === 'ok';
  };
}
