import type { CartSummary } from '@petik/domain';

import { useTranslation } from '../../i18n';
import {
  selectCartTotalSen,
  selectChosenAddress,
  selectChosenServiceArea,
  useAppSelector,
} from '../../store';
import { AmountRow, Banner, Divider, Panel, Text } from '../ui';

function DeliveryFeeRow() {
  const { t, formatMoney } = useTranslation();
  const address = useAppSelector(selectChosenAddress);
  const serviceArea = useAppSelector(selectChosenServiceArea);

  if (!address || serviceArea === undefined) {
    return (
      <AmountRow
        label={t('common.deliveryFee')}
        amount={t('cart.totals.deliveryUnknown')}
        color="textSecondary"
      />
    );
  }
  if (serviceArea === null) {
    return (
      <Banner
        tone="warning"
        title={t('cart.totals.notServed')}
        message={`${address.label} · ${address.postcode}`}
      />
    );
  }
  return (
    <AmountRow
      label={t('cart.totals.deliveryTo', { postcode: address.postcode })}
      amount={serviceArea.deliveryFeeSen === 0 ? t('common.free') : formatMoney(serviceArea.deliveryFeeSen)}
    />
  );
}

export function CartTotals({ summary }: { summary: CartSummary }) {
  const { t, formatMoney } = useTranslation();
  const totalSen = useAppSelector(selectCartTotalSen);

  return (
    <Panel gap="sm">
      <AmountRow label={t('common.subtotal')} amount={formatMoney(summary.subtotalSen)} />
      <DeliveryFeeRow />
      <Divider />
      <AmountRow isTotal label={t('common.total')} amount={formatMoney(totalSen)} />
      {summary.savingSen > 0 && (
        <Text variant="captionBold" color="accentText">
          {t('cart.totals.saving', { amount: formatMoney(summary.savingSen) })}
        </Text>
      )}
    </Panel>
  );
}
