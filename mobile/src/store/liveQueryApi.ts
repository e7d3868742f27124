import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { CollectionQuery, DatabaseObserver, DocumentQuery, Services } from '../services/types';

export type LiveQueryArguments = { retryId: string | null } & (
  | { type: 'document'; query: DocumentQuery<unknown> }
  | { type: 'collection'; query: CollectionQuery<unknown> }
);

type LiveQueryEntry = { status: 'loading' | 'ready' | 'error'; data?: unknown };

/** Keeps one listener for each distinct query, shared by the components that use it. */
export const liveQueryApi = createApi({
  reducerPath: 'liveQueries',
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: 30,
  endpoints: (build) => ({
    watch: build.query<LiveQueryEntry, LiveQueryArguments>({
      serializeQueryArgs: ({ queryArgs }) => ({
        ...queryArgs,
        query: { ...queryArgs.query, schema: undefined },
      }),
      queryFn: () => ({ data: { status: 'loading' } }),

      async onCacheEntryAdded(
        { type, query },
        { extra, cacheDataLoaded, cacheEntryRemoved, updateCachedData },
      ) {
        const { database, crashReporter } = extra as Services;
        // `cacheDataLoaded` rejects when the entry is removed first, and then there is nothing to watch.
        if (!(await cacheDataLoaded.catch(() => null))) return;

        const setEntry = (entry: LiveQueryEntry) => updateCachedData(() => entry);
        const observer: DatabaseObserver<unknown> = {
          onData: (data) => setEntry({ status: 'ready', data }),
          // The rules refuse a missing or hidden document, so for a document a refusal means "not found".
          onPermissionDenied: () =>
            setEntry(type === 'document' ? { status: 'ready', data: null } : { status: 'error' }),
          onError(error) {
            crashReporter.record(error);
            setEntry({ status: 'error' });
          },
        };
        const unsubscribe =
          type === 'document'
            ? database.watchDocument(query, observer)
            : database.watchCollection(query, observer);

        await cacheEntryRemoved;
        unsubscribe();
      },
    }),
  }),
});
