import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline, useUnreflectedMutations } from '../offline/hooks';
import { useUserSession } from '../session/UserSessionContext';
import type { Mutation, ReadEndpoint, RequestOf, ResponseOf } from './endpoints';
import { buildQueryState, type QueryState, RECOVERY_INTERVAL_MS, useIsScreenFocused } from './queryState';
import { fetchSnapshot } from './snapshots';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ItemOf<E extends ReadEndpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

export interface ListState<Item> extends QueryState<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface ListOptions<Item> {
  /** As in `useApiQuery`, over the items of every loaded page. */
  applyMutation?: (items: Item[], mutation: Mutation) => Item[];
  isEnabled?: boolean;
  isPersisted?: boolean;
}

/** Reads a keyset-paginated endpoint as one growing list. */
export function useApiList<E extends ReadEndpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { applyMutation, isEnabled = true, isPersisted = true }: ListOptions<ItemOf<E>> = {},
): ListState<ItemOf<E>> {
  const session = useUserSession();
  const isOnline = useIsOnline();
  const isFocused = useIsScreenFocused();
  const { path, query } = request as { path?: object; query?: object };
  const result = useInfiniteQuery({
    queryKey: [endpoint, request, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      fetchSnapshot<Page<ItemOf<E>>>(session, endpoint, { path, query: { ...query, cursor } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.body?.nextCursor,
    enabled: isEnabled,
    subscribed: isFocused,
    refetchInterval: ({ state }) => (state.error ? RECOVERY_INTERVAL_MS : false),
    meta: { isPersisted },
  });
  const pages = result.data?.pages;
  const isHidden = pages?.[0]?.body === null;
  const mutations = useUnreflectedMutations(pages?.[0]?.sequence, Boolean(applyMutation));

  const data = useMemo(() => {
    if (!pages || isHidden) return undefined;
    const items = pages.flatMap((page) => page.body?.items ?? []);
    return applyMutation
      ? mutations.reduce((current, mutation) => applyMutation(current, mutation), items)
      : items;
  }, [pages, isHidden, mutations, applyMutation]);

  return {
    ...buildQueryState(result, { data, isHidden, isOnline }),
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore: () => void (result.hasNextPage && result.fetchNextPage({ cancelRefetch: false })),
  };
}
