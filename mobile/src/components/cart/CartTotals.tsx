import type { CartSummary } from '@petik/domain';

import { useTranslation } from '../../i18n';
import {
  selectCartTotalSen,
  selectChosenAddress,
  selectChosenServiceArea,
  useAppSelector,
} from '../../store';
import { useAddressChooser } from '../catalog/useAddressChooser';
import { AmountRow, Banner, Divider, Panel } from '../ui';
import { WholesaleSavingText } from './WholesaleSavingText';

function DeliveryFeeRow({ onChangeAddress }: { onChangeAddress: () => void }) {
  const { t, formatFee } = useTranslation();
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
        title={t('catalog.address.notServed')}
        message={`${address.label} · ${address.postcode}`}
        action={{ label: t('checkout.address.change'), onPress: onChangeAddress }}
      />
    );
  }
  return (
    <AmountRow
      label={t('cart.totals.deliveryTo', { postcode: address.postcode })}
      amount={formatFee(serviceArea.deliveryFeeSen)}
    />
  );
}

export function CartTotals({ summary }: { summary: CartSummary }) {
  const { t, formatMoney } = useTranslation();
  const totalSen = useAppSelector(selectCartTotalSen);
  const { chooseAddress, addressSheet } = useAddressChooser();

  return (
    <Panel gap="sm">
      <AmountRow label={t('common.subtotal')} amount={formatMoney(summary.subtotalSen)} />
      <DeliveryFeeRow onChangeAddress={chooseAddress} />
      <Divider />
      <AmountRow isTotal label={t('common.total')} amount={formatMoney(totalSen)} />
      <WholesaleSavingText savingSen={summary.savingSen} />
      {addressSheet}
    </Panel>
  );
}
