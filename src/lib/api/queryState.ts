import { NavigationContext } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { use, useCallback, useSyncExternalStore } from 'react';

/** A failed query retries at this interval, so that the app recovers without a tap. */
export const RECOVERY_INTERVAL_MS = 10_000;

export interface QueryState<Data> {
  /** The cached response with this phone's unsent edits applied. */
  data: Data | undefined;
  /** The last request's error. `data` stays when there is any. */
  error: Error | null;
  isHidden: boolean;
  isOffline: boolean;
  isFetching: boolean;
  /** When the server last answered, in milliseconds; 0 if it never has. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

export function buildQueryState<Data>(
  result: Pick<UseQueryResult<unknown>, 'error' | 'isPaused' | 'isFetching' | 'dataUpdatedAt'> & {
    refetch: () => Promise<unknown>;
  },
  { data, isHidden, isOnline }: { data: Data | undefined; isHidden: boolean; isOnline: boolean },
): QueryState<Data> {
  return {
    data,
    error: result.error,
    isHidden,
    isOffline: !isOnline,
    isFetching: result.isFetching,
    updatedAt: result.dataUpdatedAt,
    // Offline, a refetch stays paused, which would keep the pull-to-refresh spinner on screen.
    refetch: async () => isOnline && result.refetch(),
  };
}

/** Like `useIsFocused`, and true outside a navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
