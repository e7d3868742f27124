import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import type { Database } from '../core/database';

/** Orders compete for the same products, so they get more attempts than Firestore's default of five. */
const MAX_ATTEMPT_COUNT = 8;

/** Reports lasting contention as `aborted`, which the app answers by sending the same request again. */
export async function runOrderTransaction<Result>(
  database: Database,
  runAttempt: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.firestore.runTransaction(runAttempt, { maxAttempts: MAX_ATTEMPT_COUNT });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED) {
      throw new HttpsError('aborted', `Transaction aborted ${MAX_ATTEMPT_COUNT} times by contention`);
    }
    throw error;
  }
}

/** Reads documents of any types in one round trip, and returns a typed lookup for them. */
export async function readDocuments(transaction: Transaction, refs: DocumentReference[]) {
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  const dataByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return <Data extends DocumentData>(ref: DocumentReference<Data, Data>) =>
    dataByPath.get(ref.path) as Data | undefined;
}
