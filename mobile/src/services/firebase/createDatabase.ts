import { FirebaseError } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { ZodType } from 'zod';

import type { CollectionQuery, Database, DatabaseFailure, DatabaseObserver } from '../types';

/** Without this option a listener is silent when it loses or regains the server. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

async function runRequest<Result>(request: () => Promise<Result>): Promise<Result | DatabaseFailure> {
  try {
    return await request();
  } catch (error) {
    const code = error instanceof FirebaseError ? error.code : null;
    if (code === 'permission-denied') return { kind: 'permissionDenied' };
    if (code === 'unavailable' || code === 'deadline-exceeded') return { kind: 'networkError' };
    throw error;
  }
}

function parseDocument<Document>(snapshot: DocumentSnapshot, schema: ZodType<Document>): Document {
  const result = schema.safeParse(snapshot.data());
  if (!result.success)
    throw new Error(`Document "${snapshot.ref.path}" does not match its schema: ${result.error.message}`);
  return result.data;
}

/** Offline, Firestore delivers empty or partial snapshots from its cache. Those are never passed on as data. */
function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  observer: DatabaseObserver<Data>,
  readData: (snapshot: Snapshot) => Data,
  trackChanges?: (snapshot: Snapshot) => void,
) {
  return {
    next(snapshot: Snapshot) {
      trackChanges?.(snapshot);
      if (snapshot.metadata.fromCache) return observer.onStale?.();
      try {
        observer.onData(readData(snapshot));
      } catch (error) {
        observer.onError(error);
      }
    },
    error: (error: FirestoreError) =>
      error.code === 'permission-denied' ? observer.onPermissionDenied() : observer.onError(error),
  };
}

export function createDatabase(firestore: Firestore): Database {
  function buildQuery(description: CollectionQuery<unknown>): Query {
    return query(
      collection(firestore, description.path),
      ...(description.filters ?? []).map(([field, operator, value]) => where(field, operator, value)),
      ...(description.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
      ...(description.limit === undefined ? [] : [limit(description.limit)]),
    );
  }

  return {
    watchDocument({ path, schema }, observer) {
      const readData = (snapshot: DocumentSnapshot) =>
        snapshot.exists() ? parseDocument(snapshot, schema) : null;
      return onSnapshot(doc(firestore, path), LISTEN_OPTIONS, createSnapshotObserver(observer, readData));
    },

    watchCollection<Document>(
      description: CollectionQuery<Document>,
      observer: DatabaseObserver<Document[]>,
    ) {
      const parsedDocumentById = new Map<string, Document>();
      const evictChangedDocuments = (snapshot: QuerySnapshot) => {
        for (const change of snapshot.docChanges()) parsedDocumentById.delete(change.doc.id);
      };
      const readData = (snapshot: QuerySnapshot) =>
        snapshot.docs.map((documentSnapshot) => {
          const document =
            parsedDocumentById.get(documentSnapshot.id) ??
            parseDocument(documentSnapshot, description.schema);
          parsedDocumentById.set(documentSnapshot.id, document);
          return document;
        });
      return onSnapshot(
        buildQuery(description),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, readData, evictChangedDocuments),
      );
    },

    getDocument: ({ path, schema }) =>
      runRequest(async () => {
        const snapshot = await getDocFromServer(doc(firestore, path));
        return { kind: 'ok', document: snapshot.exists() ? parseDocument(snapshot, schema) : null };
      }),

    getCollection: (description) =>
      runRequest(async () => {
        const snapshot = await getDocsFromServer(buildQuery(description));
        return {
          kind: 'ok',
          documents: snapshot.docs.map((documentSnapshot) =>
            parseDocument(documentSnapshot, description.schema),
          ),
        };
      }),

    countDocuments: (description) =>
      runRequest(async () => {
        const snapshot = await getCountFromServer(buildQuery(description));
        return { kind: 'ok', count: snapshot.data().count };
      }),

    // A plain write made offline never settles and commits later. A transaction fails instead.
    commitWrites: (writes) =>
      runRequest(async () => {
        await runTransaction(
          firestore,
          async (transaction) => {
            for (const write of writes) {
              const reference = doc(firestore, write.path);
              if (write.type === 'set') transaction.set(reference, write.data);
              else if (write.type === 'update') transaction.update(reference, write.data);
              else transaction.delete(reference);
            }
          },
          { maxAttempts: 1 },
        );
        return { kind: 'ok' };
      }),

    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
