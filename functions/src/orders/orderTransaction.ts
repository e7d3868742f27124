import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Database } from '../core/database';

/** Orders compete for the same products, so they get more attempts than Firestore's default of five. */
const MAX_ATTEMPT_COUNT = 8;

export function runOrderTransaction<Result>(
  database: Database,
  runAttempt: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.firestore.runTransaction(runAttempt, { maxAttempts: MAX_ATTEMPT_COUNT });
}

/** Reads documents of any types in one round trip, and returns a typed lookup for them. */
export async function readDocuments(transaction: Transaction, refs: DocumentReference[]) {
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  const dataByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return <Data extends DocumentData>(ref: DocumentReference<Data, Data>) =>
    dataByPath.get(ref.path) as Data | undefined;
}
