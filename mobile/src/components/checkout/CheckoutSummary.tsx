import { useTranslation } from '../../i18n';
import { Row, Text } from '../ui';
import { calculateAcceptedTotals, type CheckoutValues } from './checkoutValues';

/** Sits above Place order. It names the payment method, which a small phone shows only after scrolling. */
export function CheckoutSummary({ values }: { values: CheckoutValues }) {
  const { t, formatFee, formatMoney } = useTranslation();
  const { lines, acceptedDeliveryFeeSen: feeSen, paymentMethod } = values;
  const { subtotalSen } = calculateAcceptedTotals(lines, 0);

  const amounts = [`${t('common.itemCount', { count: lines.length })} ${formatMoney(subtotalSen)}`];
  if (feeSen !== null) amounts.push(`${t('common.deliveryFee')} ${formatFee(feeSen)}`);

  return (
    <Row accessible isWrapping gap="xxs" justify="space-between">
      <Text variant="caption" color="textSecondary">
        {amounts.join(' · ')}
      </Text>
      {paymentMethod && <Text variant="captionBold">{t(`common.paymentMethod.${paymentMethod}`)}</Text>}
    </Row>
  );
}
