import type { PlaceOrderRequest } from '@petik/domain';

/**
 * The model: what the server has told its callers that it did. It is built from requests and responses only,
 * so the invariants compare the database with a source that is independent of it.
 */
export function createLedger() {
  return {
    requestByOrderId: new Map<string, PlaceOrderRequest>(),
    /** Keyed by `orderId/status`. */
    acknowledgedMoves: new Set<string>(),
    /** Keyed by `orderId/productId`. */
    packedQtyByLine: new Map<string, number>(),
    restockedOrderIds: new Set<string>(),
    cashOrderIds: new Set<string>(),
    /** Keyed by `orderId/kind/transactionId`. */
    amountSenByTransaction: new Map<string, number>(),
    /** The counts and deliveries of the current batch, by `requestId`. */
    stockEdits: new Map<string, { productId: string; qtyChange: number }>(),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
