import { useEffect } from 'react';

import type { QueryState } from './queryState';
import type { ListState } from './useApiList';

/** The largest page that the API serves. */
export const MAX_PAGE_SIZE = 200;

/** Loads every page of `list`, for data that is grouped and searched on the phone. */
export function useAllPages<Item>(list: ListState<Item>): QueryState<Item[]> {
  const { hasMore, isFetching, isOffline, error, loadMore } = list;
  useEffect(() => {
    if (hasMore && !isFetching && !isOffline && !error) loadMore();
  }, [hasMore, isFetching, isOffline, error, loadMore]);
  return list;
}
