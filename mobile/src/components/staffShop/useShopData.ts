import { useLiveCollection } from '../../hooks/useLiveQuery';
import { retryConnection, selectCatalogStatus, useAppDispatch, useAppSelector } from '../../store';
import { serviceAreasQuery, suppliersQuery } from '../../store/staffShopQueries';

export interface LoadState {
  status: 'ready' | 'loading' | 'offline' | 'error';
  retry: () => void;
}

const STATUSES_BY_PRECEDENCE = ['error', 'offline', 'loading'] as const;

/** Combines the catalog's load state with that of other live queries. */
export function useCatalogLoadState(...queries: LoadState[]): LoadState {
  const dispatch = useAppDispatch();
  const statuses = [useAppSelector(selectCatalogStatus), ...queries.map(({ status }) => status)];

  return {
    status: STATUSES_BY_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'ready',
    retry() {
      dispatch(retryConnection());
      for (const query of queries) query.retry();
    },
  };
}

export function useSuppliers() {
  const query = useLiveCollection(suppliersQuery);
  return { suppliers: query.data ?? [], loadState: useCatalogLoadState(query) };
}

export function useServiceAreas() {
  const query = useLiveCollection(serviceAreasQuery);
  return { serviceAreas: query.data ?? [], loadState: useCatalogLoadState(query) };
}
