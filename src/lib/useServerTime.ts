import { useCallback, useSyncExternalStore } from 'react';

import { useUserSession } from './session/UserSessionContext';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;
const CHECKS_PER_STEP = 5;

/**
 * Returns the server's time in milliseconds, rounded down to `stepMs`. The calling component re-renders
 * once per step, at the same moment on every phone.
 */
export function useServerTime(stepMs: number): number {
  const { api } = useUserSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, stepMs / CHECKS_PER_STEP);
      return () => clearInterval(interval);
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(api.getServerTime() / stepMs) * stepMs);
}
