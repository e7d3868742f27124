import {
  applyPayment,
  applyPaymentFailure,
  type PaymentCallback,
  paymentCallbackSchema,
} from '@petik/domain';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../core/dependencies';
import { changeOrder } from '../orders/changeOrder';
import { isValidCallbackSignature } from './callbackSignature';
import { createPaymentRecord, findPaymentRecord } from './paymentRecords';

export interface CallbackRequest {
  method: string;
  rawBody: Buffer;
  signature: string;
}

export interface CallbackResponse {
  statusCode: number;
  body: { result: string; message?: string };
}

function parseCallback(rawBody: Buffer) {
  try {
    return paymentCallbackSchema.safeParse(JSON.parse(rawBody.toString()));
  } catch {
    return paymentCallbackSchema.safeParse(undefined);
  }
}

function applyCallback(
  dependencies: Dependencies,
  { reference, transactionId, status, amountSen }: PaymentCallback,
) {
  const key = { orderId: reference, kind: 'payment', transactionId } as const;
  return changeOrder<{ kind: 'recorded' | 'duplicate' | 'cancelled' | 'ignored' }>(
    dependencies,
    { orderId: reference, byUserId: null },
    async ({ order, nowMs, transaction, saveOrder }) => {
      if (await findPaymentRecord(transaction, dependencies.database, key)) return { kind: 'duplicate' };

      if (status === 'failed') {
        const newOrder = applyPaymentFailure(order, nowMs);
        await saveOrder(newOrder);
        return { kind: newOrder === order ? 'ignored' : 'cancelled' };
      }
      await saveOrder(applyPayment(order, amountSen, nowMs));
      createPaymentRecord(transaction, dependencies.database, {
        ...key,
        source: 'callback',
        requestId: null,
        amountSen,
        at: nowMs,
        byUserId: null,
      });
      return { kind: 'recorded' };
    },
  );
}

/** Checks the signature before it reads anything from the body. */
export async function handlePaymentCallback(
  dependencies: Dependencies,
  { method, rawBody, signature }: CallbackRequest,
): Promise<CallbackResponse> {
  if (method !== 'POST') return { statusCode: 405, body: { result: 'methodNotAllowed' } };
  if (!isValidCallbackSignature(rawBody, signature, dependencies.getPaymentCallbackKey())) {
    return { statusCode: 401, body: { result: 'invalidSignature' } };
  }

  const parsedCallback = parseCallback(rawBody);
  if (!parsedCallback.success) {
    const message = parsedCallback.error.issues
      .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
      .join('; ');
    return { statusCode: 400, body: { result: 'invalidBody', message } };
  }

  const { kind } = await applyCallback(dependencies, parsedCallback.data);
  if (kind !== 'orderNotFound') return { statusCode: 200, body: { result: kind } };
  logger.error('Signed payment callback names no order', parsedCallback.data);
  return { statusCode: 404, body: { result: kind } };
}
