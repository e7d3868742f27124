import { nanoid } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { CollectionQuery, DocumentQuery } from '../services/types';
import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { liveQueryApi, type LiveQueryArguments } from '../store/liveQueryApi';

const { useWatchQuery } = liveQueryApi;

/** `offline` means that nothing has loaded yet. Data that has loaded stays `ready` when the connection drops. */
export type LiveResult<Data> = { retry(): void } & (
  { status: 'ready'; data: Data } | { status: 'loading' | 'offline' | 'error'; data: undefined }
);

function useLiveQuery<Data>(
  type: LiveQueryArguments['type'],
  query: DocumentQuery<unknown> | null,
): LiveResult<Data> {
  const isOffline = useAppSelector(selectIsOffline);
  // A failed listener has ended. A new retryId makes a new cache entry, and so a new listener.
  const [retryId, setRetryId] = useState<string | null>(null);
  const { currentData: entry } = useWatchQuery(query ? { type, query, retryId } : skipToken);
  const retry = () => setRetryId(nanoid());

  // The database has validated the data with `query.schema`.
  if (entry?.status === 'ready') return { status: 'ready', data: entry.data as Data, retry };
  if (entry?.status === 'error') return { status: 'error', data: undefined, retry };
  return { status: isOffline ? 'offline' : 'loading', data: undefined, retry };
}

/** `data` is null when the document is missing or unreadable. A null `query` stays loading. */
export function useLiveDocument<Document>(query: DocumentQuery<Document> | null) {
  return useLiveQuery<Document | null>('document', query);
}

/** A null `query` stays loading. */
export function useLiveCollection<Document>(query: CollectionQuery<Document> | null) {
  return useLiveQuery<Document[]>('collection', query);
}

type Paging<Document> = { queryKey: string; limit: number; previousDocuments?: Document[] };

/** Watches the first `pageSize` documents. Each `loadMore` extends the same live list by one page. */
export function usePagedLiveCollection<Document>(query: CollectionQuery<Document>, pageSize: number) {
  const queryKey = JSON.stringify([query.path, query.filters, query.orderBy]);
  const [lastPaging, setPaging] = useState<Paging<Document>>({ queryKey, limit: pageSize });
  const paging: Paging<Document> =
    lastPaging.queryKey === queryKey ? lastPaging : { queryKey, limit: pageSize };

  const latestResult = useLiveCollection({ ...query, limit: paging.limit });
  const isAwaitingPage = latestResult.status === 'loading' || latestResult.status === 'offline';
  const result: LiveResult<Document[]> =
    isAwaitingPage && paging.previousDocuments
      ? { status: 'ready', data: paging.previousDocuments, retry: latestResult.retry }
      : latestResult;
  const hasMore = latestResult.data?.length === paging.limit;

  return {
    ...result,
    hasMore,
    isLoadingMore: latestResult.status === 'loading' && result.status === 'ready',
    loadMore() {
      if (hasMore)
        setPaging({ queryKey, limit: paging.limit + pageSize, previousDocuments: latestResult.data });
    },
  };
}
