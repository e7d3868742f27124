import { randomUUID } from 'node:crypto';
import { PAYMENT_SIGNATURE_HEADER, formatSenAsDecimal, type PaymentCallback } from '@petik/domain';
import escapeHtml from 'escape-html';
import express, { type Router } from 'express';
import { z } from 'zod';
import { signPaymentCallback } from '../../functions/src/payments/callbackSignature';
import { LOOPBACK_HOST, PAYMENT_CALLBACK_KEY, getFunctionsUrl } from '../settings';
import { renderPage } from './renderPage';

const PAGE_TITLE = 'Test e-wallet';

const pageQuerySchema = z.object({ reference: z.string(), amountSen: z.coerce.number() });
const submissionSchema = pageQuerySchema.extend({ status: z.enum(['paid', 'failed']) });

/** Posts a signed callback to the Functions, as a payment gateway does. */
export function postPaymentCallback(payment: Omit<PaymentCallback, 'transactionId'>): Promise<Response> {
  const body = JSON.stringify({ ...payment, transactionId: randomUUID() } satisfies PaymentCallback);
  return fetch(`${getFunctionsUrl(LOOPBACK_HOST)}/paymentCallback`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      [PAYMENT_SIGNATURE_HEADER]: signPaymentCallback(body, PAYMENT_CALLBACK_KEY),
    },
    body,
  });
}

function renderPaymentForm({ reference, amountSen }: z.infer<typeof pageQuerySchema>): string {
  return `<p>Order ${escapeHtml(reference)}: <strong>RM ${formatSenAsDecimal(amountSen)}</strong>. No money moves.</p>
    <form method="post">
      <button name="status" value="paid">Pay</button>
      <button name="status" value="failed">Decline</button>
    </form>`;
}

/** The fake e-wallet page. Its form posts back to the same URL, which carries the order's parameters. */
export function createPaymentRouter(): Router {
  const router = express.Router();

  router.get('/', (request, response) => {
    response.send(renderPage(PAGE_TITLE, renderPaymentForm(pageQuerySchema.parse(request.query))));
  });

  router.post('/', express.urlencoded(), async (request, response) => {
    const payment = submissionSchema.parse({ ...request.query, ...request.body });
    const callbackResponse = await postPaymentCallback(payment);
    const message = callbackResponse.ok
      ? `Payment ${payment.status === 'paid' ? 'sent' : 'declined'}. Return to Petik.`
      : `The callback was refused with status ${callbackResponse.status}.`;
    response.status(callbackResponse.status).send(renderPage(PAGE_TITLE, `<p role="status">${message}</p>`));
  });

  return router;
}
