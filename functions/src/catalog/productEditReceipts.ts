import { DAY_MS, type ProductFields } from '@petik/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type Database, getCollection } from '../core/database';

const RECEIPT_LIFETIME_MS = 7 * DAY_MS;

/**
 * `products/{productId}/editReceipts/{requestId}`: the values that a request has applied. Replaced values alone
 * cannot identify a retry, because packing can bring the stock back to the count that the request replaced.
 */
interface EditReceipt {
  appliedValues: Partial<ProductFields>;
  /** The field of the collection's TTL policy. */
  expiresAt: Timestamp;
}

export function getEditReceiptRef(database: Database, productId: string, requestId: string) {
  return getCollection<EditReceipt>(database.firestore, `products/${productId}/editReceipts`).doc(requestId);
}

export function buildEditReceipt(appliedValues: Partial<ProductFields>, nowMs: number): EditReceipt {
  return { appliedValues, expiresAt: Timestamp.fromMillis(nowMs + RECEIPT_LIFETIME_MS) };
}
