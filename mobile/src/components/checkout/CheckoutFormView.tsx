import type { Order } from '@petik/domain';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import { useAddressChooser } from '../catalog/useAddressChooser';
import { Button, Column, Screen } from '../ui';
import { AddressPanel } from './AddressPanel';
import { CheckoutSummary } from './CheckoutSummary';
import { buildOrderDraft, calculateAcceptedTotals, findRemainingProblem } from './checkoutValues';
import { DeliveryPanel } from './DeliveryPanel';
import { PaymentMethodPanel } from './PaymentMethodPanel';
import { ProblemBanner } from './ProblemBanner';
import { RequestLinesPanel } from './RequestLinesPanel';
import { useCheckoutForm } from './useCheckoutForm';
import type { OrderPlacement } from './usePlaceOrder';

type Props = { lastOrder: Order | undefined; placement: OrderPlacement };

export function CheckoutFormView({ lastOrder, placement }: Props) {
  const { t, formatMoney } = useTranslation();
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const form = useCheckoutForm(lastOrder);
  const { chooseAddress, addressSheet } = useAddressChooser();

  const { lines, address, acceptedDeliveryFeeSen } = form.values;
  const { totalSen } = calculateAcceptedTotals(lines, acceptedDeliveryFeeSen ?? 0);
  const problem =
    form.problem ?? (placement.rejection && findRemainingProblem(placement.rejection, form.values));
  const draft = form.problem ? null : buildOrderDraft(form.values);

  return (
    <Screen
      title={t('checkout.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {problem && <ProblemBanner problem={problem} form={form} onChangeAddress={chooseAddress} />}
          <CheckoutSummary values={form.values} />
          <Button
            label={t('checkout.placeOrder')}
            amount={formatMoney(totalSen)}
            isLoading={placement.isSubmitting}
            isDisabled={!draft}
            onPress={() => draft && void placement.submit({ ...draft, requestId: createId() })}
          />
        </>
      }
    >
      <Column gap="sm" style={placement.isSubmitting && styles.locked}>
        <AddressPanel address={address} onChange={chooseAddress} />
        <DeliveryPanel form={form} />
        <PaymentMethodPanel form={form} />
        <RequestLinesPanel lines={lines} />
      </Column>
      {addressSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
