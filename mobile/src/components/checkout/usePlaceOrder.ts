import type { PlaceOrderRequest } from '@petik/domain';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectPendingOrderRequest, sendOrderRequest } from '../../store/orderRequest';
import { playImpactHaptic, showToast } from '../ui';
import type { CheckoutRejection } from './checkoutValues';

/** Sends a request and takes the buyer to the next step for each result. */
export function usePlaceOrder() {
  const { t, formatFailure } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  const pendingRequest = useAppSelector(selectPendingOrderRequest);
  const [rejection, setRejection] = useState<CheckoutRejection | null>(null);
  const [isRetry, setIsRetry] = useState(false);

  function openPlacedOrder(orderId: string, { paymentMethod }: PlaceOrderRequest) {
    playImpactHaptic();
    // Going back from the order then shows the buyer's orders, not the emptied cart.
    openTab('Orders');
    navigation.navigate('OrderDetail', { orderId });
    if (paymentMethod !== 'cod') navigation.navigate('Payment', { orderId });
  }

  function announcePlacedOrder(orderId: string) {
    showToast({
      tone: 'success',
      message: t('checkout.pending.placed'),
      action: { label: t('orders.view'), onPress: () => navigation.navigate('OrderDetail', { orderId }) },
    });
  }

  const { submit, isSubmitting } = useMutation(
    (request: PlaceOrderRequest) => {
      setIsRetry(pendingRequest !== null);
      setRejection(null);
      return dispatch(sendOrderRequest(request));
    },
    (result) => {
      // The buyer can leave Checkout while the request is in flight.
      const hasLeft = !navigation.isFocused();
      if (result.kind === 'unconfirmed') {
        const message = hasLeft ? t('checkout.pending.title') : formatFailure({ kind: result.cause });
        showToast({ tone: 'error', message });
      } else if (result.kind === 'ok') {
        if (hasLeft) announcePlacedOrder(result.orderId);
        else openPlacedOrder(result.orderId, result.request);
      } else if (hasLeft) showToast({ tone: 'error', message: t('checkout.pending.notPlaced') });
      else if (result.changedLines.length > 0) openTab('Cart');
      else setRejection(result);
    },
  );

  const isFirstAttemptInFlight = isSubmitting && !isRetry;
  return {
    submit,
    isSubmitting,
    rejection,
    unconfirmedRequest: isFirstAttemptInFlight ? null : pendingRequest,
  };
}

export type OrderPlacement = ReturnType<typeof usePlaceOrder>;
