import { type Order, ORDER_STATUSES, type OrderLine } from '@petik/domain';
import { expect } from 'vitest';

import type { Ledger } from './ledger';
import type { ShopState } from './shopState';

// The arithmetic and status lists here repeat the rules on purpose: a check must not call the code that it checks.

export interface BatchResult {
  before: ShopState;
  after: ShopState;
  ledger: Ledger;
}

const RESERVING_STATUSES = ['placed', 'scheduled', 'confirmed'];
const PACKED_STATUSES = ['packed', 'out_for_delivery', 'delivered'];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const toThousandths = (qty: number) => Math.round(qty * 1000);

function sumLineThousandths(orders: Order[], productId: string, getQty: (line: OrderLine) => number): number {
  const lines = orders.flatMap((order) => order.lines).filter((line) => line.productId === productId);
  return sum(lines.map((line) => toThousandths(getQty(line))));
}

/** What has left the stock in packed orders and has not come back. */
function sumTakenThousandths({ orders, events }: ShopState, productId: string): number {
  const packedOrderIds = new Set(
    events.filter(({ status }) => PACKED_STATUSES.includes(status)).map(({ orderId }) => orderId),
  );
  const takenOrders = orders.filter(
    ({ id, cancellation }) => packedOrderIds.has(id) && !cancellation?.isRestocked,
  );
  return sumLineThousandths(takenOrders, productId, (line) => line.packedQty ?? line.qty);
}

/** Only a lower count by staff can leave reservations uncovered, and no stock appears or disappears. */
function checkNothingOversold({ before, after, ledger }: BatchResult): void {
  for (const [index, { id, stockQty, reservedQty }] of after.products.entries()) {
    const oldProduct = before.products[index] ?? { stockQty: 0, reservedQty: 0 };
    const edits = [...ledger.stockEdits.values()]
      .filter(({ productId }) => productId === id)
      .map(({ qtyChange }) => toThousandths(qtyChange));
    const allowedShortfall =
      Math.max(0, toThousandths(oldProduct.reservedQty - oldProduct.stockQty)) -
      sum(edits.filter((edit) => edit < 0));
    expect(toThousandths(reservedQty - stockQty), `shortfall of ${id}`).toBeLessThanOrEqual(allowedShortfall);

    // Packing stops at a stock of 0, which can absorb up to the shortfall.
    const taken = sumTakenThousandths(after, id) - sumTakenThousandths(before, id);
    const expectedStock = toThousandths(oldProduct.stockQty) + sum(edits) - taken;
    expect(toThousandths(stockQty), `stockQty of ${id}`).toBeGreaterThanOrEqual(Math.max(0, expectedStock));
    expect(toThousandths(stockQty), `stockQty of ${id}`).toBeLessThanOrEqual(
      expectedStock + allowedShortfall,
    );
  }
  const restockedOrderIds = after.orders
    .filter(({ cancellation }) => cancellation?.isRestocked)
    .map(({ id }) => id);
  expect(restockedOrderIds.sort(), 'restocked orders').toEqual([...ledger.restockedOrderIds].sort());
}

function checkReservationsEqualOpenLines({ after }: BatchResult): void {
  const reservingOrders = after.orders.filter(({ status }) => RESERVING_STATUSES.includes(status));
  for (const { id, reservedQty } of after.products) {
    expect(reservedQty, `reservedQty of ${id}`).toBe(
      sumLineThousandths(reservingOrders, id, ({ qty }) => qty) / 1000,
    );
  }
}

/** Each acknowledged request is exactly one order, at the accepted prices and the packed quantities. */
function checkTotalsEqualLines({ after, ledger }: BatchResult): void {
  expect(after.orders.map(({ id }) => id).sort(), 'order IDs').toEqual(
    [...ledger.requestByOrderId.keys()].sort(),
  );
  expect(new Set(after.orders.map(({ requestId }) => requestId)).size, 'distinct requestIds').toBe(
    after.orders.length,
  );

  for (const order of after.orders) {
    const request = ledger.requestByOrderId.get(order.id);
    const lines = (request?.lines ?? []).map(({ productId, qty, acceptedPriceSen }) => {
      const packedQty = ledger.packedQtyByLine.get(`${order.id}/${productId}`) ?? null;
      const lineTotalSen = Math.floor((toThousandths(packedQty ?? qty) * acceptedPriceSen + 500) / 1000);
      return { productId, qty, packedQty, unitPriceSen: acceptedPriceSen, lineTotalSen };
    });
    const subtotalSen = sum(lines.map(({ lineTotalSen }) => lineTotalSen));
    const totalSen = subtotalSen + (request?.acceptedDeliveryFeeSen ?? 0);
    expect(order, `totals of ${order.id}`).toMatchObject({ lines, subtotalSen, totalSen });
  }
}

