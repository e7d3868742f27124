import type { ZodType } from 'zod';

import type { Unsubscribe } from './device';

type FieldValue = string | number | boolean | null;

export type QueryFilter =
  | [field: string, operator: '==' | '!=' | '<' | '<=' | '>' | '>=' | 'array-contains', value: FieldValue]
  | [field: string, operator: 'in', values: readonly FieldValue[]];

export type DocumentQuery<Document> = { path: string; schema: ZodType<Document> };

export type CollectionQuery<Document> = {
  path: string;
  schema: ZodType<Document>;
  filters?: QueryFilter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  limit?: number;
};

export type DatabaseWrite =
  | { type: 'set'; path: string; data: object }
  | { type: 'update'; path: string; data: object }
  | { type: 'delete'; path: string };

export type DatabaseFailure = { kind: 'networkError' } | { kind: 'permissionDenied' };

export type DatabaseObserver<Data> = {
  /** Receives only data that the server has confirmed. An unchanged document keeps its identity. */
  onData(data: Data): void;
  /** The listener is not in sync with the server. It stays attached and calls `onData` when it is. */
  onStale?(): void;
  /** The rules refused the read, and the listener has ended. Hidden and missing documents are refused too. */
  onPermissionDenied(): void;
  onError(error: unknown): void;
};

export type Database = {
  watchDocument<Document>(
    query: DocumentQuery<Document>,
    observer: DatabaseObserver<Document | null>,
  ): Unsubscribe;
  watchCollection<Document>(
    query: CollectionQuery<Document>,
    observer: DatabaseObserver<Document[]>,
  ): Unsubscribe;
  getDocument<Document>(
    query: DocumentQuery<Document>,
  ): Promise<{ kind: 'ok'; document: Document | null } | DatabaseFailure>;
  getCollection<Document>(
    query: CollectionQuery<Document>,
  ): Promise<{ kind: 'ok'; documents: Document[] } | DatabaseFailure>;
  countDocuments(query: CollectionQuery<unknown>): Promise<{ kind: 'ok'; count: number } | DatabaseFailure>;
  /** Commits `writes` atomically. Offline it fails, and nothing is queued for later. */
  commitWrites(writes: DatabaseWrite[]): Promise<{ kind: 'ok' } | DatabaseFailure>;
  /** Replaces the connection at once, without waiting for a dead socket's timeout or the retry backoff. */
  reconnect(): Promise<void>;
};
