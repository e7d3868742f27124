import { z } from 'zod';

import { documentIdSchema, stockQtySchema } from '../common/fieldSchemas';
import { MAX_ORDER_LINE_COUNT } from '../common/limits';
import { calculateLineTotalSen } from '../common/money';
import { type Order, type OrderLine, type OrderStatus, orderStatusSchema } from './orderSchema';
import { holdsReservation, isPackedStatus, listForwardStatuses, STATUS_RULES } from './orderStatus';
import { calculateOrderTotals, getSuppliedQty } from './orderTotals';
import { getBalanceDueSen, updateOrder } from './paymentState';

export const statusMoveSchema = z
  .strictObject({
    orderId: documentIdSchema,
    fromStatus: orderStatusSchema,
    toStatus: orderStatusSchema,
    /** Short supply. Allowed only on the move that packs the order; other lines are packed in full. */
    packedLines: z
      .array(z.strictObject({ productId: documentIdSchema, packedQty: stockQtySchema }))
      .max(MAX_ORDER_LINE_COUNT, 'tooManyLines')
      .default([]),
    /** Records the balance due as cash. Allowed only on a move to `delivered`. */
    isCashCollected: z.boolean().default(false),
  })
  .refine((move) => STATUS_RULES[move.fromStatus].forwardStatuses.includes(move.toStatus), 'invalidMove')
  .refine((move) => move.packedLines.length === 0 || isPackingMove(move), 'invalidMove')
  .refine((move) => !move.isCashCollected || move.toStatus === 'delivered', 'invalidMove');
export type StatusMove = z.output<typeof statusMoveSchema>;
export type StatusMoveRequest = z.input<typeof statusMoveSchema>;

export type StatusMoveRefusal =
  | { kind: 'statusChanged'; status: OrderStatus }
  | { kind: 'paymentPending' }
  | { kind: 'invalidPackedQty'; productId: string }
  | { kind: 'nothingPacked' };

export function isPackingMove(move: { fromStatus: OrderStatus; toStatus: OrderStatus }): boolean {
  return holdsReservation(move.fromStatus) && isPackedStatus(move.toStatus);
}

/** A weighed quantity need not follow `qtyStep`: 9.6 of 10 kg is valid. Other units are whole. */
export function validatePackedQty(line: OrderLine, packedQty: number): 'aboveOrdered' | 'notWhole' | null {
  if (packedQty > line.qty) return 'aboveOrdered';
  return line.unit === 'kg' || Number.isInteger(packedQty) ? null : 'notWhole';
}

function findPackedQty(packedLines: StatusMove['packedLines'], line: OrderLine): number | undefined {
  return packedLines.find(({ productId }) => productId === line.productId)?.packedQty;
}

/** Lowers lines to their packed quantities at the same unit prices, and recomputes the totals. */
export function applyPackedLines(order: Order, packedLines: StatusMove['packedLines']): Order {
  const lines = order.lines.map((line) => {
    const packedQty = findPackedQty(packedLines, line);
    if (packedQty === undefined || packedQty === line.qty) return line;
    return { ...line, packedQty, lineTotalSen: calculateLineTotalSen(packedQty, line.unitPriceSen) };
  });
  return updateOrder(order, { lines, ...calculateOrderTotals(lines, order.deliveryFeeSen) });
}

/** A repeat succeeds only if all that it asks for is already true, so nobody's input is silently lost. */
function isMoveApplied(order: Order, move: StatusMove): boolean {
  const arePackedLinesApplied =
    !isPackingMove(move) ||
    order.lines.every((line) => getSuppliedQty(line) === (findPackedQty(move.packedLines, line) ?? line.qty));
  const isCashApplied = !move.isCashCollected || getBalanceDueSen(order) === 0;
  return order.status === move.toStatus && arePackedLinesApplied && isCashApplied;
}

/** Returns the moved order, or `order` itself for a repeat. The caller records any cash. */
export function applyStatusMove(
  order: Order,
  move: StatusMove,
): { kind: 'ok'; order: Order } | StatusMoveRefusal {
  if (isMoveApplied(order, move)) return { kind: 'ok', order };
  if (order.status !== move.fromStatus) return { kind: 'statusChanged', status: order.status };
  if (!listForwardStatuses(order).includes(move.toStatus)) return { kind: 'paymentPending' };

  const invalidLine = move.packedLines.find(({ productId, packedQty }) => {
    const line = order.lines.find((orderLine) => orderLine.productId === productId);
    return !line || validatePackedQty(line, packedQty) !== null;
  });
  if (invalidLine) return { kind: 'invalidPackedQty', productId: invalidLine.productId };

  const movedOrder = applyPackedLines({ ...order, status: move.toStatus }, move.packedLines);
  if (movedOrder.lines.every((line) => getSuppliedQty(line) === 0)) return { kind: 'nothingPacked' };
  return { kind: 'ok', order: movedOrder };
}