function checkOneEventPerMove({ before, after, ledger }: BatchResult): void {
  const eventByMove = new Map(after.events.map((event) => [`${event.orderId}/${event.status}`, event]));
  expect(eventByMove.size, 'distinct events').toBe(after.events.length);
  expect(
    [...ledger.acknowledgedMoves].filter((move) => !eventByMove.has(move)),
    'moves without an event',
  ).toEqual([]);
  expect(
    before.events.filter(({ orderId, status, at }) => eventByMove.get(`${orderId}/${status}`)?.at !== at),
    'rewritten events',
  ).toEqual([]);

  for (const { id, status, cancellation } of after.orders) {
    const statuses = ORDER_STATUSES.filter((candidate) => eventByMove.has(`${id}/${candidate}`));
    expect(statuses.at(-1), `last event of ${id}`).toBe(status);
    expect(statuses.includes('delivered') && status === 'cancelled', `${id} is delivered and cancelled`).toBe(
      false,
    );

    // The jobs, callbacks and account deletion do not name the orders that they move.
    const automaticStatuses = [
      statuses.includes('scheduled') && eventByMove.get(`${id}/confirmed`)?.byUserId === null && 'confirmed',
      cancellation?.cause !== 'buyer' && cancellation?.cause !== 'staff' && 'cancelled',
    ];
    const unexplainedStatuses = statuses.filter(
      (candidate) =>
        !ledger.acknowledgedMoves.has(`${id}/${candidate}`) && !automaticStatuses.includes(candidate),
    );
    expect(unexplainedStatuses, `events of ${id} without a move`).toEqual([]);
  }
}

/** Each acknowledged amount is recorded once, and whatever the shop holds beyond the debt is queued for staff. */
function checkEverySenAccountedFor({ after, ledger }: BatchResult): void {
  const recordedAmounts = after.payments
    .filter(({ source }) => source !== 'cash')
    .map(({ orderId, kind, transactionId, amountSen }) => [`${orderId}/${kind}/${transactionId}`, amountSen]);
  expect(Object.fromEntries(recordedAmounts), 'payment records').toEqual(
    Object.fromEntries(ledger.amountSenByTransaction),
  );

  for (const {
    id,
    status,
    paymentMethod,
    paymentStatus,
    paymentIssue,
    totalSen,
    paidSen,
    refundedSen,
  } of after.orders) {
    const records = after.payments.filter(({ orderId }) => orderId === id);
    const sumRecords = (kind: string) =>
      sum(records.filter((record) => record.kind === kind).map(({ amountSen }) => amountSen));
    expect({ paidSen, refundedSen }, `sums of ${id}`).toEqual({
      paidSen: sumRecords('payment'),
      refundedSen: sumRecords('refund'),
    });
    expect(refundedSen, `refundedSen of ${id}`).toBeLessThanOrEqual(paidSen);

    const surplusSen = paidSen - refundedSen - (status === 'cancelled' ? 0 : totalSen);
    const needsStaff = surplusSen > 0 || (surplusSen < 0 && status === 'delivered');
    if (needsStaff) expect(paymentIssue, `paymentIssue of ${id}`).not.toBeNull();
    if (status !== 'cancelled')
      expect(paymentStatus === 'paid', `${id} is marked paid`).toBe(surplusSen >= 0);

    const isPrepaidAndAdvanced =
      paymentMethod !== 'cod' && (status === 'confirmed' || PACKED_STATUSES.includes(status));
    if (isPrepaidAndAdvanced || ledger.cashOrderIds.has(id))
      expect(surplusSen, `surplus of ${id}`).toBeGreaterThanOrEqual(0);
    if (!ledger.cashOrderIds.has(id))
      expect(
        records.filter(({ source }) => source === 'cash'),
        `cash of ${id}`,
      ).toEqual([]);
  }
}

export function checkInvariants(result: BatchResult): void {
  checkNothingOversold(result);
  checkReservationsEqualOpenLines(result);
  checkTotalsEqualLines(result);
  checkOneEventPerMove(result);
  checkEverySenAccountedFor(result);
}
