import {
  applyPayment,
  applyStatusMove,
  getBalanceDueSen,
  type OperationResult,
  type StatusMove,
  type StatusMoveRefusal,
  type StatusMoveResult,
} from '@petik/domain';
import * as logger from 'firebase-functions/logger';

import type { OperationContext } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { createPaymentRecord } from '../payments/paymentRecords';
import { changeOrder } from './changeOrder';

/** An order is delivered once, so one fixed ID is unique within it. */
const CASH_AT_DELIVERY_TRANSACTION_ID = 'cash-at-delivery';

function advanceOrder(dependencies: Dependencies, move: StatusMove, byUserId: string) {
  const { orderId } = move;
  return changeOrder<{ kind: 'ok' } | StatusMoveRefusal>(
    dependencies,
    { orderId, byUserId },
    async ({ order, nowMs, transaction, saveOrder }) => {
      const outcome = applyStatusMove(order, move);
      if (outcome.kind !== 'ok') return outcome;

      const cashSen = move.isCashCollected ? getBalanceDueSen(outcome.order) : 0;
      await saveOrder(cashSen > 0 ? applyPayment(outcome.order, cashSen, nowMs) : outcome.order);
      if (cashSen > 0) {
        createPaymentRecord(transaction, dependencies.database, {
          orderId,
          kind: 'payment',
          source: 'cash',
          transactionId: CASH_AT_DELIVERY_TRANSACTION_ID,
          requestId: null,
          amountSen: cashSen,
          at: nowMs,
          byUserId,
        });
      }
      return { kind: 'ok' };
    },
  );
}

/** One transaction per order, in sequence: orders share products, so parallel moves would abort each other. */
export async function advanceOrders({
  request,
  caller,
  dependencies,
}: OperationContext<'advanceOrders'>): Promise<OperationResult<'advanceOrders'>> {
  const results: StatusMoveResult[] = [];
  for (const move of request.moves) {
    const { orderId } = move;
    try {
      results.push({ orderId, ...(await advanceOrder(dependencies, move, caller.uid)) });
    } catch (error) {
      logger.error(`Moving orderId "${orderId}" to "${move.toStatus}" failed`, error);
      results.push({ orderId, kind: 'failed' });
    }
  }
  return { kind: 'ok', results };
}
