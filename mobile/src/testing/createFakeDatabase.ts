import type { CollectionQuery, Database, DatabaseObserver } from '../services/types';

/** A document, null, an array of documents, or a function from the query to one of those. */
export type FakeData = object | null | ((query: CollectionQuery<unknown>) => object | null);

type Listener = { query: CollectionQuery<unknown>; observer: DatabaseObserver<never> };

/** Answers each path with the data given for it, without filtering. A path with no data stays loading. */
export function createFakeDatabase(initialDataByPath: Record<string, FakeData> = {}) {
  const dataByPath = { ...initialDataByPath };
  const listeners = new Set<Listener>();

  function readData(query: CollectionQuery<unknown>) {
    const fakeData = dataByPath[query.path];
    const data = typeof fakeData === 'function' ? fakeData(query) : fakeData;
    return Array.isArray(data) ? data.slice(0, query.limit) : data;
  }

  const notifyListener = ({ query, observer }: Listener) => observer.onData(readData(query) as never);
  const findListeners = (path: string) => [...listeners].filter(({ query }) => query.path === path);

  function watch(query: CollectionQuery<unknown>, observer: DatabaseObserver<never>) {
    const listener = { query, observer };
    listeners.add(listener);
    if (query.path in dataByPath) notifyListener(listener);
    return () => void listeners.delete(listener);
  }

  const database = {
    watchDocument: watch,
    watchCollection: watch,
    getDocument: async (query) => ({ kind: 'ok', document: (readData(query) ?? null) as never }),
    getCollection: async (query) => ({ kind: 'ok', documents: readData(query) ?? [] }),
    countDocuments: async (query) => ({ kind: 'ok', count: readData(query)?.length ?? 0 }),
    commitWrites: jest.fn<ReturnType<Database['commitWrites']>, Parameters<Database['commitWrites']>>(
      async () => ({ kind: 'ok' }),
    ),
    reconnect: jest.fn(async () => {}),
  } satisfies Database;

  return {
    ...database,
    /** Delivers a server snapshot to the listeners of `path`. */
    setData(path: string, data: FakeData) {
      dataByPath[path] = data;
      findListeners(path).forEach(notifyListener);
    },
    markStale: (path: string) => findListeners(path).forEach(({ observer }) => observer.onStale?.()),
    denyPermission: (path: string) =>
      findListeners(path).forEach(({ observer }) => observer.onPermissionDenied()),
    listQueries: (path: string) => findListeners(path).map(({ query }) => query),
  };
}
