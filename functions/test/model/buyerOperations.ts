import { addDays, calculateLinePrice, getMalaysiaDate, isOpenStatus, multiplyQty } from '@petik/domain';

import { buildPlaceOrderRequest } from '../support/orderFixtures';
import { drawOrder, type Planner } from './operation';

export const planPlacement: Planner = ({ backend, buyers, ledger, random, state }) => {
  const buyer = random.drawItem(buyers);
  const lines = state.products
    .filter(() => random.drawBoolean(40))
    .map((product) => {
      const qty = multiplyQty(product.qtyStep, random.drawInteger(1, Math.round(14 / product.qtyStep)));
      const { unitPriceSen } = calculateLinePrice({
        product,
        qty,
        isApprovedBusiness: buyer?.isApprovedBusiness ?? false,
      });
      return { productId: product.id, qty, acceptedPriceSen: unitPriceSen };
    });
  if (!buyer || lines.length === 0) return undefined;

  const tomorrow = addDays(getMalaysiaDate(backend.clock.nowMs), 1);
  const request = buildPlaceOrderRequest({
    requestId: random.drawId(),
    lines,
    slotDate: tomorrow,
    scheduledFor: random.drawBoolean(35) ? tomorrow : null,
    paymentMethod: random.drawItem(['cod', 'ewallet', 'bank_transfer'] as const),
  });

  return async () => {
    const result = await backend.callFunction('placeOrder', request, buyer);
    if (result.kind === 'rejected') {
      return (result.changedLines[0]?.problems[0] ?? result.checkoutProblems[0])?.kind ?? result.kind;
    }
    if (result.kind !== 'ok') return result.kind;
    const isRetry = ledger.requestByOrderId.has(result.orderId);
    ledger.requestByOrderId.set(result.orderId, request);
    ledger.acknowledgedMoves.add(`${result.orderId}/${request.scheduledFor ? 'scheduled' : 'placed'}`);
    return isRetry ? 'sameOrder' : 'ok';
  };
};

export const planBuyerCancellation: Planner = (context) => {
  const { backend, buyers, ledger } = context;
  const order = drawOrder(context, ({ status }) => isOpenStatus(status));
  const buyer = buyers.find(({ uid }) => uid === order?.userId);
  if (!order || !buyer) return undefined;

  return async () => {
    const { kind } = await backend.callFunction('cancelOrder', { orderId: order.id }, buyer);
    if (kind === 'ok') ledger.acknowledgedMoves.add(`${order.id}/cancelled`);
    return kind;
  };
};

export const planPaymentReport: Planner = (context) => {
  const { backend, buyers } = context;
  const order = drawOrder(context, ({ paymentStatus }) => paymentStatus === 'pending');
  const buyer = buyers.find(({ uid }) => uid === order?.userId);
  if (!order || !buyer) return undefined;

  return async () => (await backend.callFunction('reportPayment', { orderId: order.id }, buyer)).kind;
};

/** A new consumer replaces the deleted one, so the number of buyers stays the same. */
export const planAccountDeletion: Planner = ({ backend, buyers, random }) => {
  const buyer = random.drawItem(buyers.filter(({ isApprovedBusiness }) => !isApprovedBusiness));
  const successorId = random.drawId();
  if (!buyer) return undefined;

  return async () => {
    const token = { ...buyer.token, auth_time: backend.clock.nowMs / 1000 };
    const { kind } = await backend.callFunction('deleteAccount', {}, { uid: buyer.uid, token });
    if (kind !== 'ok') return kind;
    const successor = await backend.addUser({ id: successorId });
    const buyerIndex = buyers.indexOf(buyer);
    if (buyerIndex >= 0) buyers[buyerIndex] = { ...successor, isApprovedBusiness: false };
    return kind;
  };
};
