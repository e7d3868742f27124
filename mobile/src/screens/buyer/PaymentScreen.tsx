import { OfflineBanner } from '../../components/app/OfflineBanner';
import { OrderLoadState } from '../../components/orders/OrderLoadState';
import { Countdown } from '../../components/payment/Countdown';
import { PaymentActions } from '../../components/payment/PaymentActions';
import { getPaymentChannels } from '../../components/payment/paymentChannels';
import { PaymentInstructions } from '../../components/payment/PaymentInstructions';
import { getPaymentResult } from '../../components/payment/paymentResult';
import { PaymentResultPanel } from '../../components/payment/PaymentResultPanel';
import { Screen } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectCatalogStatus, selectIsOffline, selectShopSettings, useAppSelector } from '../../store';
import { createOrderQuery } from '../../store/orderQueries';

const COUNTDOWN_INTERVAL_MS = 1000;

export function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const nowMs = useServerNow(COUNTDOWN_INTERVAL_MS);
  const settings = useAppSelector(selectShopSettings);
  const areSettingsLoading = useAppSelector(selectCatalogStatus) === 'loading';
  const isOffline = useAppSelector(selectIsOffline);
  const { status, data: order, retry } = useLiveDocument(createOrderQuery(route.params.orderId));
  const frame = { title: t('checkout.pay.title'), onBack: navigation.goBack, banner: <OfflineBanner /> };

  if (!order || areSettingsLoading) {
    return (
      <Screen {...frame}>
        <OrderLoadState status={order ? 'loading' : status} retry={retry} />
      </Screen>
    );
  }

  const result = getPaymentResult({ order, nowMs, isOffline });
  const channels = getPaymentChannels(order, settings);

  return (
    <Screen
      {...frame}
      actions={
        result === null &&
        order.paymentDueAt !== null && <Countdown remainingMs={order.paymentDueAt - nowMs} />
      }
      footer={<PaymentActions order={order} result={result} paymentPageUrl={channels.paymentPageUrl} />}
    >
      {result === null ? (
        <PaymentInstructions order={order} channels={channels} />
      ) : (
        <PaymentResultPanel order={order} result={result} />
      )}
    </Screen>
  );
}
