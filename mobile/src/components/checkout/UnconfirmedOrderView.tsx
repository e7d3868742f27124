import type { PlaceOrderRequest } from '@petik/domain';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useTranslation } from '../../i18n';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import { selectIsOffline, useAppSelector } from '../../store';
import { OfflineBanner } from '../app/OfflineBanner';
import { formatAddress, formatSlot } from '../orders/orderTexts';
import { Button, Column, IconCircle, ListRow, Panel, Screen, Text } from '../ui';
import { calculateAcceptedTotals } from './checkoutValues';
import { ICON_BY_METHOD } from './PaymentMethodPanel';
import { RequestLinesPanel } from './RequestLinesPanel';

type Props = { request: PlaceOrderRequest; isSubmitting: boolean; onRetry(): void };

/** Replaces the form while a request has no answer: only that same request can be sent. */
export function UnconfirmedOrderView({ request, isSubmitting, onRetry }: Props) {
  const translation = useTranslation();
  const { t, formatMoney } = translation;
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const isOffline = useAppSelector(selectIsOffline);
  const { totalSen } = calculateAcceptedTotals(request.lines, request.acceptedDeliveryFeeSen);

  return (
    <Screen
      title={t('checkout.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={
        <Button
          label={t('checkout.pending.retry')}
          amount={formatMoney(totalSen)}
          isLoading={isSubmitting}
          isDisabled={isOffline}
          onPress={onRetry}
        />
      }
    >
      <Panel align="center">
        <IconCircle isLarge icon={CloudAlert} tone="warning" />
        <Column accessible role="alert" gap="xs">
          <Text variant="section" align="center">
            {t('checkout.pending.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('checkout.pending.message')}
          </Text>
        </Column>
        <Button
          variant="tonal"
          size="small"
          label={t('checkout.problem.viewOrders')}
          onPress={() => openTab('Orders')}
        />
      </Panel>
      <Panel>
        <ListRow icon={MapPin} title={request.address.label} subtitle={formatAddress(request.address)} />
        <ListRow icon={Clock} title={formatSlot(request, translation)} />
        <ListRow
          icon={ICON_BY_METHOD[request.paymentMethod]}
          title={t(`common.paymentMethod.${request.paymentMethod}`)}
        />
      </Panel>
      <RequestLinesPanel lines={request.lines} />
    </Screen>
  );
}
