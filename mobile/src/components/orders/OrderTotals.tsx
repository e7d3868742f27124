import type { Order } from '@petik/domain';
import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import { AmountRow, Column } from '../ui';

/** `totalAccessory` goes beside the word Total, such as a payment badge. */
export function OrderTotals({ order, totalAccessory }: { order: Order; totalAccessory?: ReactNode }) {
  const { t, formatFee, formatMoney } = useTranslation();

  return (
    <Column gap="sm">
      <AmountRow label={t('common.subtotal')} amount={formatMoney(order.subtotalSen)} />
      <AmountRow label={t('common.deliveryFee')} amount={formatFee(order.deliveryFeeSen)} />
      <AmountRow
        isTotal
        label={t('common.total')}
        amount={formatMoney(order.totalSen)}
        accessory={totalAccessory}
      />
    </Column>
  );
}
