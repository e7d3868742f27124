import type { Order } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { Sheet } from '../ui';
import { CancelForm } from './CancelForm';
import { CashForm } from './CashForm';
import { getBuyerName } from './orderTexts';
import { PaymentForm } from './PaymentForm';
import { RefundForm } from './RefundForm';

const TASKS = {
  recordPayment: { Form: PaymentForm, titleKey: 'staffOrders.payment.record' },
  recordRefund: { Form: RefundForm, titleKey: 'staffOrders.refund.record' },
  collectCash: { Form: CashForm, titleKey: 'staffOrders.cash.title' },
  cancel: { Form: CancelForm, titleKey: 'staffOrders.cancel.action' },
} as const;

export interface OrderTask {
  kind: keyof typeof TASKS;
  /** The order as staff saw it. It is not updated, so the server can refuse an entry made on stale figures. */
  order: Order;
}

export function OrderTaskSheet({ task, onClose }: { task: OrderTask | null; onClose: () => void }) {
  const { t } = useTranslation();
  if (!task) return <Sheet isOpen={false} onClose={onClose} title="" />;

  const { order } = task;
  const { Form, titleKey } = TASKS[task.kind];
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(titleKey)}
      subtitle={`${order.reference} · ${getBuyerName(order, t)}`}
    >
      <Form order={order} onDone={onClose} />
    </Sheet>
  );
}
