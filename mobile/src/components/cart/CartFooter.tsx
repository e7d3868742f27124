import type { CartSummary } from '@petik/domain';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import {
  acceptCartPrices,
  checkoutStarted,
  selectCartTotalSen,
  selectCatalogStatus,
  selectIsOffline,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { Button, Text } from '../ui';
import { CartReviewSheet } from './CartReviewSheet';

export function CartFooter({ summary }: { summary: CartSummary }) {
  const { t, formatMoney } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const totalSen = useAppSelector(selectCartTotalSen);
  const isOffline = useAppSelector(selectIsOffline);
  const isCatalogReady = useAppSelector(selectCatalogStatus) === 'ready';
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const needsReview = summary.blockedLines.length > 0 || summary.priceChangedLines.length > 0;

  function startCheckout() {
    setIsReviewOpen(false);
    dispatch(acceptCartPrices(summary.priceChangedLines));
    dispatch(checkoutStarted());
    navigation.navigate('Checkout');
  }

  return (
    <>
      {isOffline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('cart.checkoutOffline')}
        </Text>
      )}
      <Button
        label={t('cart.checkout')}
        amount={formatMoney(totalSen)}
        isDisabled={isOffline || !isCatalogReady}
        onPress={needsReview ? () => setIsReviewOpen(true) : startCheckout}
      />
      <CartReviewSheet
        summary={summary}
        isOpen={isReviewOpen}
        onClose={() => setIsReviewOpen(false)}
        onContinue={startCheckout}
      />
    </>
  );
}
