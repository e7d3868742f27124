import { calculateWholesaleSavingSen, type Order } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { WholesaleSavingText } from '../cart/WholesaleSavingText';
import { Badge, Divider, Panel } from '../ui';
import { TONE_BY_PAYMENT_STATUS } from './orderAppearance';
import { OrderLineRow } from './OrderLineRow';
import { describePaymentState } from './orderTexts';
import { OrderTotals } from './OrderTotals';

export function OrderLinesPanel({ order }: { order: Order }) {
  const translation = useTranslation();

  return (
    <Panel>
      {order.lines.map((line) => (
        <OrderLineRow key={line.productId} line={line} />
      ))}
      <Divider />
      <OrderTotals
        order={order}
        totalAccessory={
          <Badge
            label={describePaymentState(order, translation)}
            tone={TONE_BY_PAYMENT_STATUS[order.paymentStatus]}
          />
        }
      />
      {order.status !== 'cancelled' && (
        <WholesaleSavingText savingSen={calculateWholesaleSavingSen(order.lines)} />
      )}
    </Panel>
  );
}
