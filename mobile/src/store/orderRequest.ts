import {
  MINUTE_MS,
  type OrderRejection,
  type PlaceOrderRequest,
  placeOrderRequestSchema,
} from '@petik/domain';
import { z } from 'zod';

import { selectCartSummary } from './cartSelectors';
import { cartLinesRemoved, orderRejected } from './cartSlice';
import { checkoutChoicesValue } from './checkoutChoices';
import { checkoutNoteValue } from './checkoutNote';
import { getServerNowMs } from './clockSlice';
import type { AppThunk, RootState } from './createStore';
import { createOrderByRequestQuery } from './orderQueries';
import { definePersistedValue } from './persistedValues';
import { promptForPushOnce } from './pushThunks';
import { retryConnection } from './session/retryConnection';
import { selectUserId } from './sessionSlice';

/** Longer than a call with all its retries can run, so an older request can no longer create an order. */
export const REQUEST_LIFETIME_MS = 10 * MINUTE_MS;

const orderAttemptSchema = z.object({
  request: placeOrderRequestSchema,
  sentAt: z.number(),
  outcome: z.enum(['unknown', 'placed', 'notPlaced']),
});
type OrderAttempt = z.infer<typeof orderAttemptSchema>;

/** The latest `placeOrder` request. While its outcome is unknown, no other request is sent. */
export const orderAttemptValue = definePersistedValue({
  key: 'orderAttempt',
  schema: orderAttemptSchema.nullable(),
  defaultValue: null,
});

export function selectPendingOrderRequest(state: RootState): PlaceOrderRequest | null {
  const attempt = orderAttemptValue.select(state);
  return attempt?.outcome === 'unknown' ? attempt.request : null;
}

/** The outcome and the cart change in one tick, so that one storage write holds both. */
const recordOutcome =
  (attempt: OrderAttempt, outcome: 'placed' | 'notPlaced'): AppThunk<void> =>
  (dispatch, getState, { crashReporter }) => {
    if (selectPendingOrderRequest(getState())?.requestId !== attempt.request.requestId) return;
    dispatch(orderAttemptValue.set({ ...attempt, outcome }));
    if (outcome === 'notPlaced') return;

    dispatch(cartLinesRemoved(attempt.request.lines.map(({ productId }) => productId)));
    dispatch(checkoutNoteValue.set(''));
    dispatch(checkoutChoicesValue.set(null));
    dispatch(promptForPushOnce()).catch(crashReporter.record);
  };

/** If the cart shows no reason for a rejected line, the catalog listener is behind the server. */
const showChangedLines =
  ({ changedLines }: OrderRejection): AppThunk<void> =>
  (dispatch, getState) => {
    dispatch(orderRejected(changedLines.map(({ productId }) => productId)));
    const { blockedLines, priceChangedLines } = selectCartSummary(getState());
    if (changedLines.length > 0 && blockedLines.length + priceChangedLines.length === 0) {
      dispatch(retryConnection());
    }
  };

export type SendOrderResult =
  | { kind: 'ok'; orderId: string; request: PlaceOrderRequest }
  | (OrderRejection & { request: PlaceOrderRequest })
  | { kind: 'invalidRequest' }
  | { kind: 'unconfirmed'; cause: 'networkError' | 'serverError' | 'unauthenticated' | 'forbidden' };

/** Stores the request, then sends it. While an earlier request is pending, that one is sent in its place. */
export const sendOrderRequest =
  (newRequest: PlaceOrderRequest): AppThunk<Promise<SendOrderResult>> =>
  async (dispatch, getState, { callFunction }) => {
    const request = selectPendingOrderRequest(getState()) ?? newRequest;
    const attempt: OrderAttempt = { request, sentAt: dispatch(getServerNowMs()), outcome: 'unknown' };
    await dispatch(orderAttemptValue.save(attempt));

    const result = await callFunction('placeOrder', request);
    switch (result.kind) {
      case 'ok':
        dispatch(recordOutcome(attempt, 'placed'));
        return { ...result, request };
      case 'rejected':
        dispatch(recordOutcome(attempt, 'notPlaced'));
        dispatch(showChangedLines(result));
        return { ...result, request };
      case 'invalidRequest':
        dispatch(recordOutcome(attempt, 'notPlaced'));
        return result;
      default:
        // Even a refusal of the caller says nothing about an earlier call with this requestId.
        return { kind: 'unconfirmed', cause: result.kind };
    }
  };

/** Finds the pending request's outcome by reading only, so that nothing is ordered without a tap. */
export const lookUpPendingOrder =
  (): AppThunk<Promise<{ kind: 'placed'; orderId: string } | { kind: 'notPlaced' } | null>> =>
  async (dispatch, getState, { database }) => {
    const attempt = orderAttemptValue.select(getState());
    if (attempt?.outcome !== 'unknown') return null;
    const hasExpired = dispatch(getServerNowMs()) > attempt.sentAt + REQUEST_LIFETIME_MS;

    const query = createOrderByRequestQuery(selectUserId(getState()), attempt.request.requestId);
    const result = await database.getCollection(query);
    const wasSentAgainOrAnswered = orderAttemptValue.select(getState()) !== attempt;
    if (result.kind !== 'ok' || wasSentAgainOrAnswered) return null;

    const [order] = result.documents;
    if (!order && !hasExpired) return null;
    // An order that expired unpaid in the meantime leaves the buyer with the cart.
    const isPlaced = order !== undefined && order.status !== 'cancelled';
    dispatch(recordOutcome(attempt, isPlaced ? 'placed' : 'notPlaced'));
    return isPlaced ? { kind: 'placed', orderId: order.id } : { kind: 'notPlaced' };
  };
