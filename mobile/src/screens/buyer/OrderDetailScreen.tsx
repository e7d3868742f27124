import Share from 'lucide-react-native/icons/share';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { OrderActions } from '../../components/orders/OrderActions';
import { OrderDeliveryPanel } from '../../components/orders/OrderDeliveryPanel';
import { OrderLinesPanel } from '../../components/orders/OrderLinesPanel';
import { OrderLoadState } from '../../components/orders/OrderLoadState';
import { OrderStatusPanel } from '../../components/orders/OrderStatusPanel';
import { formatOrderAsText } from '../../components/orders/orderTexts';
import { useDeviceAction } from '../../components/orders/useDeviceAction';
import { IconButton, Screen } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectShopSettings, useAppSelector } from '../../store';
import { createOrderQuery } from '../../store/orderQueries';

export function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>) {
  const translation = useTranslation();
  const { t } = translation;
  const { shareText } = useServices();
  const runDeviceAction = useDeviceAction();
  const { shopName } = useAppSelector(selectShopSettings);
  const { status, data: order, retry } = useLiveDocument(createOrderQuery(route.params.orderId));

  if (!order) {
    return (
      <Screen title={t('orders.detailTitle')} onBack={navigation.goBack} banner={<OfflineBanner />}>
        <OrderLoadState status={status} retry={retry} />
      </Screen>
    );
  }

  const shareOrder = () => runDeviceAction(() => shareText(formatOrderAsText(order, shopName, translation)));

  return (
    // A tapped push can replace the order, and an open confirmation must not pass to the new one.
    <Screen
      key={order.id}
      title={order.reference}
      onBack={navigation.goBack}
      actions={<IconButton icon={Share} label={t('orders.share')} onPress={shareOrder} />}
      banner={<OfflineBanner />}
      footer={<OrderActions order={order} />}
    >
      <OrderStatusPanel order={order} />
      <OrderLinesPanel order={order} />
      <OrderDeliveryPanel order={order} />
    </Screen>
  );
}
