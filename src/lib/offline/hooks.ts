import { onlineManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import type { Mutation } from '../api/endpoints';
import { useUserSession } from '../session/UserSessionContext';
import type { MutationDescription } from './slices';
import type { OfflineState } from './store';

export const useOfflineState = useSelector.withTypes<OfflineState>();

function subscribeToConnection(listener: () => void) {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}

/** Returns a function that stores an edit, shows it at once and sends it when there is a connection. */
export function useEnqueueMutation(): (mutation: Mutation, description: MutationDescription) => void {
  const { queue } = useUserSession();
  return useCallback((mutation, description) => queue.enqueue(mutation, description), [queue]);
}

/** Returns, in order, this phone's edits that a response fetched at `sequence` may lack. */
export function useUnreflectedMutations(sequence = 0, isEnabled = true): Mutation[] {
  return useOfflineState(({ cache, queue }) => {
    if (!isEnabled) return [];
    const confirmed = cache.confirmed.filter((entry) => entry.sequence > sequence);
    return [...confirmed, ...queue.pending].map(({ mutation }) => mutation);
  }, shallowEqual);
}
