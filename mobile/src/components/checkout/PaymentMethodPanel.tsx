import { getMalaysiaDate, MINUTE_MS, PAYMENT_TIMEOUT_MS, type PaymentOption } from '@petik/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';

import { useTranslation } from '../../i18n';
import { Column, OptionRow, Panel, SectionHeading, Text } from '../ui';
import type { CheckoutForm } from './useCheckoutForm';

export const ICON_BY_METHOD = { ewallet: Wallet, bank_transfer: Landmark, cod: Banknote };

export function PaymentMethodPanel({ form }: { form: CheckoutForm }) {
  const { t, formatRelativeDate, formatTimeOfDay } = useTranslation();
  const { paymentOptions, values, slotContext } = form;
  // Cash on delivery depends on the address, so without one an empty list proves nothing.
  if (paymentOptions.length === 0 && values.acceptedDeliveryFeeSen === null) return null;

  function describeOption({ method, nextAvailableAt }: PaymentOption): string {
    if (nextAvailableAt !== null) {
      return t('checkout.payment.availableFrom', {
        date: formatRelativeDate(getMalaysiaDate(nextAvailableAt), slotContext.nowMs).toLowerCase(),
        time: formatTimeOfDay(nextAvailableAt),
      });
    }
    return method === 'bank_transfer'
      ? t('checkout.payment.hint.bank_transfer', { minuteCount: PAYMENT_TIMEOUT_MS / MINUTE_MS })
      : t(`checkout.payment.hint.${method}`);
  }

  return (
    <Panel gap="sm">
      <SectionHeading title={t('checkout.payment.title')} />
      {paymentOptions.length === 0 ? (
        <Text color="textSecondary">{t('checkout.payment.none')}</Text>
      ) : (
        <Column gap="sm" role="radiogroup" aria-label={t('checkout.payment.title')}>
          {paymentOptions.map((option) => (
            <OptionRow
              key={option.method}
              icon={ICON_BY_METHOD[option.method]}
              title={t(`common.paymentMethod.${option.method}`)}
              subtitle={describeOption(option)}
              isSelected={option.method === values.paymentMethod}
              isDisabled={option.nextAvailableAt !== null}
              onPress={() => form.setPaymentMethod(option.method)}
            />
          ))}
        </Column>
      )}
    </Panel>
  );
}
