import {
  getExpectedPaymentSen,
  getRefundDueSen,
  isOpenStatus,
  isPackedStatus,
  isPackingMove,
  STATUS_RULES,
} from '@petik/domain';

import { drawOrder, type Planner } from './operation';

export const planStatusMove: Planner = (context) => {
  const { backend, ledger, random } = context;
  const includesPending = random.drawBoolean(20);
  const order = drawOrder(
    context,
    ({ status, paymentStatus }) => isOpenStatus(status) && (includesPending || paymentStatus !== 'pending'),
  );
  const toStatus = order && random.drawItem(STATUS_RULES[order.status].forwardStatuses);
  if (!order || !toStatus) return undefined;

  const statuses = { fromStatus: order.status, toStatus };
  const packedLines = order.lines
    .filter(() => isPackingMove(statuses) && random.drawBoolean(30))
    .map(({ productId, qty }) => ({ productId, packedQty: random.drawInteger(0, Math.ceil(qty) - 1) }));
  const isCashCollected = toStatus === 'delivered' && order.paymentMethod === 'cod' && random.drawBoolean(80);

  return async () => {
    const result = await backend.advanceOrder({
      orderId: order.id,
      ...statuses,
      packedLines,
      isCashCollected,
    });
    if (result?.kind !== 'ok') return String(result?.kind);
    ledger.acknowledgedMoves.add(`${order.id}/${toStatus}`);
    for (const { productId, packedQty } of packedLines)
      ledger.packedQtyByLine.set(`${order.id}/${productId}`, packedQty);
    if (isCashCollected) ledger.cashOrderIds.add(order.id);
    if (packedLines.length > 0) return 'packedShort';
    return isCashCollected ? 'cashCollected' : 'ok';
  };
};

export const planStaffCancellation: Planner = (context) => {
  const { backend, ledger, random } = context;
  const isPacked = random.drawBoolean(70);
  const order = drawOrder(
    context,
    ({ status }) => isOpenStatus(status) && isPackedStatus(status) === isPacked,
  );
  const shouldRestock = random.drawBoolean();
  if (!order) return undefined;

  return async () => {
    const request = { orderId: order.id, fromStatus: order.status, reason: 'Flood', shouldRestock };
    const { kind } = await backend.callFunction('cancelOrderAsStaff', request, backend.staff);
    if (kind !== 'ok') return kind;
    ledger.acknowledgedMoves.add(`${order.id}/cancelled`);
    if (!isPacked) return 'released';
    if (shouldRestock) ledger.restockedOrderIds.add(order.id);
    return shouldRestock ? 'restocked' : 'writtenOff';
  };
};

export const planStaffPayment: Planner = (context) => {
  const { backend, ledger, random } = context;
  const order = drawOrder(
    context,
    ({ paymentStatus, paymentIssue }) =>
      paymentStatus === 'pending' || paymentIssue === 'reported' || paymentIssue === 'underpaid',
  );
  if (!order) return undefined;

  const requestId = random.drawId();
  const amountSen = Math.max(1, getExpectedPaymentSen(order) + (random.drawItem([0, 0, 0, -100, 100]) ?? 0));
  const request = {
    requestId,
    orderId: order.id,
    amountSen,
    transactionId: null,
    expectedPaidSen: order.paidSen,
  };

  return async () => {
    const { kind } = await backend.callFunction('recordPayment', request, backend.staff);
    if (kind === 'ok') ledger.amountSenByTransaction.set(`${order.id}/payment/${requestId}`, amountSen);
    return kind;
  };
};

export const planRefund: Planner = (context) => {
  const { backend, ledger, random } = context;
  const order = drawOrder(context, (candidate) => getRefundDueSen(candidate) > 0);
  if (!order) return undefined;

  const requestId = random.drawId();
  const amountSen = Math.max(1, getRefundDueSen(order) + (random.drawItem([0, 0, -50, 1]) ?? 0));
  const request = {
    requestId,
    orderId: order.id,
    amountSen,
    transactionId: null,
    expectedRefundedSen: order.refundedSen,
  };

  return async () => {
    const { kind } = await backend.callFunction('recordRefund', request, backend.staff);
    if (kind === 'ok') ledger.amountSenByTransaction.set(`${order.id}/refund/${requestId}`, amountSen);
    return kind;
  };
};
