import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { useIsOnline, useUnreflectedMutations } from '../offline/hooks';
import { useUserSession } from '../session/UserSessionContext';
import type { Mutation, ReadEndpoint, RequestOf, ResponseOf } from './endpoints';
import { buildQueryState, type QueryState, RECOVERY_INTERVAL_MS, useIsScreenFocused } from './queryState';
import { buildQueryOptions } from './snapshots';

export interface QueryOptions<Data> {
  /**
   * Returns `data` as it will be once `mutation` is applied. It must be pure and idempotent, because
   * the response may already reflect a mutation that is in flight.
   */
  applyMutation?: (data: Data, mutation: Mutation) => Data;
  /** Returns the record that `mutation` creates, when that is this query's record. */
  createFromMutation?: (mutation: Mutation) => Data | undefined;
  /** Polls only while the screen is focused and the app is in front. */
  pollIntervalMs?: number | false;
  /** Refetches when this value changes, such as a meeting's revision. */
  refetchKey?: unknown;
  staleTimeMs?: number;
  isEnabled?: boolean;
  /** False keeps the response off the phone's storage. */
  isPersisted?: boolean;
  /** Shows the previous request's response until the new one arrives. */
  keepsPreviousData?: boolean;
}

const UNPERSISTED_CACHE_TIME_MS = 5 * 60_000;

export function useApiQuery<E extends ReadEndpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: QueryOptions<ResponseOf<E>> = {},
): QueryState<ResponseOf<E>> {
  const {
    applyMutation,
    createFromMutation,
    pollIntervalMs,
    refetchKey,
    isEnabled = true,
    isPersisted = true,
  } = options;
  const session = useUserSession();
  const isOnline = useIsOnline();
  const isFocused = useIsScreenFocused();
  const result = useQuery({
    ...buildQueryOptions<E, ResponseOf<E>>(session, endpoint, request),
    enabled: isEnabled,
    subscribed: isFocused,
    refetchInterval: ({ state }) => pollIntervalMs || (state.error ? RECOVERY_INTERVAL_MS : false),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    meta: { isPersisted },
    ...(options.staleTimeMs !== undefined && { staleTime: options.staleTimeMs }),
    ...(!isPersisted && { gcTime: UNPERSISTED_CACHE_TIME_MS }),
  });
  const { data: snapshot, refetch } = result;
  const body = snapshot?.body ?? undefined;
  const mutations = useUnreflectedMutations(snapshot?.sequence, Boolean(applyMutation ?? createFromMutation));

  const data = useMemo(
    () =>
      mutations.reduce<ResponseOf<E> | undefined>(
        (current, mutation) =>
          current === undefined
            ? createFromMutation?.(mutation)
            : (applyMutation?.(current, mutation) ?? current),
        body,
      ),
    [body, mutations, applyMutation, createFromMutation],
  );

  const lastRefetchKey = useRef(refetchKey);
  useEffect(() => {
    if (isEnabled && lastRefetchKey.current !== undefined && lastRefetchKey.current !== refetchKey)
      void refetch();
    lastRefetchKey.current = refetchKey;
  }, [isEnabled, refetchKey, refetch]);

  return buildQueryState(result, { data, isHidden: snapshot?.body === null && data === undefined, isOnline });
}
