import type { CartAddition, Order } from '@petik/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import { addToCart, selectCatalogStatus, useAppDispatch, useAppSelector } from '../../store';
import { Button, showToast } from '../ui';
import type { ButtonProps } from '../ui/Button';
import { ReorderSheet } from './ReorderSheet';

type Props = { order: Order } & Pick<ButtonProps, 'label' | 'isFlexible' | 'variant'>;

/** Adds the order's lines to the cart at today's prices, and opens the cart unless something was left out. */
export function ReorderButton({ order, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  // Without the catalog, every product would look unavailable.
  const isCatalogReady = useAppSelector(selectCatalogStatus) === 'ready';
  const [shownAdditions, setShownAdditions] = useState<CartAddition[] | null>(null);

  function reorder() {
    const isRepeatedTap = shownAdditions !== null || !navigation.isFocused();
    if (isRepeatedTap) return;

    const additions = dispatch(addToCart(order.lines));
    if (additions.some(({ outcome }) => outcome !== 'added')) return setShownAdditions(additions);
    showToast({ tone: 'success', message: t('orders.reorder.added', { count: additions.length }) });
    openTab('Cart');
  }

  function viewCart() {
    setShownAdditions(null);
    openTab('Cart');
  }

  return (
    <>
      <Button {...buttonProps} icon={RotateCcw} isDisabled={!isCatalogReady} onPress={reorder} />
      <ReorderSheet
        order={order}
        additions={shownAdditions ?? []}
        isOpen={shownAdditions !== null}
        onClose={() => setShownAdditions(null)}
        onViewCart={viewCart}
      />
    </>
  );
}
