import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../components/ui';
import { useTranslation } from '../i18n';
import { useAppNavigation } from '../navigation/hooks';
import { useServices } from '../services/ServicesContext';
import { selectIsOffline, useAppDispatch, useAppSelector } from '../store';
import { lookUpPendingOrder, selectPendingOrderRequest } from '../store/orderRequest';

/** While the calling screen is focused, tells the buyer what became of an order whose response was lost. */
export function usePendingOrderLookup() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const canLookUp = useAppSelector(
    (state) => selectPendingOrderRequest(state) !== null && !selectIsOffline(state),
  );

  const announceOutcome = useEffectEvent(async () => {
    const outcome = await dispatch(lookUpPendingOrder());
    if (outcome?.kind === 'notPlaced') showToast({ message: t('checkout.pending.notPlaced') });
    if (outcome?.kind === 'placed') {
      const { orderId } = outcome;
      showToast({
        tone: 'success',
        message: t('checkout.pending.placed'),
        action: { label: t('orders.view'), onPress: () => navigation.navigate('OrderDetail', { orderId }) },
      });
    }
  });

  useEffect(() => {
    if (isFocused && canLookUp) announceOutcome().catch(crashReporter.record);
  }, [isFocused, canLookUp, crashReporter]);
}
