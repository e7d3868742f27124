import { z } from 'zod';

import type { CallableContracts } from '../common/contract';
import {
  amountSenSchema,
  createRequiredTextSchema,
  documentIdSchema,
  timestampSchema,
} from '../common/fieldSchemas';
import { MAX_NOTE_LENGTH } from '../common/limits';
import type { DeletionBlocker } from './accountDeletion';
import { type OrderStatus, orderStatusSchema } from './orderSchema';
import { paymentAmountSenSchema, transactionIdSchema } from './paymentCallback';
import { type OrderRejection, placeOrderRequestSchema } from './placeOrderRequest';
import { type StatusMoveRefusal, statusMoveSchema } from './statusMove';

export const MAX_STATUS_MOVE_COUNT = 100;

export const cancellationReasonSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

const orderIdRequestSchema = z.strictObject({ orderId: documentIdSchema });

const moneyRequestShape = {
  requestId: documentIdSchema,
  orderId: documentIdSchema,
  amountSen: paymentAmountSenSchema,
  /** The bank's or gateway's ID, if staff have it. A callback with the same ID is then not counted again. */
  transactionId: transactionIdSchema.nullable(),
};

export const orderContracts = {
  placeOrder: { access: 'buyer', requestSchema: placeOrderRequestSchema },
  cancelOrder: { access: 'buyer', requestSchema: orderIdRequestSchema },
  reportPayment: { access: 'buyer', requestSchema: orderIdRequestSchema },
  /** `signedIn`, so that a retry still works once the profile is gone. */
  deleteAccount: { access: 'signedIn', requestSchema: z.strictObject({}) },
  advanceOrders: {
    access: 'staff',
    requestSchema: z.strictObject({
      moves: z.array(statusMoveSchema).min(1, 'required').max(MAX_STATUS_MOVE_COUNT, 'tooManyOrders'),
    }),
  },
  cancelOrderAsStaff: {
    access: 'staff',
    requestSchema: z.strictObject({
      orderId: documentIdSchema,
      fromStatus: orderStatusSchema,
      reason: cancellationReasonSchema,
      /** Ignored before packing, when the reservation is always released. */
      shouldRestock: z.boolean(),
    }),
  },
  // Each `expected…` value is what staff saw, so two staff cannot record the same money twice.
  recordPayment: {
    access: 'staff',
    requestSchema: z.strictObject({ ...moneyRequestShape, expectedPaidSen: amountSenSchema }),
  },
  recordRefund: {
    access: 'staff',
    requestSchema: z.strictObject({ ...moneyRequestShape, expectedRefundedSen: amountSenSchema }),
  },
  dismissPaymentReport: {
    access: 'staff',
    requestSchema: z.strictObject({ orderId: documentIdSchema, expectedReportedAt: timestampSchema }),
  },
} as const satisfies CallableContracts;

type Ok = { kind: 'ok' };
/** Also returned for another buyer's order. */
type OrderNotFound = { kind: 'orderNotFound' };
type StatusChanged = { kind: 'statusChanged'; status: OrderStatus };
type PaymentChanged = { kind: 'paymentChanged' };
type DuplicateTransaction = { kind: 'duplicateTransaction' };

/** `failed` is an unexpected error in this one order; the move is safe to repeat. */
export type StatusMoveResult = { orderId: string } & (
  Ok | OrderNotFound | StatusMoveRefusal | { kind: 'failed' }
);

export interface OrderResults {
  placeOrder: { kind: 'ok'; orderId: string } | OrderRejection | { kind: 'forbidden' };
  cancelOrder: Ok | OrderNotFound | StatusChanged;
  reportPayment: Ok | OrderNotFound | { kind: 'notReportable' };
  deleteAccount:
    | Ok
    | { kind: 'recentSignInRequired' }
    | { kind: 'staffAccount' }
    | { kind: 'blocked'; blockers: DeletionBlocker[] };
  advanceOrders: { kind: 'ok'; results: StatusMoveResult[] };
  cancelOrderAsStaff: Ok | OrderNotFound | StatusChanged;
  recordPayment:
    | { kind: 'ok'; refundDueSen: number; balanceDueSen: number }
    | OrderNotFound
    | PaymentChanged
    | DuplicateTransaction;
  recordRefund:
    | Ok
    | OrderNotFound
    | PaymentChanged
    | DuplicateTransaction
    | { kind: 'aboveRefundDue'; refundDueSen: number };
  dismissPaymentReport: Ok | OrderNotFound | PaymentChanged;
}
