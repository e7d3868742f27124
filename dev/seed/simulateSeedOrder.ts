import {
  applyCancellation,
  applyPackedLines,
  applyPayment,
  applyRefund,
  getBalanceDueSen,
  getMalaysiaTimeMs,
  getRefundDueSen,
  MINUTE_MS,
  type Order,
  PAYMENT_TIMEOUT_MS,
  type PaymentRecord,
  splitTimeRange,
  type StatusEvent,
  updateOrder,
} from '@petik/domain';

import type { SeedOrderStep } from './seedOrderPlans';

const STAFF_USER_ID = 'seed-staff';
const UNDERPAYMENT_SEN = 1_000;

/** Minutes from the start of the delivery window. Other steps follow the previous one. */
const WINDOW_OFFSET_MINUTES: Partial<Record<SeedOrderStep, number>> = {
  packed: -73,
  packShort: -73,
  out_for_delivery: -8,
  delivered: 41,
};

function applyStep(order: Order, step: SeedOrderStep, at: number): Order {
  switch (step) {
    case 'pay':
      return applyPayment(order, order.totalSen, at);
    case 'underpay':
      return applyPayment(order, order.totalSen - UNDERPAYMENT_SEN, at);
    case 'reportPayment':
      return updateOrder(order, { paymentReportedAt: at });
    case 'refund':
      return applyRefund(order, getRefundDueSen(order));
    case 'expire':
      return applyCancellation(order, { cause: 'paymentExpired' });
    case 'cancelByBuyer':
      return applyCancellation(order, { cause: 'buyer' });
    case 'cancelByStaff':
      return applyCancellation(order, { cause: 'staff', reason: 'The farm could not deliver today.' });
    case 'packShort': {
      const packedLines = order.lines
        .slice(0, 1)
        .map(({ productId, qty }) => ({ productId, packedQty: qty - 1 }));
      return applyPackedLines({ ...order, status: 'packed' }, packedLines);
    }
    case 'delivered':
      return applyPayment({ ...order, status: step }, getBalanceDueSen(order), at);
    default:
      return updateOrder(order, { status: step });
  }
}

function getStepTimeMs(order: Order, step: SeedOrderStep, previousTimeMs: number): number {
  if (step === 'expire') return order.createdAt + PAYMENT_TIMEOUT_MS + MINUTE_MS;
  const offsetMinutes = WINDOW_OFFSET_MINUTES[step];
  if (offsetMinutes === undefined) return previousTimeMs + 2 * MINUTE_MS;
  return (
    getMalaysiaTimeMs(order.slotDate, splitTimeRange(order.slotWindow).startTime) + offsetMinutes * MINUTE_MS
  );
}

/** Plays `steps` through the domain rules, and returns the final order with the records that they leave. */
export function simulateSeedOrder(placedOrder: Order, steps: SeedOrderStep[], nowMs: number) {
  const { id: orderId, userId, paymentMethod } = placedOrder;
  const source = ({ cod: 'cash', ewallet: 'callback', bank_transfer: 'staff' } as const)[paymentMethod];
  const events: StatusEvent[] = [
    { orderId, status: placedOrder.status, at: placedOrder.createdAt, byUserId: userId },
  ];
  const records: Omit<PaymentRecord, 'id'>[] = [];
  let order = placedOrder;
  let at = placedOrder.createdAt;

  for (const [stepIndex, step] of steps.entries()) {
    const latestTimeMs = nowMs - (steps.length - stepIndex) * MINUTE_MS;
    at = Math.min(getStepTimeMs(order, step, at), latestTimeMs);
    const newOrder = applyStep(order, step, at);
    const record = { orderId, transactionId: `sample-${step}`, requestId: null, at };

    if (newOrder.status !== order.status) {
      const byUserId = step === 'cancelByBuyer' ? userId : step === 'expire' ? null : STAFF_USER_ID;
      events.push({ orderId, status: newOrder.status, at, byUserId });
    }
    if (newOrder.paidSen > order.paidSen) {
      const byUserId = source === 'callback' ? null : STAFF_USER_ID;
      records.push({
        ...record,
        kind: 'payment',
        source,
        amountSen: newOrder.paidSen - order.paidSen,
        byUserId,
      });
    }
    if (step === 'refund') {
      records.push({
        ...record,
        kind: 'refund',
        source: 'staff',
        amountSen: newOrder.refundedSen,
        byUserId: STAFF_USER_ID,
      });
    }
    order = newOrder;
  }
  return { order, events, records };
}
