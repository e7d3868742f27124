import { createHash } from 'node:crypto';

import type { PaymentRecord } from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { type Database, getCollection } from '../core/database';

type PaymentRecordKey = Pick<PaymentRecord, 'orderId' | 'kind' | 'transactionId'>;

export function getPaymentRecords(database: Database, orderId: string) {
  return getCollection<PaymentRecord>(database.firestore, `orders/${orderId}/payments`);
}

/** Hashed, because a gateway's transaction ID may hold characters that a document ID cannot. */
export function getPaymentRecordRef(database: Database, { orderId, kind, transactionId }: PaymentRecordKey) {
  const recordId = createHash('sha256').update(`${kind}/${transactionId}`).digest('hex');
  return getPaymentRecords(database, orderId).doc(recordId);
}

export async function findPaymentRecord(transaction: Transaction, database: Database, key: PaymentRecordKey) {
  return (await transaction.get(getPaymentRecordRef(database, key))).data();
}

export function createPaymentRecord(
  transaction: Transaction,
  database: Database,
  record: Omit<PaymentRecord, 'id'>,
): void {
  const recordRef = getPaymentRecordRef(database, record);
  transaction.create(recordRef, { ...record, id: recordRef.id });
}

/**
 * Compares a staff entry with the order's records, and returns null for a new one. A `requestId` counts once,
 * also when staff change the amount or the transaction ID before they send it again.
 */
export async function findRepeatedEntry(
  transaction: Transaction,
  database: Database,
  entry: PaymentRecordKey & Pick<PaymentRecord, 'requestId' | 'amountSen'>,
): Promise<'retry' | 'paymentChanged' | 'duplicateTransaction' | null> {
  const { docs } = await transaction.get(
    getPaymentRecords(database, entry.orderId).where('kind', '==', entry.kind),
  );
  const records = docs.map((snapshot) => snapshot.data());
  const earlierAttempt = records.find(({ requestId }) => requestId === entry.requestId);
  if (earlierAttempt) {
    const isUnchanged =
      earlierAttempt.amountSen === entry.amountSen && earlierAttempt.transactionId === entry.transactionId;
    return isUnchanged ? 'retry' : 'paymentChanged';
  }
  return records.some(({ transactionId }) => transactionId === entry.transactionId)
    ? 'duplicateTransaction'
    : null;
}
