import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../services/types';
import { type CachedQuery, cacheSlice } from './slices';
import type { OfflineStore } from './store';

const MAX_PERSISTED_QUERY_COUNT = 150;
const WRITE_DELAY_MS = 500;
/** An unchanged response is written again after this long, so that its age is right after a restart. */
const AGE_PRECISION_MS = 60_000;

/** Restores the stored responses into `queryClient`, then stores them as they change. */
export function persistQueries(queryClient: QueryClient, store: OfflineStore): Unsubscribe {
  for (const { queryKey, data, updatedAt } of store.getState().cache.queries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  void queryClient.invalidateQueries();

  let writeTimeout: ReturnType<typeof setTimeout> | undefined;

  function writeQueries() {
    writeTimeout = undefined;
    const queries = listPersistedQueries(queryClient);
    if (hasChanged(store.getState().cache.queries, queries))
      store.dispatch(cacheSlice.actions.replaceQueries(queries));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') writeTimeout ??= setTimeout(writeQueries, WRITE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(writeTimeout);
  };
}

function listPersistedQueries(queryClient: QueryClient): CachedQuery[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta, state }) => meta?.isPersisted !== false && state.data !== undefined })
    .map(({ queryKey, state }) => ({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);
}

/** Compares by reference: react-query keeps the same object for an unchanged response. */
function hasChanged(storedQueries: CachedQuery[], queries: CachedQuery[]): boolean {
  const storedTimes = new Map(storedQueries.map(({ data, updatedAt }) => [data, updatedAt]));
  return (
    storedQueries.length !== queries.length ||
    queries.some(({ data, updatedAt }) => updatedAt - (storedTimes.get(data) ?? 0) > AGE_PRECISION_MS)
  );
}
