import {
  formatSenAsDecimal,
  getBalanceDueSen,
  getRefundDueSen,
  hasShortSupply,
  isPackedStatus,
  type Locale,
  type Order,
  type OrderStatus,
} from '@petik/domain';

import type { Dependencies } from '../core/dependencies';
import { ORDER_PUSH_MESSAGES } from './orderPushMessages';
import { type PushText, sendPushToUser } from './sendPushToUser';

export type OrderPushKind =
  | Exclude<OrderStatus, 'placed' | 'scheduled'>
  | 'paymentReceived'
  | 'refundSent'
  | 'paymentNotFound'
  | 'paymentReported';

function formatRinggit(amountSen: number): string {
  return `RM ${formatSenAsDecimal(amountSen)}`;
}

function describeCancellation({ cancellation }: Order, locale: Locale): string | undefined {
  const cause = cancellation?.cause;
  return cause === 'paymentExpired' || cause === 'paymentFailed'
    ? ORDER_PUSH_MESSAGES[locale][cause]
    : cancellation?.reason;
}

/** Every push from packing onwards repeats a short supply, because staff may skip `packed`. */
export function getOrderPushText(kind: OrderPushKind, order: Order, locale: Locale): PushText {
  const messages = ORDER_PUSH_MESSAGES[locale];
  const refundDueSen = getRefundDueSen(order);
  const balanceDueSen = getBalanceDueSen(order);
  const isShortSupplyNews = kind === order.status && isPackedStatus(order.status) && hasShortSupply(order);

  const sentences = [
    messages[kind].body(order.reference),
    isShortSupplyNews && messages.describeShortSupply(formatRinggit(order.totalSen)),
    kind !== 'paymentReported' && refundDueSen > 0 && messages.describeRefundDue(formatRinggit(refundDueSen)),
    kind === 'paymentReceived' &&
      balanceDueSen > 0 &&
      messages.describeBalanceDue(formatRinggit(balanceDueSen)),
    kind === 'cancelled' && describeCancellation(order, locale),
  ];
  return { title: messages[kind].title, body: sentences.filter(Boolean).join(' ') };
}

/** Never throws. Sends nothing for a deleted buyer. */
export async function sendOrderPushToBuyer(
  dependencies: Dependencies,
  kind: OrderPushKind,
  order: Order,
): Promise<void> {
  if (order.userId === null) return;
  await sendPushToUser(dependencies, {
    userId: order.userId,
    orderId: order.id,
    getText: (locale) => getOrderPushText(kind, order, locale),
  });
}
